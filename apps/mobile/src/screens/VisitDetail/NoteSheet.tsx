import { useLingui } from '@lingui/react/macro';
import { MAX_VISIT_TEXT_LENGTH } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { Button, Sheet, TextField, useToast } from '../../components';
import { useCopyText } from '../../hooks/useCopyText';
import { useSave } from '../../hooks/useSave';
import { useStores } from '../../hooks/useStores';
import { useFormatters } from '../../i18n/formatters';

interface NoteSheetProps {
  searchId: string;
  visitId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Appends a paragraph to the visit's notes. Closing it with typed text asks first. */
export const NoteSheet = observer(function NoteSheet({
  searchId,
  visitId,
  isOpen,
  onClose,
}: NoteSheetProps): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const showToast = useToast();
  const copyText = useCopyText();
  const [text, setText] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);
  const visits = useStores().notebook.getSearch(searchId)?.visits;
  const visit = visits?.byId.get(visitId);
  const hasText = text.trim() !== '';
  const notes = `${visit?.notes ?? ''}\n\n${text.trim()}`.trim();
  const lengthError = useLengthError(notes);

  function clearAndClose(): void {
    setText('');
    setIsConfirming(false);
    onClose();
  }

  function addNote(): void {
    if (!save(() => visits?.updateVisit(visitId, { notes }))) return;
    clearAndClose();
    showToast(t`Added to the notes`);
  }

  if (isConfirming) {
    return (
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsConfirming(false)}
        title={t`Discard this note?`}
        description={t`What you typed has not been saved.`}
      >
        <Button label={t`Keep writing`} onPress={() => setIsConfirming(false)} />
        <Button variant="destructiveText" label={t`Discard`} onPress={clearAndClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => (hasText ? setIsConfirming(true) : clearAndClose())}
      title={t`Add a note`}
    >
      <TextField
        multiline
        autoFocus
        label={t`Your note`}
        placeholder={t`What you were told, what to ask next`}
        value={text}
        onChangeText={setText}
        error={
          visit ? lengthError : t`This visit is no longer on your phone. Copy your note to keep it.`
        }
      />
      {visit ? (
        <Button
          label={t`Add to the notes`}
          isDisabled={!hasText || lengthError !== undefined}
          onPress={addNote}
        />
      ) : (
        <Button label={t`Copy my note`} onPress={() => copyText(text, t`Note copied`)} />
      )}
    </Sheet>
  );
});

function useLengthError(notes: string): string | undefined {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  if (notes.length <= MAX_VISIT_TEXT_LENGTH) return undefined;

  const limit = formatNumber(MAX_VISIT_TEXT_LENGTH);
  const excess = formatNumber(notes.length - MAX_VISIT_TEXT_LENGTH);
  return t`A visit’s notes hold up to ${limit} characters. This is ${excess} too many.`;
}
