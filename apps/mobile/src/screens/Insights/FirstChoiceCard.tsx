import { useLingui } from '@lingui/react/macro';
import { shortenAddress } from '@property-visit-notes/domain';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Banner } from '../../components';
import { useMemberName } from '../shared/useMemberName';
import { InsightCard, type InsightsProps } from './InsightCard';

export const FirstChoiceCard = observer(function FirstChoiceCard({
  search,
  insights: { firstChoice },
}: InsightsProps): ReactNode {
  const { t } = useLingui();
  const getMemberName = useMemberName(search);
  if (!firstChoice) return null;

  const { score, tiedVisits, weightChange } = firstChoice;
  const visits = search.visits.all;
  const firstName = shortenAddress(firstChoice.visit, visits);

  function describeRank(): string {
    const [tiedVisit] = tiedVisits;
    if (!tiedVisit) return t`${firstName} comes first, with ${score}.`;
    const secondName = shortenAddress(tiedVisit, visits);
    const tiedCount = tiedVisits.length;
    return tiedCount === 1
      ? t`${firstName} and ${secondName} are tied for first, with ${score}.`
      : t`${firstName} and ${tiedCount} other homes are tied for first, with ${score}.`;
  }

  function describeWeightChange(): string {
    if (!weightChange) {
      return t`No change to a single priority makes another ranked home score higher.`;
    }

    const { userId, criterionId, weight } = weightChange;
    const criterionName = search.criteria.byId.get(criterionId)?.name ?? '';
    const visitName = shortenAddress(weightChange.visit, visits);
    if (search.selectedProfile !== search.everyoneProfile) {
      return t`If ${criterionName} were at priority ${weight}, ${visitName} would come first.`;
    }
    const memberName = getMemberName(userId);
    return userId === search.ownProfile.id
      ? t`If you had ${criterionName} at priority ${weight}, ${visitName} would come first.`
      : t`If ${memberName} had ${criterionName} at priority ${weight}, ${visitName} would come first.`;
  }

  return (
    <InsightCard
      title={
        search.record.goal === 'sell' ? t`How firm the ranking is` : t`How firm the first choice is`
      }
      description={describeRank()}
    >
      <Banner icon={weightChange ? Scale : ShieldCheck} title={describeWeightChange()} />
    </InsightCard>
  );
});
