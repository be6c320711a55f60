import { useLingui } from '@lingui/react/macro';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Sheet, SheetButton } from '../../components';
import { useSave } from '../../hooks/useSave';
import type { EditorSession } from './EditorSession';

interface CloseEditorSheetProps {
  session: EditorSession;
  isOpen: boolean;
  onClose: () => void;
  onCloseEditor: () => void;
}

export const CloseEditorSheet = observer(function CloseEditorSheet({
  session,
  isOpen,
  onClose,
  onCloseEditor,
}: CloseEditorSheetProps): ReactNode {
  const { t } = useLingui();
  const save = useSave();

  function keepDraft(): void {
    if (save(() => session.keepDraft())) onCloseEditor();
  }

  // Closes even when the write fails, or a full disk would leave no way out of the editor.
  function discardDraft(): void {
    save(() => session.discardDraft());
    onCloseEditor();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      icon={PencilLine}
      title={session.isNewVisit ? t`Finish this later?` : t`Keep your changes for later?`}
      description={t`A draft stays on this phone, at the top of the list, until you save it.`}
    >
      <SheetButton label={t`Keep draft`} onPress={keepDraft} />
      <SheetButton variant="tonal" label={t`Keep editing`} />
      <SheetButton variant="destructiveText" label={t`Discard`} onPress={discardDraft} />
    </Sheet>
  );
});
