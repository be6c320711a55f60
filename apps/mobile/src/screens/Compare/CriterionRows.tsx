import { useLingui } from '@lingui/react/macro';
import { averageRatings, findBestIndexes } from '@property-visit-notes/domain';
import { meanBy, round, sortBy } from 'es-toolkit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Icon, StarIcon } from '../../components';
import { NO_SCORE_TEXT } from '../../components/ScoreText';
import { useFormatters } from '../../i18n/formatters';
import { getStarCountLabel, getWeightLabel } from '../../i18n/labels';
import { listFailedMustHaves } from '../../stores/insights/listFailedMustHaves';
import type { Comparison } from './Comparison';
import { type TableCell, TableRow } from './TableRow';

/** One row per criterion, ignored ones last. "Everyone" shows the members' means. */
export const CriterionRows = observer(function CriterionRows({
  search,
  profile,
  columns,
}: Comparison): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  const { memberProfiles } = profile;

  const ratedVisits = columns.map(({ visit }) => ({
    visit,
    ratings: averageRatings(
      memberProfiles.map(({ id }) => search.ratings.getRatings(id, visit.id)),
    ),
    failedMustHaves: listFailedMustHaves(search, profile, visit.id),
  }));
  const criteria = search.criteria.all.map(({ id, name }) => ({
    id,
    name,
    meanWeight: meanBy(memberProfiles, ({ weights }) => weights[id] ?? 0),
  }));

  function describeWeight(meanWeight: number): string {
    if (meanWeight === 0) return t(getWeightLabel(0));
    const weight = formatNumber(meanWeight, 1);
    return memberProfiles.length > 1 ? t`Avg. priority ${weight}` : t`Priority ${weight}`;
  }

  function buildCells(criterionId: string): (TableCell & { stars: number | null })[] {
    return ratedVisits.map(({ visit, ratings, failedMustHaves }) => {
      const meanStars = ratings[criterionId] ?? null;
      const stars = meanStars === null ? null : round(meanStars, 1);
      const rating = t(getStarCountLabel(stars));
      if (stars === null) return { visit, stars, text: NO_SCORE_TEXT, accessibilityText: rating };

      const isFailed = failedMustHaves.some(({ criterion }) => criterion.id === criterionId);
      return {
        visit,
        stars,
        text: formatNumber(stars, 1),
        graphic: isFailed ? (
          <Icon icon={TriangleAlert} size={14} color="error" />
        ) : (
          <StarIcon size={13} />
        ),
        accessibilityText: isFailed ? t`${rating}, below a must-have` : rating,
      };
    });
  }

  return sortBy(criteria, [({ meanWeight }) => (meanWeight > 0 ? 0 : 1)]).map((criterion) => {
    const cells = buildCells(criterion.id);
    const starCounts = cells.map(({ stars }) => stars);
    return (
      <TableRow
        key={criterion.id}
        label={criterion.name}
        caption={describeWeight(criterion.meanWeight)}
        cells={cells}
        bestIndexes={findBestIndexes(starCounts, 'highest')}
      />
    );
  });
});
