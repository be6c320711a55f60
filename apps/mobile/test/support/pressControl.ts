import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers } from './renderApp';

/** Longer than a sheet's closing animation, after which its action runs. */
const SHEET_ACTION_DELAY_MS = 200;

export async function pressControl(
  role: 'button' | 'radio' | 'tab' | 'checkbox',
  name: string | RegExp,
) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(SHEET_ACTION_DELAY_MS);
}

/** Presses the buttons named `names`, in order. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl('button', name);
}
