import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ConfirmSheet } from '../../src/components';
import { advanceTimers } from '../support/renderApp';
import { pressButton, renderControl } from '../support/renderControl';

beforeEach(() => jest.useFakeTimers());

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
