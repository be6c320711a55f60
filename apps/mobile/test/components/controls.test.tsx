import { fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { ScoreRing, StarRating, useAnnouncement, WeightSlider } from '../../src/components';
import { Stepper } from '../../src/components/Stepper';
import { advanceTimers } from '../support/renderApp';
import { pressButton, renderControl } from '../support/renderControl';

beforeEach(() => jest.useFakeTimers());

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
