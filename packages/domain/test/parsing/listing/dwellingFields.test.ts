import { describe, expect, test } from 'vitest';

import { parseListingText } from '../../../src/parsing';

describe('areaM2', () => {
  test.each([
    ['65M2', 65],
    ['45m²50', 45.5],
    ['65 mètres carrés', 65],
    ['Surface\n65 m²', 65],
    ['65 sq/m', 65],
    ['Surface (m²) : 65', 65],
    ['Surface : 65, 4 m²', 65.4],
    ['2 beds1 bath1 reception700 sq. ft', 65],
    ['Studio de 18.5 loi Carrez', 18.5],
    ['D’une superficie de 65 m, au calme', 65],
    ['65 sqm', 65],
    ['1,500 sqft', 139.4],
    ['SIZE\n705 sq ft\n65 sq m', 65],
  ])('reads each notation: %j', (text, expected) => {
    expect(parseListingText(text).areaM2).toBe(expected);
  });

  test.each([
    ['Terrain 800 m² surface habitable 120 m²', 120],
    ['Surface du terrain\n800 m²\nSurface habitable\n120 m²', 120],
    ['Séjour de 32 m² dans cette maison de 110 m²', 110],
    ['T3 avec terrasse - 65 m²', 65],
    ['Appartement avec balcon\n70 m²', 70],
    ['Maison 3 chambres de 90 m²', 90],
    ['A house with two reception rooms, extending to 150 sq m', 150],
    ['Surface 90 m² Terrain\n700 m²', 90],
    ['4 pièces 3 chambres 81 m²', 81],
    ['Set in a 900 m2 plot, a house of 140 m2', 140],
    ['180 m²\nAvec un studio de 25 m²', 180],
    ['Appartement en rez-de-jardin de 45 m²', 45],
  ])('ignores the other areas: %j', (text, expected) => {
    expect(parseListingText(text).areaM2).toBe(expected);
  });

  test.each([
    ['Studio de 34 m² au sol, 27 m² loi Carrez', 27],
    ['Maison de 200 m² dont 150 m² habitables', 150],
  ])('prefers the legal area to the floor area: %j', (text, expected) => {
    expect(parseListingText(text).areaM2).toBe(expected);
  });

  test.each([
    'Terrain d’une surface de 500 m²',
    'Maison avec jardin de 300 m²',
    'Deux chambres de 11 m² et 12 m²',
    'Chambres de 10 m², 11 m², 12 m²',
    'Une pièce de vie de 40 m²',
    'Maison avec 45 m² en sous-sol',
    'Maison sur 600 m²',
    'Maison avec un pigeonnier de 20 m²',
    'Terrain clos et arboré, 800 m²',
    'Entrée, salon traversant, 28 m², cellier',
    'Maison sur 3 niveaux de 40 m²',
    'Flat with a 250 sq ft sunny garden',
    'House with a detached 400 sq ft garage',
    'Maison 4 pièces\n700 m² terrain',
    'T2 avec 14 m² de belle terrasse',
    'Le jardin de la maison couvre 600 m²',
    'Séjour - 30 m²',
    'Maison de ville. Sur cour, un studio de 25 m²',
    'Un pigeonnier de 15 m²',
    'Possibilité de créer 40 m² habitables',
    'Appartements de 30 à 90 m²',
    '3 754 €/m²',
  ])('is left out of %j', (text) => {
    expect(parseListingText(text)).not.toHaveProperty('areaM2');
  });
});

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

describe('energyClass', () => {
  test.each([
    ['GES : B, DPE : E', 'E'],
    ['Classe énergie\nC\nGES\nA', 'C'],
    ['DPE classé en D', 'D'],
    ['DPE A GES A', 'A'],
    ['DPE : 185 kWh/m²/an (D)', 'D'],
    ['DPE/GES : D/B', 'D'],
    ['Council tax band E. EPC rating C', 'C'],
    ['EPC rating ‘C’', 'C'],
    ['Current rating: D\nPotential rating: B', 'D'],
    ['1 / 9\nNouveau\nE\n198 000 €', 'E'],
    ['DPE 140 kWhEP/m².an indice C', 'C'],
    ['DPE : énergie E, climat B', 'E'],
    ['BER C2', 'C'],
    ['Maison classée E au DPE', 'E'],
    ['Logement à consommation énergétique excessive : classe G', 'G'],
    ['DPE réalisé le 12/03/2025 : C', 'C'],
    ['Valeur énergétique E', 'E'],
    ['PEB : B', 'B'],
    ['DPE\nA\nB\nC\nD\nE\nF\nG\nClasse énergie : F', 'F'],
  ])('reads the class: %j', (text, expected) => {
    expect(parseListingText(text).energyClass).toBe(expected);
  });

  test.each([
    'DPE à venir',
    'Le DPE a été réalisé',
    'DPE d’avril',
    'DPE en cours, GES B',
    'Classe énergie A B C D E F G',
    'Council tax band D',
  ])('is left out of %j', (text) => {
    expect(parseListingText(text)).not.toHaveProperty('energyClass');
  });
});
