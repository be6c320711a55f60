import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { Banner, Button } from '../../components';
import type { Notice } from '../../database/schema';
import { useSave } from '../../hooks/useSave';
import { useStores } from '../../hooks/useStores';
import { UnsentTextSheet } from './UnsentTextSheet';

/** Says what sync removed from this phone, until the user dismisses it. */
export const RemovalNotices = observer(function RemovalNotices(): ReactNode {
  const { notices } = useStores().sync;
  return notices.all.map((notice) => <RemovalNotice key={notice.id} notice={notice} />);
});

function RemovalNotice({ notice }: { notice: Notice }): ReactNode {
  const { t } = useLingui();
  const { notices } = useStores().sync;
  const save = useSave();
  const [isTextOpen, setIsTextOpen] = useState(false);
  const { searchTitle, unsentTexts, unsentPhotoCount } = notice;
  const name = notice.addressLabel ?? searchTitle;
  const hasUnsentText = unsentTexts.length > 0;
  const dismissNotice = (): boolean => save(() => notices.dismissNotice(notice.id));

  const sentences = compact([
    notice.kind === 'searchRemoved'
      ? t`This search was deleted, or you are no longer a member.`
      : t`This visit was deleted from “${searchTitle}” before your changes were sent.`,
    unsentPhotoCount > 0 &&
      t`${plural(unsentPhotoCount, { one: '# unsent photo was removed with it.', other: '# unsent photos were removed with it.' })}`,
    hasUnsentText && t`The text you had typed is kept.`,
  ]);

  return (
    <>
      <Banner
        icon={Info}
        tone="warning"
        title={t`“${name}” was removed`}
        description={sentences.join(' ')}
      >
        {hasUnsentText ? (
          <Button
            isCompact
            variant="text"
            label={t`See my text`}
            onPress={() => setIsTextOpen(true)}
          />
        ) : (
          <Button isCompact variant="text" label={t`Got it`} onPress={dismissNotice} />
        )}
      </Banner>
      <UnsentTextSheet
        unsentTexts={unsentTexts}
        isOpen={isTextOpen}
        onClose={() => setIsTextOpen(false)}
        onDelete={dismissNotice}
      />
    </>
  );
}
