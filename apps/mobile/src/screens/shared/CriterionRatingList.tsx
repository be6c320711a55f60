import { useLingui } from '@lingui/react/macro';
import type { Criterion, RatingsByCriterionId } from '@property-visit-notes/domain';
import { partition } from 'es-toolkit';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { memo, type ReactNode } from 'react';

import { Banner, Button, Card, FieldLabel, StarRating } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SearchStore } from '../../stores/SearchStore';
import { CopyPrioritiesButton } from './CopyPrioritiesButton';

type RateCriterion = (criterionId: string, stars: number | null) => void;

interface CriterionRatingListProps {
  search: SearchStore;
  criteria: readonly Criterion[];
  ratings: RatingsByCriterionId;
  /** Keep its identity stable, so that a tap re-renders one row only. */
  onRate: RateCriterion;
}

/** The user's stars for each of `criteria`, in their order but with those of weight 0 last. */
export const CriterionRatingList = observer(function CriterionRatingList({
  search,
  criteria,
  ratings,
  onRate,
}: CriterionRatingListProps): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const { weights, hasWeights } = search.ownProfile;
  const [weightedCriteria, ignoredCriteria] = partition(
    criteria,
    ({ id }) => (weights[id] ?? 0) > 0,
  );
  const openCriteria = (): void => navigation.dismissTo(`/searches/${search.id}?section=criteria`);
  const renderRow = (criterion: Criterion): ReactNode => (
    <RatingRow
      key={criterion.id}
      criterion={criterion}
      stars={ratings[criterion.id] ?? null}
      onRate={onRate}
    />
  );

  if (criteria.length === 0) {
    return (
      <Banner
        icon={Info}
        title={t`Nothing to rate yet`}
        description={t`Add what matters to you, then rate each home on it.`}
      >
        <Button isCompact label={t`Add criteria`} onPress={openCriteria} />
      </Banner>
    );
  }
  return (
    <>
      {!hasWeights && (
        <Banner
          icon={Info}
          title={t`No scores without priorities`}
          description={t`Your ratings are kept, and count as soon as you set a priority.`}
        >
          <Button isCompact label={t`Set my priorities`} onPress={openCriteria} />
          <CopyPrioritiesButton search={search} />
        </Banner>
      )}
      {weightedCriteria.map(renderRow)}
      {hasWeights && ignoredCriteria.length > 0 && (
        <FieldLabel>{t`Priority 0: not counted in your score`}</FieldLabel>
      )}
      {ignoredCriteria.map(renderRow)}
    </>
  );
});

interface RatingRowProps {
  criterion: Criterion;
  stars: number | null;
  onRate: RateCriterion;
}

const RatingRow = memo(function RatingRow({ criterion, stars, onRate }: RatingRowProps): ReactNode {
  return (
    <Card>
      <StarRating
        label={criterion.name}
        value={stars}
        onChange={(newStars) => onRate(criterion.id, newStars)}
      />
    </Card>
  );
});
