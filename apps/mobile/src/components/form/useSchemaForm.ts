import {
  type AppFieldExtendedReactFormApi,
  createFormHook,
  revalidateLogic,
  type StandardSchemaV1,
} from '@tanstack/react-form';
import { useRef } from 'react';
import type { z } from 'zod';

import { fieldContext, formContext } from './formContexts';
import {
  FormNumberField,
  FormSegmentedField,
  FormSelectField,
  FormStepperField,
  FormTextField,
} from './formFields';
import { SubmitButton } from './SubmitButton';

const fieldComponents = {
  TextField: FormTextField,
  NumberField: FormNumberField,
  StepperField: FormStepperField,
  SegmentedField: FormSegmentedField,
  SelectField: FormSelectField,
};
const formComponents = { SubmitButton };

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents,
  formComponents,
});

/** A form whose only validator is `onDynamic`; each `undefined` stands for an unused one. */
export type SchemaForm<Values> = AppFieldExtendedReactFormApi<
  Values,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  StandardSchemaV1<Values, unknown>,
  undefined,
  undefined,
  unknown,
  typeof fieldComponents,
  typeof formComponents
>;

interface SchemaFormOptions<Values, Fields> {
  /** Turns the values as typed into the fields to save. */
  schema: z.ZodType<Fields, Values>;
  defaultValues: NoInfer<Values>;
  /** When errors first appear. After a submit they follow every change. */
  validationMode?: 'submit' | 'change';
  onChange?: (values: Values) => void;
  /** Returns whether it succeeded. Values that are pending or succeeded are not submitted again. */
  onSubmit?: (fields: Fields) => boolean | Promise<boolean>;
}

export function useSchemaForm<Values, Fields>({
  schema,
  defaultValues,
  validationMode = 'submit',
  onChange,
  onSubmit,
}: SchemaFormOptions<Values, Fields>): SchemaForm<Values> {
  const submittedValuesRef = useRef<Values>(null);
  const validator: StandardSchemaV1<Values, unknown> = schema;

  async function submitOnce(values: Values): Promise<void> {
    if (!onSubmit || submittedValuesRef.current === values) return;
    submittedValuesRef.current = values;
    let hasSucceeded = false;
    try {
      hasSucceeded = await onSubmit(schema.parse(values));
    } finally {
      if (!hasSucceeded) submittedValuesRef.current = null;
    }
  }

  return useAppForm({
    defaultValues,
    validationLogic: revalidateLogic({ mode: validationMode }),
    validators: { onDynamic: validator },
    listeners: { onChange: ({ formApi }) => onChange?.(formApi.state.values) },
    onSubmit: ({ value }) => submitOnce(value),
  });
}
