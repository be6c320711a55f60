import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components';
import { getStarCountLabel } from '../../i18n/labels';
import {
  type FailedMustHave,
  listFailedMustHaves,
} from '../../stores/insights/listFailedMustHaves';
import type { ScoreProfile } from '../../stores/ScoreProfile';
import type { SearchStore } from '../../stores/SearchStore';
import { SPACING } from '../../theme';
import { useMemberName } from './useMemberName';

interface MustHaveFlagsProps {
  search: SearchStore;
  profile: ScoreProfile;
  visitId: string;
  /** Shows the first reason only, with the count of the others. */
  isCompact?: boolean;
}

/** Gives the reason for each must-have that the visit fails, and renders nothing without one. */
export const MustHaveFlags = observer(function MustHaveFlags({
  search,
  profile,
  visitId,
  isCompact = false,
}: MustHaveFlagsProps): ReactNode {
  const { t } = useLingui();
  const getMemberName = useMemberName(search);
  const failures = listFailedMustHaves(search, profile, visitId);
  if (failures.length === 0) return null;

  function describeFailure({ criterion, userId, stars, minimumStars }: FailedMustHave): string {
    const criterionName = criterion.name;
    const rating = t(getStarCountLabel(stars));
    const memberName = getMemberName(userId);
    return userId === search.ownProfile.id
      ? t`${criterionName}: ${rating}, you need at least ${minimumStars}`
      : t`${criterionName}: ${rating}, ${memberName} needs at least ${minimumStars}`;
  }

  const shownFailures = isCompact ? failures.slice(0, 1) : failures;
  const hiddenCount = failures.length - shownFailures.length;
  return (
    <View style={styles.flags}>
      {shownFailures.map((failure) => (
        <Badge
          key={`${failure.userId}/${failure.criterion.id}`}
          tone="error"
          icon={TriangleAlert}
          label={describeFailure(failure)}
        />
      ))}
      {hiddenCount > 0 && <Badge tone="error" label={`+${hiddenCount}`} />}
    </View>
  );
});

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.xs },
});
