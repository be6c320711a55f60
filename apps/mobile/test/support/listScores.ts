import { screen } from '@testing-library/react-native';

/** Returns the number in each score ring, from the top of the screen; null for "–". */
export function listScores(): (number | null)[] {
  return screen.queryAllByRole('img', { name: /score/i }).map(({ props }) => {
    const [digits] = /\d+/.exec(props['aria-label']) ?? [];
    return digits ? Number(digits) : null;
  });
}
