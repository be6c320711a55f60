import { useLingui } from '@lingui/react/macro';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Keyboard, StyleSheet, type TextInputProps } from 'react-native';
import { z } from 'zod';

import { Button, IconButton, useSchemaForm, useToast } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { RequestState } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import type { TextFormat } from '../../i18n/describeIssue';
import { FONT_FAMILIES } from '../../theme';
import type { RefusalMessages } from './describeFailure';
import { FailureBanner } from './FailureBanner';

interface RequestFieldProps extends Pick<
  TextInputProps,
  'autoCapitalize' | 'autoComplete' | 'autoFocus' | 'placeholder'
> {
  label: string;
  format?: TextFormat;
}

interface RequestFormProps {
  schema: z.ZodType<string, string>;
  initialText?: string;
  fieldProps: RequestFieldProps;
  submitLabel: string;
  /** Also submits a valid text without a press: `initialText` on mount, or the text on change. */
  autoSubmit?: 'onMount' | 'onChange';
  /** Receives the text as parsed by `schema`. */
  request: RequestState<[string]>;
  refusalMessages?: RefusalMessages;
}

/** A form of one text field whose value is sent to the server. */
export function RequestForm({
  schema,
  initialText = '',
  fieldProps,
  submitLabel,
  autoSubmit,
  request,
  refusalMessages,
}: RequestFormProps): ReactNode {
  const { t } = useLingui();
  const { failure } = request;
  const isCode = fieldProps.format === 'signInCode' || fieldProps.format === 'invitationCode';

  function sendIfValid(text: string): void {
    const result = schema.safeParse(text);
    if (result.success) request.run(result.data);
  }

  const form = useSchemaForm({
    schema: z.object({ text: schema }),
    defaultValues: { text: initialText },
    onChange: ({ text }) => {
      request.clearFailure();
      if (autoSubmit === 'onChange') sendIfValid(text);
    },
    onSubmit: ({ text }) => {
      request.run(text);
      // `request` drops a double tap itself, and the same text can be sent again after a failure.
      return false;
    },
  });
  const submitForm = (): void => void form.handleSubmit();

  const handleMount = useEffectEvent((): void => {
    if (autoSubmit === 'onMount') sendIfValid(initialText);
  });
  useEffect(() => handleMount(), []);

  // On a small phone the keyboard would cover the failure's message.
  useEffect(() => {
    if (failure) Keyboard.dismiss();
  }, [failure]);

  return (
    <>
      <form.AppField name="text">
        {(field) => (
          <field.TextField
            {...fieldProps}
            returnKeyType="go"
            submitBehavior="submit"
            onSubmitEditing={submitForm}
            style={isCode && styles.code}
          >
            {isCode && <PasteButton onPaste={field.handleChange} />}
          </field.TextField>
        )}
      </form.AppField>
      {failure && <FailureBanner failure={failure} refusalMessages={refusalMessages} />}
      <Button
        label={failure?.kind === 'unreachable' ? t`Try again` : submitLabel}
        isLoading={request.isPending}
        onPress={submitForm}
      />
    </>
  );
}

function PasteButton({ onPaste }: { onPaste: (text: string) => void }): ReactNode {
  const { t } = useLingui();
  const { clipboard } = useServices();
  const showToast = useToast();
  const pasteText = useAsyncAction(async (signal) => {
    const text = (await clipboard.readText()).trim();
    if (signal.aborted) return;
    if (text) onPaste(text);
    else showToast(t`Copy the code first, then paste it here.`);
  });
  return (
    <IconButton
      icon={ClipboardPaste}
      color="primary"
      label={t`Paste the code`}
      onPress={pasteText.run}
    />
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 58, fontFamily: FONT_FAMILIES.semibold, fontSize: 24, letterSpacing: 4 },
});
