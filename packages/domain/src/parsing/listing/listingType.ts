import type { ListingType } from '../../entities/visit';
import type { Amount } from './amounts';
import { excludePrefixes, excludeSuffixes, joinPatterns, matchAny, matchWords } from './patterns';
import { findSalePrice, MAX_MONTHLY_RENT } from './price';
import { findRent, isExplicitRent } from './rent';
import { DWELLING } from './vocabulary';

/** What follows "vente" or "location" in a title: "location appartement", "vente t3". */
const TITLE_SUBJECT = joinPatterns(
  /(?: -| :| d[' ]une?)? /,
  matchAny(DWELLING, /[tf]\d|\d pieces?|meublee?|vide|nue\b|a l'annee|chambre/),
);
/** Follows the first word of a French title, unlike the English heading "location". */
const FRENCH_TITLE_REST = / (?=[^\n]{0,120}\b(?:de|du|une?|pieces?)\b)/;
const SALE_WORDS = matchAny(
  joinPatterns(/^vente/, FRENCH_TITLE_REST),
  matchWords("a vendre|a la vente|a l'achat|en vente|vends?|for sale"),
  joinPatterns(matchWords('vente|achat'), TITLE_SUBJECT),
);
/** "flat to let", but neither "buy to let" nor "to let in the light". */
const TO_LET = joinPatterns(
  excludePrefixes(/buy[- ]/),
  'to let',
  excludeSuffixes(/ out| you| in (?:the |natural )?light| in (?:plenty|lots)/),
);
const RENT_WORDS = matchAny(
  joinPatterns(/^location/, FRENCH_TITLE_REST),
  matchWords(
    'a louer|je loue|to rent|for rent',
    /(?:propos\w{1,3}|disponible|[tf]\d) (?:a la|en) location/,
    TO_LET,
  ),
  joinPatterns(/(?<!(?:ideal|pour|en|la|de|une) )\b(?:location|loue)/, TITLE_SUBJECT),
);
const RENT_TERMS = /honoraires (?:a la )?charge (?:du )?locataire|depot de garantie/;
/** Terms of a sale. With one of them, a rent in the text is a sitting tenant's. */
const SALE_TERMS = matchWords(
  /vendue? (?:louee?|occupee?|libre|avec)|charge (?:du |de l')?(?:vendeur|acquereur)/,
  'prix de vente|investisseurs?|investissement|rentabilite|locataire en place|guide price|viager',
);
/** Too weak to state a sale, but enough to doubt that a rent in the text is the price. */
const SALE_HINTS = matchWords(
  'actuellement louee?|louee? actuellement|premier achat|taxe fonciere|frais de notaire',
  'no (?:onward |upward )?chain|chain[- ]free|freehold|leasehold|investors?|investment|in situ',
);

/** True for an amount in the middle of a sentence that does not call it a price. */
function isIncidental({ role, label }: Amount): boolean {
  return role === 'unlabelled' && /[a-z] $/.test(label);
}

export function findListingType(text: string, amounts: Amount[]): ListingType | undefined {
  const salePrice = findSalePrice(amounts);
  const rent = findRent(amounts);
  const hasSalePrice = salePrice !== undefined && salePrice.value > MAX_MONTHLY_RENT;
  const hasRent = rent !== undefined && isExplicitRent(rent);
  const hasSaleWords = SALE_WORDS.test(text) || SALE_TERMS.test(text);
  const hasRentWords = RENT_WORDS.test(text) || RENT_TERMS.test(text);

  if (hasSalePrice) {
    const isRentFirst = hasRent && amounts.indexOf(rent) < amounts.indexOf(salePrice);
    const isSaleDoubtful = hasRentWords || isIncidental(salePrice);
    return isRentFirst && isSaleDoubtful && !hasSaleWords ? 'rent' : 'sale';
  }
  if (hasSaleWords && hasRentWords) return hasRent ? 'rent' : undefined;
  if (hasSaleWords) return 'sale';
  return hasRentWords || (hasRent && !SALE_HINTS.test(text)) ? 'rent' : undefined;
}
