import { useLingui } from '@lingui/react/macro';
import { appendParagraph, MAX_VISIT_TEXT_LENGTH } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { Button, Sheet, TextField, useToast } from '../../components';
import { useCopyText } from '../../hooks/useCopyText';
import { useSave } from '../../hooks/useSave';
import { useStores } from '../../hooks/useStores';
import { useFormatters } from '../../i18n/formatters';
import type { NoteSession } from './NoteSession';

interface NoteSheetProps {
  searchId: string;
  visitId: string;
  /** Null until the sheet first opens. */
  session: NoteSession | null;
}

/** Appends a paragraph to the visit's notes. Closing it with typed text asks first. */
export const NoteSheet = observer(function NoteSheet({
  searchId,
  visitId,
  session,
}: NoteSheetProps): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const showToast = useToast();
  const copyText = useCopyText();
  const [isConfirming, setIsConfirming] = useState(false);
  const visit = useStores().notebook.getSearch(searchId)?.visits.byId.get(visitId);
  const { text = '', isOpen = false } = session ?? {};
  const hasText = text.trim() !== '';
  const lengthError = useLengthError(appendParagraph(visit?.notes ?? '', text));

  function discardNote(): void {
    setIsConfirming(false);
    session?.discardNote();
  }

  function addNote(): void {
    if (visit && save(() => session?.submitNote(visit))) showToast(t`Added to the notes`);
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
        <Button variant="destructiveText" label={t`Discard`} onPress={discardNote} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => (hasText ? setIsConfirming(true) : discardNote())}
      title={t`Add a note`}
    >
      <TextField
        multiline
        autoFocus
        label={t`Your note`}
        placeholder={t`What you were told, what to ask next`}
        value={text}
        onChangeText={(newText) => session?.setText(newText)}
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
