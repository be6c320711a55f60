import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { Button, OptionSheet } from '../../components';
import { useSave } from '../../hooks/useSave';
import type { SearchStore } from '../../stores/SearchStore';
import { MemberAvatar } from './MemberAvatar';
import { useMemberName } from './useMemberName';

/** For a user whose weights are all 0. Renders nothing when no member has weights to copy. */
export const CopyPrioritiesButton = observer(function CopyPrioritiesButton({
  search,
  variant = 'text',
}: {
  search: SearchStore;
  variant?: 'text' | 'tonal';
}): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const getMemberName = useMemberName(search);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sourceProfiles = search.everyoneProfile.memberProfiles.filter(
    ({ hasWeights }) => hasWeights,
  );
  if (sourceProfiles.length === 0) return null;

  return (
    <>
      <Button
        isCompact
        variant={variant}
        label={t`Copy from…`}
        onPress={() => setIsSheetOpen(true)}
      />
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
