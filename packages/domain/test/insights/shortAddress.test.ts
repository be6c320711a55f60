import { expect, test } from 'vitest';

import { shortenAddress } from '../../src';

test.each([
  ['Cours Vitton, Brotteaux', 'Cours Vitton'],
  ['12 bis, rue Bonnand, Lyon', '12 bis, rue Bonnand'],
  ['Deux pièces de 48,5 m²', 'Deux pièces de 48,5 m²'],
])('shortens "%s" to "%s"', (addressLabel, expected) => {
  expect(shortenAddress({ addressLabel }, [])).toBe(expected);
});

test('keeps the whole address when another one starts alike', () => {
  const visit = { addressLabel: 'Rue Bonnand, 2nd floor' };

  const address = shortenAddress(visit, [visit, { addressLabel: 'Rue Bonnand, 5th floor' }]);

  expect(address).toBe('Rue Bonnand, 2nd floor');
});
