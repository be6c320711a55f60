import { useLingui } from '@lingui/react/macro';
import { findBestScoreIndexes, MAX_SCORE, type RankedVisit } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar, ScoreRing } from '../../components';
import { NO_SCORE_TEXT } from '../../components/ScoreText';
import { estimateVisitScore } from '../../stores/insights/estimateVisitScore';
import { getScoreColorName, SPACING } from '../../theme';
import type { Comparison } from './Comparison';
import { type TableCell, TableRow } from './TableRow';

export const ScoreRows = observer(function ScoreRows({
  search,
  profile,
  columns,
}: Comparison): ReactNode {
  const { t } = useLingui();

  function describeCoverage({ visit, visitScore }: RankedVisit): string | undefined {
    const { ratedCount, criterionCount, memberCount } = visitScore;
    if (visitScore.score === null) {
      const score = estimateVisitScore(search, profile, visit.id)?.score;
      return score === undefined ? undefined : t`Estimate: ${score}`;
    }
    if (profile === search.everyoneProfile) {
      const totalCount = profile.memberProfiles.length;
      return t({ message: `${memberCount} of ${totalCount} members`, context: 'table cell' });
    }
    return ratedCount < criterionCount ? t`${ratedCount} of ${criterionCount} rated` : undefined;
  }

  function describeScore({ visitScore: { score, isProvisional } }: RankedVisit): string {
    if (score === null) return t`No score`;
    return isProvisional ? t`${score}, provisional` : String(score);
  }

  function buildScoreCell(column: RankedVisit): TableCell {
    const { score, isProvisional } = column.visitScore;
    return {
      visit: column.visit,
      graphic: <ScoreRing size="small" score={score} isProvisional={isProvisional} />,
      accessibilityText: describeScore(column),
      caption: describeCoverage(column),
    };
  }

  function buildGapCell({ visit, visitScore: { score } }: RankedVisit): TableCell {
    if (score === null) return { visit, text: NO_SCORE_TEXT, accessibilityText: t`No score` };
    const gap = MAX_SCORE - score;
    return {
      visit,
      graphic: (
        <ProgressBar
          fraction={score / MAX_SCORE}
          color={getScoreColorName(score)}
          style={styles.bar}
        />
      ),
      caption: t`${gap} to go`,
    };
  }

  return (
    <>
      <TableRow
        isEmphasized
        label={t`Score`}
        cells={columns.map(buildScoreCell)}
        bestIndexes={findBestScoreIndexes(columns)}
      />
      <TableRow label={t`Ideal gap`} cells={columns.map(buildGapCell)} />
    </>
  );
});

const styles = StyleSheet.create({ bar: { flex: 1, height: 6, marginHorizontal: SPACING.xs } });
