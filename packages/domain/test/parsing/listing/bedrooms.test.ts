import { describe, expect, test } from 'vitest';

import { parseListingText } from '../../../src/parsing';

describe('bedrooms', () => {
  test.each([
    ['Trois belles chambres', 3],
    ['3 ch.', 3],
    ['Parking possible, parquet d’origine, 2 chambres', 2],
    ['Pièces 4 Chambres 2', 2],
    ['BEDROOMS\n3\nBATHROOMS\n2', 3],
    ['Two double bedrooms', 2],
    ['3 beds2 baths', 3],
    ['Chalet de 180 m² pour 4 chambres. Deux chambres ont un balcon', 4],
    ['3 bd 2 ba', 3],
    ['Séjour, une chambre, cave', 1],
  ])('reads the number of bedrooms: %j', (text, expected) => {
    expect(parseListingText(text).bedrooms).toBe(expected);
  });

  test.each([
    ['Maison 4 chambres. En bas une chambre, à l’étage 3 chambres', 4],
    ['Elle offre 4 chambres dont une suite parentale', 4],
    [
      'Volets dans le salon et la chambre. Séjour, 2 chambres. 1 chambre sur rue. 1 chambre sur cour',
      2,
    ],
    ['Séjour, 3 chambres. Le bureau peut être divisé en deux chambres', 3],
    ['A home offering four bedrooms and a separate one bedroom flat', 4],
    ['2 chambres, possibilité 3 chambres', 2],
    ['Maison 5 pièces. En bas une chambre. À l’étage 3 chambres', 4],
    ['Elle offre 5 chambres. En bas 2 chambres. En haut 3 chambres', 5],
    ['T2 lumineux : séjour, une chambre. Atouts : une chambre sur cour', 1],
  ])('reads the total among partial counts: %j', (text, expected) => {
    expect(parseListingText(text).bedrooms).toBe(expected);
  });

  test.each([
    ['Au rez-de-chaussée une chambre. À l’étage 3 chambres', 4],
    ['Une suite parentale. À l’étage, 2 chambres', 3],
    ['2 chambres en bas. À l’étage 2 chambres', 4],
    ['Séjour, 1 chambre sur rue, 1 chambre sur cour', 2],
    ['Séjour ,cuisine ,chambre', 1],
    ['Lounge and two bedrooms. On the top floor is a lovely master bedroom', 3],
    ['Séjour, cuisine, chambre, salle d’eau', 1],
    ['Salon\n- 3 chambres\n- une suite parentale', 4],
    ['Une chambre donne sur la cour. La seconde chambre a un balcon', 2],
    ['Séjour et une chambre. Un couloir mène à deux autres chambres', 3],
    ['Séjour, deux chambres, un bureau ou une chambre', 2],
    ['Lounge, a master bedroom and two further double bedrooms', 3],
    ['Lounge\nBedroom One\nWindow to front\nBedroom Two\nRadiator', 2],
  ])('adds up the bedrooms listed one by one: %j', (text, expected) => {
    expect(parseListingText(text).bedrooms).toBe(expected);
  });

  test.each([
    'Séjour et 3 chambres. Au fond du jardin, un gîte de 2 chambres',
    'The master bedroom overlooks the garden',
    'Maison 6 pièces. Séjour et deux chambres. L’aile nord a deux chambres',
    'Centre-ville\nChambre/studio en bon état',
    'Séjour, 3 chambres dont une avec douche, une chambre avec balcon',
    'Two and three bedroom houses',
    'T2 : cuisine, chambre, petite chambre',
    'Refait à neuf chambre sur cour',
    '3 ou 4 chambres',
    'Loft, chambre en mezzanine possible',
    'Séjour et 2 chambres dans les combles à aménager',
    '4 chambres possibles',
    'Chambre 2 : 11 m²',
    'Chambre : 12 m²',
  ])('is left out of %j', (text) => {
    expect(parseListingText(text)).not.toHaveProperty('bedrooms');
  });
});
