import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../Button';
import { useFormContext } from './formContexts';

/** Stays enabled while the form is invalid, so that pressing it leads to the first error. */
export function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'isLoading'>): ReactNode {
  const form = useFormContext();
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  return <Button {...props} isLoading={isSubmitting} onPress={() => void form.handleSubmit()} />;
}
