import type { VisitScore } from '@property-visit-notes/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Card, Row, ScoreRing } from '../../components';
import { RADIUS, SPACING } from '../../theme';

export const THUMBNAIL_STYLE: ViewStyle = {
  width: 60,
  minHeight: 60,
  alignSelf: 'stretch',
  borderRadius: RADIUS.input,
};

interface CompactCardProps {
  /** A photo with `THUMBNAIL_STYLE`. */
  thumbnail: ReactNode;
  visitScore: VisitScore;
  onPress: () => void;
  /** Shown below the text and the score. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The layout of a draft and of a compact visit: a thumbnail, text and a score. */
export function CompactCard({
  thumbnail,
  visitScore,
  onPress,
  footer,
  children,
}: CompactCardProps): ReactNode {
  return (
    <Card isPadded={false} onPress={onPress} style={styles.card}>
      {thumbnail}
      <View style={styles.content}>
        <Row>
          <View style={styles.texts}>{children}</View>
          <ScoreRing
            size="small"
            score={visitScore.score}
            isProvisional={visitScore.isProvisional}
          />
        </Row>
        {footer}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
  },
  content: { flex: 1, gap: 2 },
  texts: { flex: 1 },
});
