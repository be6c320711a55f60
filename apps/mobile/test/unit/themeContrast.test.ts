import { MAX_MEMBERS_PER_SEARCH } from '@property-visit-notes/domain';
import { describe, expect, test } from 'vitest';

import { TONE_COLORS } from '../../src/components/tones';
import { COLORS_BY_SCHEME } from '../../src/theme/colors';
import { AVATAR_COLORS, ENERGY_CLASS_COLORS, NEUTRAL_AVATAR_COLOR } from '../../src/theme/palettes';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2's relative luminance of a `#RRGGBB` colour. */
function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS_BY_SCHEME))('%s theme', (_scheme, colors) => {
  test.each([
    'text',
    'textSecondary',
    'primary',
    'error',
    'warning',
    'scoreHigh',
    'scoreMedium',
    'scoreLow',
  ] as const)('%s is legible on screens and cards', (name) => {
    expect(computeContrast(colors[name], colors.background)).toBeGreaterThan(MIN_TEXT_CONTRAST);
    expect(computeContrast(colors[name], colors.surface)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  test.each(['neutral', 'success', 'warning', 'error'] as const)(
    'the %s tone is legible',
    (tone) => {
      const { foreground, background } = TONE_COLORS[tone];
      expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThan(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});

test.each([...AVATAR_COLORS, NEUTRAL_AVATAR_COLOR])('a white initial is legible on %s', (color) => {
  expect(computeContrast('#FFFFFF', color)).toBeGreaterThan(MIN_TEXT_CONTRAST);
});

test.each(Object.entries(ENERGY_CLASS_COLORS))(
  'energy class %s is legible',
  (_letter, { foreground, background }) => {
    expect(computeContrast(foreground, background)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  },
);

test('a full search has a distinct avatar colour for each member', () => {
  expect(new Set(AVATAR_COLORS).size).toBe(MAX_MEMBERS_PER_SEARCH);
});
