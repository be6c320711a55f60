import { describe, expect, test } from 'vitest';

import { parseListingText } from '../../../src/parsing';

describe('price', () => {
  test.each([
    ['Prix : 245000', 245000],
    ['Maison 245k€', 245000],
    ['Villa 1,2 M€', 1200000],
    ['Maison € 349.000', 349000],
    ['CHF 1’250’000.–', 1250000],
    ['Flat\nAsking: £210,000', 210000],
    ['Offers over £210,000', 210000],
    ['Prix de vente\n189 900 EUR', 189900],
  ])('reads each notation: %j', (text, expected) => {
    expect(parseListingText(text).price).toBe(expected);
  });

  test.each([
    ['245 000€65 m²', 245000],
    ['T3 245 000 €', 245000],
    ['Paris 75011 450 000 €', 450000],
    ['Paris 15 450 000 €', 450000],
    ['Lyon 3 245\u202f000\u00a0€', 245000],
    ['Étage 2/5 245 000 €', 245000],
    ['61 m² 245 000 €', 245000],
    ['Bedrooms 3 £245,000', 245000],
  ])('separates the price from the previous number: %j', (text, expected) => {
    expect(parseListingText(text).price).toBe(expected);
  });

  test.each([
    ['4 016 €/m² - 245 000 €', 245000],
    ['Prix au m² : 10 500 €\nPrix : 420 000 €', 420000],
    [
      'Prix hors honoraires : 500 000 €. Honoraires : 25 000 €. Prix honoraires inclus : 525 000 €',
      525000,
    ],
    ['200 000 € net vendeur, soit 210 000 € FAI', 210000],
    ['Ancien prix : 260 000 €. Nouveau prix : 245 000 €', 245000],
    ['Possibilité d’un garage au prix de 25 000 €. Prix : 310 000 €', 310000],
    ['Appartement avec parking 245 000 €', 245000],
    ['T2 faibles charges 145 000 €', 145000],
    ['Honoraires inclus\n210 000 €', 210000],
    ['Particulier, 200 000 € net vendeur', 200000],
    ['SAS au capital de 50 000 €. Maison 180 000 €', 180000],
    ['245 000 €\nÀ partir de 1 150 €/mois', 245000],
    ['Simuler mon prêt\n245 000 €', 245000],
    ['Travaux estimés à 40 000 €. Maison 95 000 €', 95000],
    ['1/6 230 000 € Maison et terrain. Maison seule au prix de 140 000 €', 230000],
    ['Prix : 150 000 € + honoraires de négociation : 6 000 €, soit 156 000 €', 156000],
    ['Was £400,000, now £385,000', 385000],
    ['Loyer 560 €/mois. Prix 118 000 €', 118000],
    ['Frais de notaire réduits - 289 000 €', 289000],
    ['Frais de notaire\n24 000 €\nPrix du bien\n300 000 €', 300000],
  ])('ignores the other amounts of a sale: %j', (text, expected) => {
    expect(parseListingText(text).price).toBe(expected);
  });

  test.each([
    ['Dépôt de garantie : 1 400 €. Loyer : 700 €', 700],
    ['Loyer 700 € + 50 € de charges', 700],
    ['Loyer hors charges : 700 €. Loyer charges comprises : 750 €', 750],
    ['Loyer de référence majoré : 810 €. Loyer : 790 €', 790],
    ['Location studio Dijon 450 €', 450],
    ['Loyer hors charges : 700 €\nLoyer charges comprises : 750 €', 750],
    ['T2 à louer\n750 €\nLoyer 700 € + charges 50 €', 750],
    ['£950 p.c.m.', 950],
    ['Property for sale\nProperty to rent\n£950 pcm\nTenants must earn £28,500', 950],
    ['£300 pw (£1,295 pcm)', 1295],
    ['Deposit: £1,500\n£1,300 pcm', 1300],
    ['Loyer et charges : 750 €', 750],
    ['Loyer 700 + 50 € de charges', 700],
    ['Loyer : 700€50', 700.5],
    ['T2, loyer 640 €. Notre agence est couverte pour 110 000 €', 640],
    ['Flat, £1,100 pcm. Guarantors: £39,600', 1100],
    ['Loyer : 820 dont 60 € de charges', 820],
    ['Loyer 600 € + provision sur charges = 650 € CC', 650],
    ['Loyers 750 euros', 750],
    ['Loyer annuel : 14 400 €', 1200],
    ['À louer. Parking en option : 80 €/mois. T2 640 €/mois', 640],
    ['Loue studio meublé 520 € par mois', 520],
  ])('reads the monthly rent: %j', (text, expected) => {
    expect(parseListingText(text).price).toBe(expected);
  });

  test.each([
    'Lyon 3 245 000 €',
    'Taxe foncière : 1 200 €',
    'Vendu loué, loyer : 495 euros',
    'Dépenses d’énergie entre 900 € et 1 300 € par an',
    'Viager, bouquet 60 000 €, rente 700 €/mois',
    'The flat is currently achieving £700 pcm',
    'Potential rental of £700 per month',
    'Possibilité de louer 550 € par mois',
    'We have received an offer of £170,000',
    'T2 actuellement loué. Loyer : 480 €',
    'À louer. Chauffage : 70 € par mois',
    'Flat to rent. Parking for an additional £250 pcm',
    'A tidy end of terrace, close to the school, the station and the high street shops.\nNothing is due up to £125,000, then 2% up to £250,000',
    'House for sale\nStreet average: £210,000',
    'Studio à louer, 300 € offerts',
    'Flat to rent, membership from £220 + VAT',
    'Vente T2. Garantie financière, 3 rue Neuve, Lille. Plafond fixé à 110 000 €',
    'Tu me dois 150 €',
    'À louer. Honoraires : 900 €, dont 200 € pour la visite',
    'À louer dès le 01/04/2026Honoraires : 900 €',
    'Prix hors honoraires : 200 000 €',
    'Prix : 900 000 000 €',
  ])('is left out of %j', (text) => {
    expect(parseListingText(text)).not.toHaveProperty('price');
  });
});

