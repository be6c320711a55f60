import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  type CriterionPoints,
  explainLead,
  shortenAddress,
  type Visit,
} from '@property-visit-notes/domain';
import { compact } from 'es-toolkit';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Banner } from '../../components';
import { useFormatters } from '../../i18n/formatters';
import type { Comparison } from './Comparison';
import { PinnedView } from './TableScrollView';

const NAMED_CRITERION_COUNT = 2;

/** "Why it leads": explains the difference between the two best-ranked columns. */
export const LeadBanner = observer(function LeadBanner({
  search,
  profile,
  columns,
}: Comparison): ReactNode {
  const { t } = useLingui();
  const { formatList } = useFormatters();
  const lead = explainLead(profile.memberProfiles, columns);
  if (!lead) return null;

  const { first, second, isTie } = lead;
  const visits = columns.map(({ visit }) => visit);

  function describeDifference(): string {
    const firstName = shortenAddress(first.visit, visits);
    const secondName = shortenAddress(second.visit, visits);
    if (isTie) return t`${firstName} and ${secondName} are tied`;

    const pointCount = first.score - second.score;
    return pointCount === 0
      ? t`${firstName} leads ${secondName} by less than a point`
      : t`${firstName} leads ${secondName} by ${plural(pointCount, { one: '# point', other: '# points' })}`;
  }

  function describeAdvantages(visit: Visit, advantages: CriterionPoints[]): string | null {
    if (advantages.length === 0) return null;
    const visitName = shortenAddress(visit, visits);
    const criterionNames = formatList(
      advantages
        .slice(0, NAMED_CRITERION_COUNT)
        .flatMap(({ criterionId }) => search.criteria.byId.get(criterionId)?.name ?? []),
    );
    if (isTie) return t`${visitName} does better on ${criterionNames}.`;
    return visit === first.visit
      ? t`It gains most on ${criterionNames}.`
      : t`It loses points on ${criterionNames}.`;
  }

  const sentences = compact([
    describeAdvantages(first.visit, lead.firstAdvantages),
    describeAdvantages(second.visit, lead.secondAdvantages),
    !lead.hasSameCoverage && t`Some ratings exist for only one of the two, so this may change.`,
  ]);
  return (
    <PinnedView>
      <Banner icon={Lightbulb} title={describeDifference()} description={sentences.join(' ')} />
    </PinnedView>
  );
});
