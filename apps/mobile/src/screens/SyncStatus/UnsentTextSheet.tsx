import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { Button, Card, FieldLabel, Sheet, SheetButton, Text } from '../../components';
import type { UnsentText } from '../../database/localRecords';
import { useCopyText } from '../../hooks/useCopyText';
import { VISIT_TEXT_LABELS } from '../../i18n/labels';

interface UnsentTextSheetProps {
  unsentTexts: UnsentText[];
  isOpen: boolean;
  onClose: () => void;
  onDelete: () => void;
}

export function UnsentTextSheet({
  unsentTexts,
  onDelete,
  ...sheetProps
}: UnsentTextSheetProps): ReactNode {
  const { t } = useLingui();
  const copyText = useCopyText();
  const entries = unsentTexts.map(({ addressLabel, field, text }) => ({
    label: compact([addressLabel, t(VISIT_TEXT_LABELS[field])]).join(' · '),
    text,
  }));
  const fullText = entries.map(({ label, text }) => `${label}\n${text}`).join('\n\n');

  return (
    <Sheet
      {...sheetProps}
      title={t`Your unsent text`}
      description={t`This is the only copy. Paste it somewhere safe before you delete it.`}
    >
      {entries.map(({ label, text }, index) => (
        <Card key={index}>
          <FieldLabel>{label}</FieldLabel>
          <Text selectable>{text}</Text>
        </Card>
      ))}
      <Button
        icon={Copy}
        label={t`Copy my text`}
        onPress={() => copyText(fullText, t`Text copied`)}
      />
      <SheetButton variant="destructiveText" label={t`Delete this text`} onPress={onDelete} />
    </Sheet>
  );
}