describe('a card that states neither a sale nor a rent', () => {
  test('has a price and no listingType', () => {
    expect(parseListingText('Studio 20 m²\n520 €')).toStrictEqual({
      price: 520,
      currency: 'EUR',
      areaM2: 20,
      rooms: 1,
    });
  });

  test('has no price when it shows two amounts', () => {
    expect(parseListingText('Studio\n520 €\n1 040 €')).not.toHaveProperty('price');
  });
});

describe('listingType', () => {
  test.each([
    ['Vente maison 5 pièces', 'sale'],
    ['Achat appartement 2 pièces', 'sale'],
    ['Location meublée 2 pièces', 'rent'],
    ['Beau T2 en location', 'rent'],
    ['Location d un studio', 'rent'],
    ['Disponible à la location en mai', 'rent'],
    ['Location Rennes, près de la gare', 'rent'],
    ['Au calme. Location vide.', 'rent'],
    ['Vente de prestige à Nice', 'sale'],
    ['Flat to let', 'rent'],
    ['Ouest Investissement. Loyer 600 €, dépôt de garantie 550 €', 'rent'],
    ['T2 650 € CC', 'rent'],
    ['Studio facile à louer, 85 000 €', 'sale'],
    ['For sale\nTo rent\n2 bed flat\n£950 pcm', 'rent'],
  ])('reads the type: %j', (text, expected) => {
    expect(parseListingText(text).listingType).toBe(expected);
  });

  test.each([
    'Great location close to the park',
    'Idéal pour location meublée',
    'A good buy to let',
    'Location is key for this flat',
    'Tall windows to let in the light',
  ])('is left out of %j', (text) => {
    expect(parseListingText(text)).not.toHaveProperty('listingType');
  });
});

describe('currency', () => {
  test.each([
    ['245 000 euros', 'EUR'],
    ["Loyer CHF 1'850.-", 'CHF'],
    ['$450,000 Austin, TX', 'USD'],
    ['Loyer : 820 dont 60 € de charges', 'EUR'],
    ['449 000 $', 'CAD'],
    ['$749,000 Toronto', 'CAD'],
    ['$900,000 Newtown NSW 2042', 'AUD'],
  ])('reads the currency: %j', (text, expected) => {
    expect(parseListingText(text).currency).toBe(expected);
  });

  test.each(['Prix : 245000'])('is left out of %j', (text) => {
    expect(parseListingText(text)).not.toHaveProperty('currency');
  });
});

describe('monthlyCharges', () => {
  test.each([
    ['Charges annuelles : 1800.00 euros', 150],
    ['Charges : 450 € par trimestre', 150],
    ['Charges de copropriété\n1 800 €/an', 150],
    ['Quote-part du budget prévisionnel : 1 800 €', 150],
    ['Service charge £1,800 pa. Ground rent £250 pa', 150],
    ['Monthly service charge: £150', 150],
    ['Charges : 900 € par semestre', 150],
    ['Service charge £900 every six months', 150],
    ['Maintenance: £1,800 per annum', 150],
    ['150 € de charges de copropriété mensuelles', 150],
    ['Charges mensuelles (eau, assurance) : 150 €', 150],
    ['HOA fees: $150/mo', 150],
    ['$150/mo HOA', 150],
    ['Faibles charges 150 €/mois', 150],
  ])('converts the charges to a month: %j', (text, expected) => {
    expect(parseListingText(text).monthlyCharges).toBe(expected);
  });

  test.each([
    ['Vendu loué 400 € + 20 € de charges par mois. Charges de copropriété : 600 €/an', 50],
    ['Loyer 600 € + 50 de charges (eau, ménage) = 650 € CC', 50],
    ['Loyer 700€ + 50€ charges', 50],
    ['Loyer 700 € + 50 € de charges soit 750 € par mois', 50],
    ['Loyer 700€ + 50€ charges (eau)', 50],
    ['Loyer 700 €. Provision TEOM : 12 €/mois. Charges : 50 €/mois', 50],
    ['Loyer 750 € CC dont 50 € de charges', 50],
    ['Loyer 750 € dont 50 € par mois de provision', 50],
    ['Loyer : 750 €Charges : 50 € / moisHonoraires : 400 €', 50],
    ['Loyer 700 €/mois, provision sur charges 50 €', 50],
    ['Loyer 700 €. Honoraires charge locataire : 400 €. Charges : 50 €', 50],
    ['Loyer 700 €. Provision sur charges avec régularisation annuelle : 50 €', 50],
  ])('separates the charges from the rent: %j', (text, expected) => {
    expect(parseListingText(text).monthlyCharges).toBe(expected);
  });

  test.each([
    'Loyer charges comprises : 750 €',
    'Honoraires à la charge de l’acquéreur : 9 000 €',
    'À vendre, charges 200 €',
    'T2 faibles charges 145 000 €',
  ])('is left out of %j', (text) => {
    expect(parseListingText(text)).not.toHaveProperty('monthlyCharges');
  });
});
