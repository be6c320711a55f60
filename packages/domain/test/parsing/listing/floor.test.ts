import { describe, expect, test } from 'vitest';

import { parseListingText } from '../../../src/parsing';

describe('floor', () => {
  test.each([
    ['Au 6e et dernier étage', 6],
    ['Au troisième étage', 3],
    ['3ᵉ étage', 3],
    ['44 m² Étage 2/–', 2],
    ['Au 4ème sans ascenseur', 4],
    ['Studio en rez-de-chaussée', 0],
    ['Nombre d’étages\n5\nÉtage\n2', 2],
    ['Local vélos au rez-de-chaussée, appartement au 2e étage', 2],
    ['Appartement 4ème/6 étages', 4],
    ['T2 au 3ème d’un immeuble récent', 3],
    ['Dans une maison bourgeoise, appartement au 2e étage', 2],
    ['Albion House, York\nThird floor apartment', 3],
    ['T2 en RDC de maison', 0],
    ['Gym on the ground floor. The flat is on the fourth floor', 4],
    ['T2 proche commerces situé au 2e étage', 2],
    ['Au 4 -ème étage', 4],
    ['Au 1? étage', 1],
    ['Au 2e et dernière étage', 2],
    ['T3 situé en R+2', 2],
    ['Studio au R+4', 4],
    ['T2 rénové 3° sans ascenseur', 3],
    ['Floor: 2nd', 2],
    ['Floor: Ground', 0],
    ['Résidence Villa Rosa, T2 au 3e étage', 3],
    ['Second floor flat', 2],
    ['Ground-floor apartment', 0],
    ['Appartement au 1er étage d’une maison', 1],
    ['Au 1er étage d’une maison, appartement lumineux', 1],
    ['Albion House, York\n2 bed flat on the third floor', 3],
  ])('reads the floor: %j', (text, expected) => {
    expect(parseListingText(text).floor).toBe(expected);
  });

  test.each([
    'Immeuble de 5 étages',
    'T2 dans une résidence en R+3',
    'Studio Paris 11° avec ascenseur',
    'T2, ascenseur jusqu’au 4e étage',
    'A flat above the 15th floor',
    'Flat with a shared roof garden on the 9th floor',
    'Paris 11ème',
    'Dernier étage',
    'À l’étage 3 chambres',
    'Maison avec au 1er étage deux chambres',
    'Au rez-de-chaussée : séjour. Au 1er étage : bureau',
    'Two bedroom semi with a ground floor study',
    'Driveway and ground floor cloakroom',
    'Duplex. Au RDC : séjour. À l’étage : chambre',
    'Studio dans une résidence avec laverie au rez-de-chaussée',
    'Lower ground floor flat',
    'On the first floor are three bedrooms',
    'End of terrace with a first floor bathroom',
  ])('is left out of %j', (text) => {
    expect(parseListingText(text)).not.toHaveProperty('floor');
  });
});
