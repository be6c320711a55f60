import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { Banner, Button } from '../../components';
import type { Notice } from '../../database/schema';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSave } from '../../hooks/useSave';
import { useStores } from '../../hooks/useStores';
import { UnsentTextSheet } from './UnsentTextSheet';

/** Says what sync removed from this phone, until the user dismisses it. */
export const RemovalNotices = observer(function RemovalNotices(): ReactNode {
  const { notices } = useStores().sync;
  return notices.all.map((notice) =>
    notice.kind === 'visitRemoved' ? (
      <VisitRemovalNotice key={notice.id} notice={notice} />
    ) : (
      <SearchRemovalNotice key={notice.id} notice={notice} />
    ),
  );
});

/** Renders nothing once the draft has been saved or discarded. */
const VisitRemovalNotice = observer(function VisitRemovalNotice({
  notice,
}: {
  notice: Notice;
}): ReactNode {
  const { t } = useLingui();
  const { notebook, sync } = useStores();
  const navigation = useAppNavigation();
  const save = useSave();
  const { searchId, searchTitle, draftId, addressLabel: name } = notice;
  if (!draftId || !notebook.getSearch(searchId)?.drafts.byVisitId.has(draftId)) return null;

  return (
    <Banner
      icon={Info}
      tone="warning"
      title={t`“${name}” was removed`}
      description={t`This visit was deleted from “${searchTitle}”. Your unsent changes are kept in a draft.`}
    >
      <Button
        isCompact
        variant="text"
        label={t`Open the draft`}
        onPress={() => navigation.push(`/searches/${searchId}/visits/new?draftId=${draftId}`)}
      />
      <Button
        isCompact
        variant="text"
        label={t`Got it`}
        onPress={() => save(() => sync.notices.dismissNotice(notice.id))}
      />
    </Banner>
  );
});

function SearchRemovalNotice({ notice }: { notice: Notice }): ReactNode {
  const { t } = useLingui();
  const { notices } = useStores().sync;
  const save = useSave();
  const [isTextOpen, setIsTextOpen] = useState(false);
  const { searchTitle: name, unsentTexts, unsentPhotoCount } = notice;
  const hasUnsentText = unsentTexts.length > 0;
  const dismissNotice = (): boolean => save(() => notices.dismissNotice(notice.id));

  const sentences = compact([
    t`This search was deleted, or you are no longer a member.`,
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
