import { useLingui } from '@lingui/react/macro';
import type { MemberStars } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ListRow } from '../../components';
import { MemberAvatarStack } from '../shared/MemberAvatar';
import { useMemberName } from '../shared/useMemberName';
import { useOpenVisit } from '../shared/useOpenVisit';
import { ExpandableRows } from './ExpandableRows';
import { InsightCard, type InsightsProps } from './InsightCard';

export const DisagreementsCard = observer(function DisagreementsCard({
  search,
  insights: { disagreements },
}: InsightsProps): ReactNode {
  const { t } = useLingui();
  const getMemberName = useMemberName(search);
  const openVisit = useOpenVisit();
  if (disagreements.length === 0) return null;

  function describeStars({ userId, stars }: MemberStars): string {
    return userId === search.ownProfile.id ? t`you ${stars}` : `${getMemberName(userId)} ${stars}`;
  }

  return (
    <InsightCard
      title={t`To talk about`}
      description={t`Where your stars differ most on the leading homes.`}
    >
      <ExpandableRows>
        {disagreements.map(({ visit, criterionId, highest, lowest }) => {
          const criterionName = search.criteria.byId.get(criterionId)?.name ?? '';
          const highestRating = describeStars(highest);
          const lowestRating = describeStars(lowest);
          return (
            <ListRow
              key={`${visit.id}/${criterionId}`}
              leading={
                <MemberAvatarStack
                  search={search}
                  userIds={[highest.userId, lowest.userId]}
                  backgroundColor="surface"
                />
              }
              title={t`${criterionName}: ${highestRating}, ${lowestRating}`}
              subtitle={visit.addressLabel}
              onPress={() => openVisit(visit)}
            />
          );
        })}
      </ExpandableRows>
    </InsightCard>
  );
});
