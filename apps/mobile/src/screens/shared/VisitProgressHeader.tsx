import { useLingui } from '@lingui/react/macro';
import type { Visit } from '@property-visit-notes/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '../../components';
import type { SearchStore } from '../../stores/SearchStore';
import { RADIUS } from '../../theme';
import { VisitCover } from './VisitCover';

interface VisitProgressHeaderProps {
  search: SearchStore;
  visit: Visit;
  progressText: string | null;
  /** Shown after the texts. */
  children?: ReactNode;
}

/** Names the visit at the top of a screen that saves at each tap. */
export function VisitProgressHeader({
  search,
  visit,
  progressText,
  children,
}: VisitProgressHeaderProps): ReactNode {
  const { t } = useLingui();
  return (
    <Row gap="md">
      <VisitCover search={search} visit={visit} style={styles.cover} />
      <View style={styles.texts}>
        <Text variant="control" weight="semibold" numberOfLines={2}>
          {visit.addressLabel}
        </Text>
        <Text isTabular variant="caption" color="textSecondary">
          {progressText ? t`${progressText} · saved as you go` : t`Saved as you go`}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  cover: { width: 56, height: 56, borderRadius: RADIUS.input },
  texts: { flex: 1 },
});
