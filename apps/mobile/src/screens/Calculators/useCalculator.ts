import { useSelector } from '@tanstack/react-form';
import { useEffect } from 'react';
import type { z } from 'zod';

import { type SchemaForm, useSchemaForm } from '../../components';

export interface Calculator<Schema extends z.ZodType> {
  form: SchemaForm<z.input<Schema>>;
  /** The parsed values, or null while a field is invalid. */
  input: z.output<Schema> | null;
  currency: string;
}

export function useCalculator<Values, Input>(
  schema: z.ZodType<Input, Values>,
  exampleValues: NoInfer<Values>,
  currency: string,
): Calculator<z.ZodType<Input, Values>> {
  const form = useSchemaForm({ schema, defaultValues: exampleValues, validationMode: 'change' });
  const values = useSelector(form.store, (state) => state.values);
  const input = schema.safeParse(values).data ?? null;
  return { form, input, currency };
}

/** A form keeps the values of its unmounted fields but drops their errors; this restores them. */
export function useValidationOnMount<Values>(form: SchemaForm<Values>): void {
  useEffect(() => {
    void form.validate('change');
  }, [form]);
}
