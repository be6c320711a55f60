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
