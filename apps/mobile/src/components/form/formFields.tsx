import type { QuantityType } from '@property-visit-notes/domain';
import { memo, type ReactNode } from 'react';

import type { InputFormat, TextFormat } from '../../i18n/describeIssue';
import { SegmentedControl, type SegmentedControlProps } from '../SegmentedControl';
import { SelectField, type SelectFieldProps } from '../SelectField';
import { Stepper, type StepperProps } from '../Stepper';
import { TextField, type TextFieldProps } from '../TextField';
import { useFieldContext } from './formContexts';
import { useFieldError } from './useFieldError';

type TextBinding = Pick<
  StepperProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'containerRef' | 'ref'
>;
type UnboundProps<Props> = Omit<Props, keyof TextBinding>;

// After a failed submit, each keystroke gives every invalid field a new but equal error.
const MemoizedTextField = memo(TextField);
const MemoizedStepper = memo(Stepper);

function useTextBinding(format?: InputFormat): TextBinding {
  const field = useFieldContext<string>();
  const { error, containerRef, inputRef } = useFieldError(format);
  return {
    value: field.state.value,
    onChangeText: field.handleChange,
    onBlur: field.handleBlur,
    error,
    containerRef,
    ref: inputRef,
  };
}

const TEXT_FORMAT_PROPS = {
  email: {
    keyboardType: 'email-address',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  phone: { keyboardType: 'phone-pad', autoComplete: 'tel' },
  url: { keyboardType: 'url', autoCapitalize: 'none', autoCorrect: false },
  signInCode: { keyboardType: 'number-pad', autoComplete: 'one-time-code' },
  invitationCode: { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false },
} as const satisfies Record<TextFormat, Partial<TextFieldProps>>;

export function FormTextField({
  format,
  ...props
}: UnboundProps<TextFieldProps> & { format?: TextFormat }): ReactNode {
  const binding = useTextBinding(format);
  return <MemoizedTextField {...(format && TEXT_FORMAT_PROPS[format])} {...props} {...binding} />;
}

export function FormNumberField({
  quantityType,
  ...props
}: UnboundProps<TextFieldProps> & { quantityType: QuantityType }): ReactNode {
  const binding = useTextBinding(quantityType);
  const keyboardType = quantityType === 'integer' ? 'number-pad' : 'decimal-pad';
  return (
    <MemoizedTextField keyboardType={keyboardType} autoCorrect={false} {...props} {...binding} />
  );
}

export function FormStepperField(props: UnboundProps<StepperProps>): ReactNode {
  const binding = useTextBinding('integer');
  return <MemoizedStepper {...props} {...binding} />;
}

export function FormSegmentedField<Value>(
  props: Pick<SegmentedControlProps<Value>, 'label' | 'options'>,
): ReactNode {
  const field = useFieldContext<Value>();
  return <SegmentedControl {...props} value={field.state.value} onChange={field.handleChange} />;
}

export function FormSelectField(props: UnboundProps<SelectFieldProps>): ReactNode {
  const { error, containerRef } = useFieldError();
  return <SelectField {...props} error={error} containerRef={containerRef} />;
}
