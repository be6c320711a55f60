import { useLingui } from '@lingui/react/macro';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import type { ReactNode, RefObject } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, Row, ScoreRing, Text, useScrollToView, type ViewInstance } from '../../components';
import { CriterionRatingList } from '../shared/CriterionRatingList';
import type { EditorSession } from './EditorSession';

export const RatingSection = observer(function RatingSection({
  session,
}: {
  session: EditorSession;
}): ReactNode {
  const { t } = useLingui();
  const { search, ratings, visitScore, rateCriterion } = session;
  const { score, isProvisional, ratedCount, criterionCount } = visitScore;

  return (
    <>
      <Row>
        <View style={styles.texts}>
          <Text role="heading" variant="heading">{t`My ratings`}</Text>
          {criterionCount > 0 && (
            <Text
              variant="caption"
              color="textSecondary"
            >{t`${ratedCount} of ${criterionCount} rated`}</Text>
          )}
        </View>
        <ScoreRing score={score} isProvisional={isProvisional} />
      </Row>
      <CriterionRatingList
        search={search}
        criteria={search.criteria.all}
        ratings={ratings}
        onRate={rateCriterion}
      />
    </>
  );
});

interface RateButtonProps {
  session: EditorSession;
  sectionRef: RefObject<ViewInstance | null>;
}

/** Jumps to the stars, and keeps the score in view once the section's ring has scrolled away. */
export const RateButton = observer(function RateButton({
  session,
  sectionRef,
}: RateButtonProps): ReactNode {
  const { t } = useLingui();
  const scrollToView = useScrollToView();
  const { score } = session.visitScore;
  const label = t({ message: 'Rate', context: 'give stars' });

  function showRatings(): void {
    Keyboard.dismiss();
    scrollToView(sectionRef.current);
  }

  return (
    <Button
      variant="tonal"
      icon={Star}
      label={score === null ? label : `${label} · ${score}`}
      onPress={showRatings}
    />
  );
});

const styles = StyleSheet.create({ texts: { flex: 1 } });
