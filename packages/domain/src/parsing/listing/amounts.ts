import { round } from 'es-toolkit';

import { parseNumber } from '../parseNumber';
import { type AmountRole, findAmountRole } from './amountRole';
import { type CategoryPatterns, findCategory, findMentions, type Mention } from './mentions';
import {
  captureGroup,
  excludePrefixes,
  joinPatterns,
  matchAny,
  matchWords,
  NUMBER,
  NUMBER_START,
  repeatPattern,
} from './patterns';

type Period = 'week' | 'month' | 'quarter' | 'halfYear' | 'year';

export interface Amount extends Mention {
  value: number;
  role: AmountRole;
  period: Period | undefined;
}

const PERIODS_PER_YEAR: Record<Period, number> = {
  week: 52,
  month: 12,
  quarter: 4,
  halfYear: 2,
  year: 1,
};

/** "paris 15 450 000 €": the 15 is a district. */
const NOT_A_DISTRICT = /(?!(?<=(?:paris|marseille) )\d\d )/;
/** "lyon 3 245 000 €": the 3 is a district or a number of millions. */
const AMBIGUOUS_DISTRICT = /(?:paris|lyon|marseille) \d [\d ]{3,7}$/;

const DIGITS = joinPatterns(NUMBER, /(?:[km]\b| [km](?=€))?/);
/** "245 000 €", "£385,000", "chf 1'850.-", and "prix : 245000" at the end of a line. */
const AMOUNT = matchAny(
  joinPatterns(
    NUMBER_START,
    NOT_A_DISTRICT,
    captureGroup('digitsBeforeSign', DIGITS),
    /(?:\.-)? ?/,
    captureGroup('trailingSign', /[€£$](?!\d)|(?:euros?|eur|chf|gbp|usd|cad|(?<=\d{3} ?)e)\b/),
  ),
  joinPatterns(
    captureGroup('leadingSign', /[€£$]|\b(?:eur|chf|gbp|usd|cad)/),
    / ?/,
    captureGroup('digitsAfterSign', DIGITS),
    /(?:\.-)?/,
  ),
  joinPatterns(
    /\b(?=\d\d)(?<=\b(?:prix|prix de vente|price|loyer|charges)(?: ?:)?\s|\+ (?=\d{2,3} de ))/,
    captureGroup('digitsWithoutSign', DIGITS),
    /(?=$|\n| ?\+| (?:cc|hc|fai|dont|de (?:charges|provisions?))\b)/,
  ),
);

const HALF_YEAR = /semestre|semestriel(?:le)?s?|(?:six|6)[- ]month(?:s|ly)|half[- ]year(?:ly)?/;
const PERIODS: CategoryPatterns<Period> = [
  ['halfYear', matchWords(HALF_YEAR)],
  ['month', matchWords(/mois|mensuel(?:le)?s?|month(?:ly)?|p\.?c\.?m|p\/?m|mo/)],
  ['week', matchWords(/semaine|week(?:ly)?|p\/?w/)],
  ['quarter', matchWords('trim(?:estre)?|trimestriel(?:le)?s?|quarter(?:ly)?')],
  ['year', matchWords(/an|annee|annuel(?:le)?s?|year(?:ly)?|annum|annual(?:ly)?|p[./]?a|yr/)],
];
const AMOUNT_QUALIFIER = matchAny(
  /cc|hc|ttc|environ|env\./,
  /charges comprises|hors charges|de charges(?: de copro\w{0,6})?/,
);
/** The word that may name a period after an amount: "/mois", " cc par mois", " pcm". */
const PERIOD_SUFFIX = joinPatterns(
  /^/,
  repeatPattern(joinPatterns(/ ?/, AMOUNT_QUALIFIER), 1),
  matchAny(
    joinPatterns(/ (?:every |per )?/, HALF_YEAR),
    /\s?(?:\/|par |per |a |l') ?(?:calendar )?[a-z]{2,9}/,
    / ?(?:p\.?c\.?m|p[./]?[mwa])\b/,
    / \(?(?:mois|(?:mensuel|annuel|trimestriel)\w{0,3}|[a-z]{4,7}ly)\b/,
  ),
);
/** A period in a label: "charges annuelles", "charges/an", not "regularisation annuelle". */
const PERIOD_LABEL = matchAny(
  joinPatterns(
    excludePrefixes(/(?:regularisation|regul\.?|revision) /),
    /(?:mensuel|annuel|trimestriel|semestriel|annual|monthly)\w{0,3}/,
  ),
  /(?:\/|par |per ) ?\w{2,9}/,
);

function findPeriod({ label, textAfter }: Mention): Period | undefined {
  const [suffixWords = ''] = PERIOD_SUFFIX.exec(textAfter) ?? [];
  const [labelWords = ''] = PERIOD_LABEL.exec(label.replace(PERIOD_SUFFIX, '')) ?? [];
  return findCategory(suffixWords, PERIODS) ?? findCategory(labelWords, PERIODS);
}

/** Returns every amount of money in `text`, in order. */
export function findAmounts(text: string): Amount[] {
  return findMentions(text, AMOUNT).flatMap((mention) => {
    const { digitsBeforeSign, digitsAfterSign, digitsWithoutSign } = mention.groups;
    const digits = digitsBeforeSign ?? digitsAfterSign ?? digitsWithoutSign ?? '';
    const value = parseNumber(digits, 'amount');
    if (value === null || AMBIGUOUS_DISTRICT.test(mention.label + digits)) return [];
    const period = findPeriod(mention);
    return { ...mention, value, period, role: findAmountRole(mention, period !== undefined) };
  });
}

export function convertToMonthly(value: number, period: Period): number {
  return round((value * PERIODS_PER_YEAR[period]) / PERIODS_PER_YEAR.month, 2);
}
