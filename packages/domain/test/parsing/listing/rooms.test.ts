import { describe, expect, test } from 'vitest';

import { parseListingText } from '../../../src/parsing';

describe('rooms', () => {
  test.each([
    ['3 pièce(s)', 3],
    ['Beau trois-pièces', 3],
    ['Appartement 3P', 3],
    ['F1bis', 1],
    ['Appartement T 3', 3],
    ['Logement de type deux', 2],
    ['Beau F4 dont 2 pièces sur rue', 4],
    ['Logement de type III', 3],
    ['Appartement Dijon Gare2 pièces', 2],
    ['Appartement P3', 3],
    ['Appartement - Studio - 24 m²', 1],
    ['Appartement à Nice. Ce joli studio est libre', 1],
    ['Albion House, 12 Mill Road\nBright studio', 1],
    ['Appartement à louer. Nous vous proposons un studio', 1],
    ['Maison T10', 10],
    ['Appartement de type 4', 4],
    ['Pièces\n4\nChambres\n2', 4],
    ['4\npièces\n2\nchambres', 4],
    ['Nombre de pièces : 5', 5],
    ['Proche tram T2, joli F3', 3],
    ['Studio flat', 1],
  ])('reads the number of rooms: %j', (text, expected) => {
    expect(parseListingText(text).rooms).toBe(expected);
  });

  test.each([
    'Une pièce de vie et 2 pièces d’eau',
    'Grand appartement avec un studio attenant',
    'Maison avec studio',
    'Maison avec un appartement T2',
    'Bathroom with a three piece suite',
    'Au grenier, deux autres pièces',
    'Maison en pierre. Dans le jardin, un T2',
    'T2/T3',
    'Du studio au 5 pièces',
    'Appartement 3.5 pièces',
  ])('is left out of %j', (text) => {
    expect(parseListingText(text)).not.toHaveProperty('rooms');
  });
});
