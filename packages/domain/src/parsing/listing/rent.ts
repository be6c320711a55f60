import type { Amount } from './amounts';
import { type CategoryPatterns, findCategory } from './mentions';
import { excludeSuffixes, joinPatterns, matchWords } from './patterns';
import { MAX_MONTHLY_RENT, MIN_UNLABELLED_RENT } from './price';

const MIN_RENT = 50;

const CHARGES_INCLUDED = matchWords(
  /t?cc|c\.c|charges? (?:comprises?|incluses?|comp)|charges sont (?:comprises|incluses)/,
  /(?:bills|utilities) (?:are )?(?:included|inclusive|inc)/,
  /(?:including|inclusive of) (?:all )?bills/,
);
/** The value of a field: "bills included: no". */
const NEGATIVE_ANSWER = /\W{1,3}non?(?=$|[\n.,])/;
const CHARGES_EXCLUDED = matchWords(
  /hc|h\.c|hors charges?|charges (?:non comprises|non incluses|en sus)|loyer (?:de base|net)/,
  /(?:bills|utilities) (?:are )?(?:not included|excluded)|(?:excluding|exclusive of|plus|no) bills/,
  joinPatterns(CHARGES_INCLUDED, NEGATIVE_ANSWER),
);
const INCLUSION_BY_WORDS: CategoryPatterns<boolean> = [
  [false, CHARGES_EXCLUDED],
  [true, joinPatterns(CHARGES_INCLUDED, excludeSuffixes(NEGATIVE_ANSWER))],
];
/** After a rent: "700 € + 50 € de charges", "750 € dont 50 € de charges". */
const INCLUSION_BY_SUFFIX: CategoryPatterns<boolean> = [
  ...INCLUSION_BY_WORDS.map(
    ([isIncluded, words]) =>
      [isIncluded, joinPatterns(/^(?!\W{1,3}loyer)[^\d.,(]{0,14}\(?/, words)] as const,
  ),
  [false, /^[^\d.]{0,14}(?:\+|plus ).{0,30}charges/],
  [true, /^[^\d.]{0,14}dont .{0,30}charges/],
];

function findAdjacentInclusion({ label, textAfter, role }: Amount): boolean | undefined {
  const labelInclusion = role === 'rent' ? findCategory(label, INCLUSION_BY_WORDS) : undefined;
  return findCategory(textAfter, INCLUSION_BY_SUFFIX) ?? labelInclusion;
}

/** Returns whether `rent` includes the charges, from its own words or else from the whole text. */
export function findChargesInclusion(text: string, rent: Amount | undefined): boolean | undefined {
  const statements = INCLUSION_BY_WORDS.filter(([, words]) => words.test(text));
  const textInclusion = statements.length === 1 ? statements[0]?.[0] : undefined;
  return (rent && findAdjacentInclusion(rent)) ?? textInclusion;
}

/** True for "loyer : 700 €", "700 €/mois" and "700 € cc", false for "700 €". */
export function isExplicitRent(amount: Amount): boolean {
  const { role, period } = amount;
  return (
    role === 'rent' ||
    period === 'month' ||
    period === 'week' ||
    findAdjacentInclusion(amount) !== undefined
  );
}

function isPossibleRent({ role, period, value }: Amount): boolean {
  const minValue = role === 'unlabelled' && period !== 'week' ? MIN_UNLABELLED_RENT : MIN_RENT;
  if (value < minValue) return false;
  if (period === 'year' || period === 'quarter') return role === 'rent';
  return value <= MAX_MONTHLY_RENT && ['rent', 'price', 'unlabelled'].includes(role);
}

function isAloneOnLine({ isAtLineStart, textAfter }: Amount): boolean {
  return isAtLineStart && textAfter.startsWith('\n');
}

/** Returns the rent, preferring the figure that portals display: monthly, with charges. */
export function findRent(amounts: Amount[]): Amount | undefined {
  const candidates = amounts.filter(isPossibleRent);
  const explicitRents = candidates.filter(isExplicitRent);
  const headlineRent = candidates.slice(0, 1).find(isAloneOnLine);
  const monthlyRents = explicitRents.filter(({ period = 'month' }) => period === 'month');
  return (
    monthlyRents.find(findAdjacentInclusion) ??
    headlineRent ??
    monthlyRents[0] ??
    explicitRents[0] ??
    // Without a label, a later amount is a share of another: "honoraires 900 € dont 200 €".
    candidates.find((amount) => amount.role === 'price' || amount === amounts[0])
  );
}
