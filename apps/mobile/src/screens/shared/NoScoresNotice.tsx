import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Banner, Button } from '../../components';
import { useSave } from '../../hooks/useSave';
import { hasScores } from '../../stores/insights/hasScores';
import type { SearchStore } from '../../stores/SearchStore';
import { CopyPrioritiesButton } from './CopyPrioritiesButton';
import { useMemberName } from './useMemberName';

/**
 * Says why the selected profile has no score. Renders nothing when it has one, or when nobody has
 * one and the user's next rating would give it one. For the sections of the Search screen.
 */
export const NoScoresNotice = observer(function NoScoresNotice({
  search,
}: {
  search: SearchStore;
}): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const router = useRouter();
  const getMemberName = useMemberName(search);
  const { selectedProfile: profile, ownProfile, everyoneProfile } = search;
  if (hasScores(profile)) return null;

  const hasWeights = profile.memberProfiles.some((member) => member.hasWeights);
  const everyoneButton = hasScores(everyoneProfile) && (
    <Button
      isCompact
      variant="text"
      label={t`Show everyone’s scores`}
      onPress={() => save(() => search.updatePreferences({ profileId: everyoneProfile.id }))}
    />
  );
  const isUserIncluded = profile.memberProfiles.includes(ownProfile);
  if (isUserIncluded && ownProfile.hasWeights && !everyoneButton) return null;

  if (isUserIncluded && !ownProfile.hasWeights) {
    return (
      <Banner
        icon={Info}
        title={t`No scores without priorities`}
        description={t`Every criterion is at 0 for you. Say what matters, and each rated visit gets a score.`}
      >
        <Button
          isCompact
          label={t`Set my priorities`}
          onPress={() => router.setParams({ section: 'criteria' })}
        />
        <CopyPrioritiesButton search={search} />
        {everyoneButton}
      </Banner>
    );
  }

  function getTitle(): string {
    const memberName = getMemberName(profile.id);
    if (!hasWeights) return t`${memberName} has not set any priority yet`;
    return profile === ownProfile
      ? t`You have not rated any visit on your priorities yet`
      : t`${memberName} has no score yet`;
  }

  return (
    <Banner icon={Info} title={getTitle()}>
      {everyoneButton}
    </Banner>
  );
});
