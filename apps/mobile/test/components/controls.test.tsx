import { searchFormSchema } from '@property-visit-notes/domain';
import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';

import {
  ConfirmSheet,
  ScoreRing,
  Screen,
  StarRating,
  useAnnouncement,
  useSchemaForm,
  WeightSlider,
} from '../../src/components';
import { Stepper } from '../../src/components/Stepper';
import { UiProviders } from '../../src/shell/UiProviders';
import { advanceTimers } from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());

function renderControl(control: ReactNode) {
  return render(
    <UiProviders locale="en" appearance="light">
      {control}
    </UiProviders>,
  );
}

function pressButton(name: string) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

function adjustWithScreenReader(actionName: string) {
  return fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('StarRating', () => {
  test.each([
    [null, '4 stars', 4],
    [null, '0 stars', 0],
    [4, '4 stars', null],
    [0, '0 stars', null],
  ])('at %s, a tap on "%s" gives %s', async (value, label, expected) => {
    const onChange = jest.fn();
    await renderControl(<StarRating label="Quiet" value={value} onChange={onChange} />);

    await fireEvent.press(screen.getByLabelText(label));

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  test.each([
    [null, 'increment', 0],
    [0, 'decrement', null],
  ])('at %s, a screen reader’s %s gives %s', async (value, actionName, expected) => {
    const onChange = jest.fn();
    await renderControl(<StarRating label="Quiet" value={value} onChange={onChange} />);

    await adjustWithScreenReader(actionName);

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

test('a screen reader moves WeightSlider within 0 to 5', async () => {
  const onChange = jest.fn();
  await renderControl(<WeightSlider label="Quiet" value={5} onChange={onChange} />);

  await adjustWithScreenReader('increment');
  await adjustWithScreenReader('decrement');

  expect(onChange.mock.calls).toEqual([[4]]);
});

test.each([
  ['', 'Increase Floor', '1'],
  ['', 'Decrease Floor', '0'],
  ['0', 'Decrease Floor', '-1'],
  ['999', 'Decrease Floor', '200'],
])('in a Stepper at %j, "%s" gives %j', async (value, buttonName, expected) => {
  const onChangeText = jest.fn();
  await renderControl(
    <Stepper label="Floor" min={-5} max={200} value={value} onChangeText={onChangeText} />,
  );

  await pressButton(buttonName);

  expect(onChangeText).toHaveBeenCalledWith(expected);
});

test.each([
  [73, false, 'Score 73 out of 100', '73'],
  [0, true, 'Provisional score 0 out of 100', '0'],
  [null, false, 'No score', '–'],
])(
  'ScoreRing at %s (provisional: %s) is read as "%s"',
  async (score, isProvisional, name, text) => {
    await renderControl(<ScoreRing score={score} isProvisional={isProvisional} />);

    expect(screen.getByRole('img', { name })).toHaveTextContent(text);
  },
);

describe('useAnnouncement', () => {
  const announce = jest.mocked(
    Platform.OS === 'ios'
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility,
  );

  test.each([
    ['only the last of two quick messages', '2 of 25 visits', ['2 of 25 visits']],
    ['nothing when the message is withdrawn', null, []],
  ])('speaks %s', async (_behaviour, secondMessage, expectedMessages) => {
    announce.mockClear();
    const { rerender } = await renderHook<void, string | null>(useAnnouncement, {
      initialProps: '9 of 25 visits',
    });

    await rerender(secondMessage);
    await advanceTimers(1000);

    expect(announce.mock.calls.map(([message]) => message)).toEqual(expectedMessages);
  });
});

describe('a sheet', () => {
  function DeletionSheet({ onConfirm }: { onConfirm: () => void }) {
    const [name, setName] = useState<string | null>('Quiet');
    return (
      <ConfirmSheet
        isOpen={name !== null}
        onClose={() => setName(null)}
        title={`Delete ${name}?`}
        confirmLabel="Delete"
        onConfirm={onConfirm}
      />
    );
  }

  async function openSheet() {
    const onConfirm = jest.fn();
    await renderControl(<DeletionSheet onConfirm={onConfirm} />);
    return onConfirm;
  }

  test('runs the chosen action only after it has closed', async () => {
    const onConfirm = await openSheet();

    await pressButton('Delete');
    expect(onConfirm).not.toHaveBeenCalled();
    await advanceTimers(500);

    expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  test('keeps its content while it closes', async () => {
    await openSheet();

    await pressButton('Cancel');

    expect(screen.getByRole('heading')).toHaveTextContent('Delete Quiet?');
  });

  test('ignores a tap while it closes', async () => {
    const onConfirm = await openSheet();

    await pressButton('Cancel');
    await pressButton('Delete');
    await advanceTimers(500);

    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('closes on Android’s back button', async () => {
    await openSheet();

    await fireEvent(screen.getByLabelText('Delete Quiet?'), 'requestClose');
    await advanceTimers(500);

    expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
  });
});

describe('a form', () => {
  function SearchForm({ onSubmit }: { onSubmit: () => boolean }) {
    const form = useSchemaForm({
      schema: searchFormSchema.pick({ budget: true, targetArea: true }),
      defaultValues: { budget: '', targetArea: '' },
      onSubmit,
    });
    return (
      <Screen
        bottomBar={
          <form.AppForm>
            <form.SubmitButton label="Save" />
          </form.AppForm>
        }
      >
        <form.AppField name="targetArea">
          {(field) => <field.NumberField label="Area" quantityType="area" />}
        </form.AppField>
        <form.AppField name="budget">
          {(field) => <field.NumberField label="Budget" quantityType="amount" />}
        </form.AppField>
      </Screen>
    );
  }

  async function submitForm({ area = '48,5', budget = '245 000', isSaved = true } = {}) {
    const onSubmit = jest.fn(() => isSaved);
    await renderControl(<SearchForm onSubmit={onSubmit} />);
    await fireEvent.changeText(screen.getByLabelText('Budget'), budget);
    await fireEvent.changeText(screen.getByLabelText('Area'), area);
    await pressSave();
    return onSubmit;
  }

  async function pressSave() {
    await pressButton('Save');
    await advanceTimers(50);
  }

  test('submits the parsed values', async () => {
    const onSubmit = await submitForm();

    expect(onSubmit).toHaveBeenCalledWith({ budget: 245_000, targetArea: 48.5 });
  });

  test('shows an error and submits nothing when a value is invalid', async () => {
    const onSubmit = await submitForm({ area: '0' });

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an area above 0');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('focuses the topmost invalid field at each failed submit', async () => {
    const focus = jest.mocked(TextInput.prototype.focus).mockClear();

    await submitForm({ area: '0', budget: '0' });
    await pressSave();

    expect(focus.mock.contexts.map((input) => input.props['aria-label'])).toEqual(['Area', 'Area']);
  });

  test('removes an error as soon as the value is corrected', async () => {
    await submitForm({ area: '0' });

    await fireEvent.changeText(screen.getByLabelText('Area'), '60');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('saves once on a double tap', async () => {
    const onSubmit = await submitForm();

    await pressSave();

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test('submits the same values again after a failed save', async () => {
    const onSubmit = await submitForm({ isSaved: false });

    await pressSave();

    expect(onSubmit).toHaveBeenCalledTimes(2);
  });
});
