import { useLingui } from '@lingui/react';
import { type AnyFormApi, useSelector } from '@tanstack/react-form';
import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import type { z } from 'zod';

import { describeIssue, type InputFormat } from '../../i18n/describeIssue';
import type { TextInputInstance } from '../TextField';
import { useScrollToView, type ViewInstance } from '../useScrollToView';
import { useFieldContext } from './formContexts';

interface FieldErrorState {
  error: string | undefined;
  containerRef: RefObject<ViewInstance | null>;
  inputRef: RefObject<TextInputInstance | null>;
}

/** `fieldMeta` lists the fields in the order in which they were mounted. */
function findFirstInvalidFieldName(form: AnyFormApi): string | undefined {
  const { fieldMeta } = form.state;
  return Object.keys(fieldMeta).find((name) => fieldMeta[name]?.isValid === false);
}

/**
 * Returns the enclosing field's translated error. After a failed submit, the first invalid field
 * scrolls to `containerRef` and focuses `inputRef`.
 */
export function useFieldError(format?: InputFormat): FieldErrorState {
  const { i18n } = useLingui();
  const field = useFieldContext<unknown>();
  const scrollToView = useScrollToView();
  const containerRef = useRef<ViewInstance>(null);
  const inputRef = useRef<TextInputInstance>(null);
  const finishedSubmitCount = useSelector(field.form.store, (state) =>
    state.isSubmitting ? 0 : state.submissionAttempts,
  );

  const revealFirstError = useEffectEvent((): void => {
    if (findFirstInvalidFieldName(field.form) !== field.name) return;
    inputRef.current?.focus();
    scrollToView(containerRef.current);
  });

  useEffect(() => {
    if (finishedSubmitCount > 0) revealFirstError();
  }, [finishedSubmitCount]);

  const issue: z.core.$ZodIssue | undefined = field.state.meta.errors[0];
  const error = issue && describeIssue(i18n, issue, { text: String(field.state.value), format });
  return { error, containerRef, inputRef };
}
