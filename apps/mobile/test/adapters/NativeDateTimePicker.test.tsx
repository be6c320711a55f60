import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '../../src/adapters/NativeDateTimePicker';
import { UiProviders } from '../../src/shell/UiProviders';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'RNDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date('2027-01-08T10:00:00Z');
const CHOSEN_DATE = new Date('2027-01-15T10:00:00Z');

function DateField({ onChange }: { onChange: (value: Date) => void }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <UiProviders locale="en" appearance="light">
      <NativeDateTimePicker
        isOpen={isOpen}
        mode="date"
        title="Date"
        value={INITIAL_DATE}
        onChange={(value) => onChange(value)}
        onClose={() => setIsOpen(false)}
      />
    </UiProviders>
  );
}

function getAndroidDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

function buildChangeEvent(date: Date) {
  return { nativeEvent: { timestamp: date.getTime(), utcOffset: 60 } };
}

async function selectIosDate(date: Date) {
  const [input] = screen.container.queryAll(({ type }) => type === 'RNDateTimePicker');
  await fireEvent(input!, 'valueChange', buildChangeEvent(date), date);
}

async function confirmDate(date: Date) {
  if (Platform.OS === 'android') {
    await act(() => getAndroidDialog().onValueChange?.(buildChangeEvent(date), date));
  } else {
    await selectIosDate(date);
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
  await act(() => jest.runOnlyPendingTimersAsync());
}

async function cancelAfterSelecting(date: Date) {
  if (Platform.OS === 'android') {
    await act(() => getAndroidDialog().onDismiss?.());
  } else {
    await selectIosDate(date);
    await fireEvent(screen.getByRole('button', { name: 'Done' }), 'requestClose');
  }
  await act(() => jest.runOnlyPendingTimersAsync());
}

beforeEach(() => jest.useFakeTimers());

test('reports the confirmed date once', async () => {
  const onChange = jest.fn();
  await render(<DateField onChange={onChange} />);

  await confirmDate(CHOSEN_DATE);

  expect(onChange.mock.calls).toEqual([[CHOSEN_DATE]]);
});

test('reports no date when the user cancels', async () => {
  const onChange = jest.fn();
  await render(<DateField onChange={onChange} />);

  await cancelAfterSelecting(CHOSEN_DATE);

  expect(onChange).not.toHaveBeenCalled();
});

test('reports the date to the onChange of the latest render', async () => {
  const latestOnChange = jest.fn();
  await render(<DateField onChange={jest.fn()} />);
  await screen.rerender(<DateField onChange={latestOnChange} />);

  await confirmDate(CHOSEN_DATE);

  expect(latestOnChange).toHaveBeenCalledWith(CHOSEN_DATE);
});

test('opens no second dialog when it renders again', async () => {
  await render(<DateField onChange={jest.fn()} />);
  jest.mocked(DateTimePickerAndroid.open).mockClear();

  await screen.rerender(<DateField onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});
