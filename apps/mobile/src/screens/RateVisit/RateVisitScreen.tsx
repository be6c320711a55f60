import { useLingui } from '@lingui/react/macro';
import type { Visit } from '@property-visit-notes/domain';
import { partition } from 'es-toolkit';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useCallback, useState } from 'react';

import { Button, ScoreRing, Screen } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSave } from '../../hooks/useSave';
import type { SearchStore } from '../../stores/SearchStore';
import { CriterionRatingList } from '../shared/CriterionRatingList';
import { ScreenHeader } from '../shared/ScreenHeader';
import { VisitGuard } from '../shared/VisitGuard';
import { VisitProgressHeader } from '../shared/VisitProgressHeader';
import { getActionLabels } from '../VisitDetail/getActionLabels';

interface RateVisitScreenProps {
  searchId: string;
  visitId: string;
  isUnratedFirst: boolean;
}

export function RateVisitScreen({
  searchId,
  visitId,
  isUnratedFirst,
}: RateVisitScreenProps): ReactNode {
  return (
    <VisitGuard searchId={searchId} visitId={visitId}>
      {(search, visit) => (
        <VisitRating key={visit.id} search={search} visit={visit} isUnratedFirst={isUnratedFirst} />
      )}
    </VisitGuard>
  );
}

interface VisitRatingProps {
  search: SearchStore;
  visit: Visit;
  isUnratedFirst: boolean;
}

const VisitRating = observer(function VisitRating({
  search,
  visit,
  isUnratedFirst,
}: VisitRatingProps): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const save = useSave();
  const { ownProfile, criteria } = search;
  const ratings = search.ratings.getRatings(ownProfile.id, visit.id);
  const { score, isProvisional, ratedCount, criterionCount } = ownProfile.getVisitScore(visit.id);

  // The order follows the ratings at opening, so that a row does not move once it is rated.
  const [initialRatings] = useState(ratings);
  const orderedCriteria = isUnratedFirst
    ? partition(criteria.all, ({ id }) => typeof initialRatings[id] !== 'number').flat()
    : criteria.all;

  const rateCriterion = useCallback(
    (criterionId: string, stars: number | null) =>
      save(() => search.ratings.setRatings(visit.id, { [criterionId]: stars })),
    [save, search, visit.id],
  );

  return (
    <Screen
      topBar={
        <VisitProgressHeader
          search={search}
          visit={visit}
          progressText={criterionCount > 0 ? t`${ratedCount} of ${criterionCount} rated` : null}
        >
          <ScoreRing score={score} isProvisional={isProvisional} />
        </VisitProgressHeader>
      }
      bottomBar={<Button label={t`Done`} onPress={navigation.goBack} />}
    >
      <ScreenHeader
        title={t(getActionLabels(search.record.goal).rate)}
        onClose={navigation.goBack}
      />
      <CriterionRatingList
        search={search}
        criteria={orderedCriteria}
        ratings={ratings}
        onRate={rateCriterion}
      />
    </Screen>
  );
});
