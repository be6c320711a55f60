import { screen } from '@testing-library/react-native';

/** Returns the labels of the sliders or star rows on the screen, in order. */
export function listCriterionNames() {
  return screen.getAllByRole('adjustable').map(({ props }) => props['aria-label']);
}
