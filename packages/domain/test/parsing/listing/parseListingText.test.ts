import { omit } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { searchFieldsSchema } from '../../../src/entities/search';
import { visitFieldsSchema } from '../../../src/entities/visit';
import { MAX_LISTING_TEXT_LENGTH, parseListingText } from '../../../src/parsing';
import modelLabelledCases from '../cases/listings.json';

test.each(modelLabelledCases)('returns only the stated fields of $text', ({ text, expected }) => {
  expect(omit(parseListingText(text), ['addressLabel'])).toStrictEqual(expected);
});

test('reads a copied page whose labels and values are on separate lines', () => {
  const text = `Acheter\nLouer\nEstimer
    Appartement 3 pièces\nRennes (35000)\n262 500 €\n4 102 €/m²\nDès 1 240 €/mois
    Balcon\n8 m²\nSurface\n64 m²\nChambres\n2\nÉtage\n3\nNombre d’étages\n6
    Prix hors honoraires\n250 000 €\nCharges de copropriété\n1 320 €/an\nTaxe foncière\n980 €
    GES\nB\nClasse énergie\nD
    Agence du Mail, SARL au capital de 30 000 €\n02 61 91 12 34`;

  expect(parseListingText(text)).toStrictEqual({
    addressLabel: 'Rennes (35000)',
    listingType: 'sale',
    price: 262_500,
    currency: 'EUR',
    monthlyCharges: 110,
    areaM2: 64,
    rooms: 3,
    bedrooms: 2,
    floor: 3,
    energyClass: 'D',
    contactPhone: '02 61 91 12 34',
  });
});

test.each(['Annonces similaires', 'Ces biens pourraient vous intéresser', 'Similar properties'])(
  'ignores the listings below %j',
  (heading) => {
    const text = `Appartement 190 000 €\n${heading}\nT4 88 m², 2e étage, DPE C, 310 000 €`;

    expect(parseListingText(text)).toStrictEqual({
      listingType: 'sale',
      price: 190_000,
      currency: 'EUR',
    });
  },
);

test('reads no fact from the words of a link', () => {
  const listingUrl = 'https://example.com/vente/appartement-t3-65m2/0639981234';

  expect(parseListingText(listingUrl)).toStrictEqual({ listingUrl });
});

test('reads a text of the maximum length', () => {
  expect(parseListingText('T3'.padStart(MAX_LISTING_TEXT_LENGTH))).toStrictEqual({ rooms: 3 });
});

test('returns no field above the maximum length', () => {
  expect(parseListingText('T3'.padStart(MAX_LISTING_TEXT_LENGTH + 1))).toStrictEqual({});
});

test('never throws and never returns a value outside the limits of a visit', async () => {
  const listingSchema = visitFieldsSchema
    .extend({ currency: searchFieldsSchema.shape.currency })
    .partial()
    .strict();
  const keywords =
    '€|£|M€|m²|sq ft|pièces|chambres|Étage|e étage|T|DPE|D|prix|loyer|charges|/an|pw|à louer|rue A|https://';
  const token = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...keywords.split('|')) },
    { weight: 2, arbitrary: fc.integer({ min: -10, max: 300 }).map(String) },
    { weight: 1, arbitrary: fc.nat().map(String) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
  );
  const separator = fc.constantFrom(' ', '', '\n', ' : ', ',', '.');
  const listingText = fc
    .array(fc.tuple(token, separator), { maxLength: 30, size: 'max' })
    .map((pairs) => pairs.flat().join(''));

  await fc.assert(
    fc.property(listingText, (text) => {
      const listing = parseListingText(text);

      expect(listingSchema.parse(listing)).toStrictEqual(listing);
    }),
    { seed: 6, numRuns: 2_000 },
  );
});
