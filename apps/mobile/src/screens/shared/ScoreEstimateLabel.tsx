import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '../../components';
import { estimateVisitScore } from '../../stores/insights/estimateVisitScore';
import type { ScoreProfile } from '../../stores/ScoreProfile';
import type { SearchStore } from '../../stores/SearchStore';
import { SPACING } from '../../theme';
import { useMemberName } from './useMemberName';

interface ScoreEstimateLabelProps {
  search: SearchStore;
  profile: ScoreProfile;
  visitId: string;
  /** Leaves out the sentence that explains the estimate. */
  isCompact?: boolean;
}

/** The estimate for a member who has not rated the visit. Renders nothing when there is none. */
export const ScoreEstimateLabel = observer(function ScoreEstimateLabel({
  search,
  profile,
  visitId,
  isCompact = false,
}: ScoreEstimateLabelProps): ReactNode {
  const { t } = useLingui();
  const getMemberName = useMemberName(search);
  const estimate = estimateVisitScore(search, profile, visitId);
  if (!estimate) return null;

  const { score, memberCount } = estimate;
  const memberName = getMemberName(profile.id);
  return (
    <View style={styles.container}>
      <Badge label={t`Estimate: ${score}`} />
      {!isCompact && (
        <Text variant="caption" color="textSecondary">
          {profile === search.ownProfile
            ? t`From your priorities and the ratings of ${plural(memberCount, { one: '# other member', other: '# other members' })}.`
            : t`From ${memberName}’s priorities and the ratings of ${plural(memberCount, { one: '# other member', other: '# other members' })}.`}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', flexShrink: 1, gap: SPACING.xs },
});
