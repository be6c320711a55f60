import { useLingui } from '@lingui/react/macro';
import {
  computeListingFill,
  formatVisitFormValues,
  type VisitFormValues,
} from '@property-visit-notes/domain';
import { pick } from 'es-toolkit';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactNode, useState } from 'react';

import { announceMessage, Banner } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useFormatters } from '../../i18n/formatters';
import { describeListingFill, type ListingFillMessage } from './describeListingFill';
import type { EditorSession } from './EditorSession';
import type { VisitForm } from './VisitForm';

type FieldName = keyof VisitFormValues;

interface ListingFillButtonProps {
  session: EditorSession;
  form: VisitForm;
}

export function ListingFillButton({ session, form }: ListingFillButtonProps): ReactNode {
  const { t, i18n } = useLingui();
  const { clipboard } = useServices();
  const { formatEditableNumber } = useFormatters();
  const [message, setMessage] = useState<ListingFillMessage | null>(null);

  function canFillField(name: FieldName): boolean {
    const value = form.getFieldValue(name);
    if (value === '' || value === null || value === session.listingValues[name]) return true;
    return session.hasDefaultValue(name) && !form.getFieldMeta(name)?.isDirty;
  }

  function fillFields(text: string): void {
    const { currency } = session.search.record;
    const { listingType, visitedAt } = form.state.values;
    const fill = computeListingFill(text, { currency, listingType, canFillField });
    const names = Object.keys(fill.fields) as FieldName[];
    const values = formatVisitFormValues(
      { listingType, visitedAt, ...fill.fields },
      formatEditableNumber,
    );
    for (const name of names) form.setFieldValue(name, values[name]);
    session.addListingValues(pick(values, names));

    const newMessage = describeListingFill(i18n, fill);
    setMessage(newMessage);
    announceMessage(newMessage.text);
  }

  const fillFromClipboard = useAsyncAction(async (signal) => {
    const text = await clipboard.readText();
    if (!signal.aborted) fillFields(text);
  });

  return (
    <Banner
      icon={ClipboardPaste}
      title={t`Fill in from a copied listing`}
      description={message?.text}
      tone={message?.tone}
      onPress={fillFromClipboard.run}
    />
  );
}
