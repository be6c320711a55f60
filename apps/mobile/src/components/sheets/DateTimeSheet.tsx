import { useLingui } from '@lingui/react/macro';
import { type ComponentType, type ReactNode, useState } from 'react';

import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { Sheet } from './Sheet';
import { SheetButton } from './SheetButton';

export type DateTimeInputProps = Pick<DateTimePickerProps, 'mode' | 'title' | 'value' | 'onChange'>;

interface DateTimeSheetProps extends DateTimePickerProps {
  Input: ComponentType<DateTimeInputProps>;
}

/** Shows the platform's `Input` in a sheet, and reports its value when the user presses Done. */
export function DateTimeSheet(props: DateTimeSheetProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <SheetContent {...props} />
    </Sheet>
  );
}

function SheetContent({ Input, mode, title, value, onChange }: DateTimeSheetProps): ReactNode {
  const { t } = useLingui();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <>
      <Input mode={mode} title={title} value={selectedValue} onChange={setSelectedValue} />
      <SheetButton label={t`Done`} onPress={() => onChange(selectedValue)} />
    </>
  );
}
