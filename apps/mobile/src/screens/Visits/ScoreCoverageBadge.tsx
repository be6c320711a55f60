import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Badge, type Tone } from '../../components';
import { describeScoreCoverage } from '../../reports/describeScoreCoverage';
import type { VisitItemProps } from './VisitItemProps';

/** Says that a score is provisional, or covers only some of the criteria or members. */
export const ScoreCoverageBadge = observer(function ScoreCoverageBadge({
  search,
  rankedVisit: { visitScore },
  tone,
}: VisitItemProps & { tone?: Tone }): ReactNode {
  const { t, i18n } = useLingui();
  const { score, isProvisional, memberCount } = visitScore;
  const totalCount = search.selectedProfile.memberProfiles.length;
  if (score === null) return null;

  function describeMemberCoverage(): string {
    const coverage = t`${memberCount} of ${totalCount} members`;
    return isProvisional ? `${t`Provisional`} · ${coverage}` : coverage;
  }

  const label = totalCount > 1 ? describeMemberCoverage() : describeScoreCoverage(visitScore, i18n);
  return label !== '' && <Badge tone={tone} label={label} />;
});
