import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { Banner, Button, OptionSheet } from '../../components';
import { useSave } from '../../hooks/useSave';
import { hasScores } from '../../stores/insights/hasScores';
import type { SearchStore } from '../../stores/SearchStore';
import { MemberAvatar } from './MemberAvatar';
import { useMemberName } from './useMemberName';

interface NoticeProps {
  search: SearchStore;
}

/**
 * Says why the selected profile has no score: no priorities, or no rating in a search that others
 * have rated. Renders nothing otherwise. For the sections of the Search screen.
 */
export const NoScoresNotice = observer(function NoScoresNotice({ search }: NoticeProps): ReactNode {
  const { t } = useLingui();
  const save = useSave();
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
  if (hasWeights && !everyoneButton) return null;
  if (!hasWeights && profile.memberProfiles.includes(ownProfile)) {
    return <OwnPrioritiesNotice search={search}>{everyoneButton}</OwnPrioritiesNotice>;
  }

  const memberName = getMemberName(profile.id);
  function getTitle(): string {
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

const OwnPrioritiesNotice = observer(function OwnPrioritiesNotice({
  search,
  children,
}: NoticeProps & { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const router = useRouter();
  const getMemberName = useMemberName(search);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sourceProfiles = search.everyoneProfile.memberProfiles.filter(
    ({ hasWeights }) => hasWeights,
  );

  return (
    <>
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
        {sourceProfiles.length > 0 && (
          <Button
            isCompact
            variant="text"
            label={t`Copy from…`}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {children}
      </Banner>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t`Copy whose priorities?`}
        description={t`You can change them afterwards.`}
        options={sourceProfiles.map(({ id }) => ({
          value: id,
          label: getMemberName(id),
          leading: <MemberAvatar search={search} userId={id} />,
        }))}
        onChange={(userId) => save(() => search.priorities.copyWeights(userId))}
      />
    </>
  );
});
