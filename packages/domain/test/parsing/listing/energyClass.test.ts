import { describe, expect, test } from 'vitest';

import { parseListingText } from '../../../src/parsing';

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
