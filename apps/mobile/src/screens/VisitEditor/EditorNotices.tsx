import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { MAX_VISITS_PER_SEARCH } from '@property-visit-notes/domain';
import Archive from 'lucide-react-native/icons/archive';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect } from 'react';

import { Banner, useToast } from '../../components';
import type { EditorSession } from './EditorSession';

export const VISIT_LIMIT_MESSAGE = msg`A search holds up to ${MAX_VISITS_PER_SEARCH} homes. Keep this one as a draft, and delete another to save it.`;

export const EditorNotices = observer(function EditorNotices({
  session,
}: {
  session: EditorSession;
}): ReactNode {
  const { t } = useLingui();
  const showToast = useToast();
  const { hasStorageFailed } = session;

  // The banner may be scrolled out of view.
  useEffect(() => {
    if (hasStorageFailed)
      showToast(t`This change could not be saved. Your phone’s storage may be full.`);
  }, [hasStorageFailed, showToast, t]);

  return (
    <>
      {session.isRecovered && (
        <Banner
          tone="warning"
          icon={Trash}
          title={t`This visit was deleted on another phone`}
          description={t`Its details, your ratings and your unsent photos are still here. Save them as a new visit.`}
        />
      )}
      {session.isOverVisitLimit && (
        <Banner
          tone="warning"
          icon={Archive}
          title={t`This search is full`}
          description={t(VISIT_LIMIT_MESSAGE)}
        />
      )}
      {hasStorageFailed && (
        <Banner
          tone="error"
          icon={HardDrive}
          title={t`Your draft is not being saved`}
          description={t`Your phone’s storage may be full. Keep this screen open, free some space, then save.`}
        />
      )}
    </>
  );
});
