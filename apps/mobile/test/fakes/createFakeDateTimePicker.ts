import { act } from '@testing-library/react-native';
import { invariant } from 'es-toolkit';
import { useEffect } from 'react';

import type { DateTimePickerProps } from '../../src/services/DateTimePicker';

/** Returns a picker that draws nothing, and the functions with which a test answers it. */
export function createFakeDateTimePicker() {
  const openPickers = new Set<DateTimePickerProps>();

  function DateTimePicker(props: DateTimePickerProps) {
    useEffect(() => {
      if (props.isOpen) openPickers.add(props);
      return () => void openPickers.delete(props);
    }, [props]);
    return null;
  }

  function getOpenPicker() {
    const [picker] = openPickers;
    invariant(picker, 'no DateTimePicker is open');
    return picker;
  }

  async function chooseValue(value: Date) {
    const picker = getOpenPicker();
    await act(() => {
      picker.onChange(value);
      picker.onClose();
    });
  }

  const cancelPicker = () => act(() => getOpenPicker().onClose());

  return { DateTimePicker, getOpenPicker, chooseValue, cancelPicker };
}
