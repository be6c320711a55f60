import { fireEvent, render, screen } from '@testing-library/react-native';
import { type ReactNode } from 'react';

import { UiProviders } from '../../src/shell/UiProviders';

export function renderControl(control: ReactNode) {
  return render(
    <UiProviders locale="en" appearance="light">
      {control}
    </UiProviders>,
  );
}

export function pressButton(name: string) {
  return fireEvent.press(screen.getByRole('button', { name }));
}
