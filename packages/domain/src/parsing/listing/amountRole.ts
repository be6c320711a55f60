import { type CategoryPatterns, findCategory, findNearestCategory, type Mention } from './mentions';
import { excludePrefixes, excludeSuffixes, joinPatterns, matchAny, matchWords } from './patterns';

/** What an amount pays for. A `netPrice` excludes the agency's fees. */
export type AmountRole = 'price' | 'netPrice' | 'rent' | 'charges' | 'other' | 'unlabelled';

const FEES = /(?:honoraires|frais)(?: d'agence| de negociation)?|(?:agency )?fees/;
const FEES_INCLUDED = matchWords(
  /f\.?a\.?i|h\.?a\.?i/,
  joinPatterns(FEES, / (?:ttc )?(?:inclus|compris|included)/),
  joinPatterns(/including /, FEES),
);
const FEES_EXCLUDED = matchWords(
  /net vendeur|honoraires exclus/,
  joinPatterns(/(?:hors|excluding) /, FEES),
);

/** "prix honoraires inclus", "honoraires a la charge du vendeur": the amount is not the fee. */
const PRICE_LABEL = matchAny(
  joinPatterns(/\b(?:prix|price)\b.{0,25}/, FEES_INCLUDED),
  matchWords('prix|price|offers|oiro|oieo|a vendre|for sale'),
  /charge (?:du )?vendeur/,
);
const RENT_LABEL = matchWords('loyers?|rent');
/** "provision sur charges", but not "charges comprises" or "a la charge de". */
const CHARGES_LABEL = matchWords(
  joinPatterns(
    excludePrefixes(/(?:hors|sans|avec|toutes|honoraires|loyer et|loyer \+) /),
    'charges',
    excludeSuffixes(/ (?:non )?(?:compr|incl|locataire|acquereur)/),
  ),
  /(?:service|maintenance|de|sur|pour) charge|charge(?= ?:| mensuelle| annuelle| de copro)/,
  /provisions?|quote[- ]part|budget previsionnel|frais de (?:copropriete|condo)/,
  /(?:hoa|condo|strata|maintenance) (?:fees?|dues)|hoa|maintenance(?= ?:)/,
);
const OTHER_COST_LABEL = matchWords(
  'honoraires?|frais|commission|fees?|etat des lieux|dossier|redaction',
  'depot|garantie|caution|dg|deposit|bond|ground rent',
  "taxes? (?:fonciere|d'habitation|municipale|scolaire)s?|foncier|tf|impots?|tax|taxes|duty",
  /provisions? (?:pour )?(?:teom|tom|taxe|ordures)|assurance/,
  'cadastral|precompte|capital|bouquet|rente|valeur|evaluation|assessment',
  /(?:travaux|renovation)(?= ?:| estim| de | pour | vot)|depenses|couts?|estimation/,
);
const FINANCING_LABEL = matchWords(
  'mensualites?|credit|pret|emprunt|apport|financement|financer|revenus?|rapport|rentabilite',
  'mortgage|(?:re)?payments?|income|salary|guarantors?|earn(?:ings?)?|z?estimate|yield|value',
);
/** "prix au m2", "ancien prix", "loyer de reference majore". */
const OTHER_PRICE_LABEL = matchWords(
  /(?:prix|loyer|price) ?(?:au|du|par|per|\/) ?(?:m2|metre|sq\w{0,4})/,
  /(?:prix|loyer) (?:moyen|median|bas|haut|initial|actuel|estime|potentiel|de reference)/,
  /ancien prix|baisse de(?: prix de)?(?= $)|complement de loyer|(?:average|sold|original) price/,
  /was|reduced (?:by|from)|sold|an offer of|average|(?:en )?moyenne/,
);
/** What a buyer would receive from a tenant: "actuellement loue", "currently achieving". */
const RENTAL_INCOME_LABEL = matchWords(
  joinPatterns(excludePrefixes(/^|je |particulier |vendue? /), 'louee?s?'),
  /(?:de|se|le) louer|locati(?:f|ve) (?:estimee?|de)/,
  /(?:currently|tenanted|let) at|(?:achiev|generat)(?:e|es|ing)|producing|paying|rented/,
  /(?:potential|estimated|expected|current) rent(?:al)?/,
);

const ROLES_BY_LABEL: CategoryPatterns<AmountRole> = [
  ['other', matchAny(OTHER_PRICE_LABEL, RENTAL_INCOME_LABEL)],
  ['netPrice', FEES_EXCLUDED],
  ['price', PRICE_LABEL],
  ['charges', CHARGES_LABEL],
  ['other', matchAny(OTHER_COST_LABEL, FINANCING_LABEL)],
  ['rent', RENT_LABEL],
];

const ROLES_BY_SUFFIX: CategoryPatterns<AmountRole> = [
  ['other', /^ ?(?:\/|par|le|du|au|per) ?(?:m2|metre|sq|pi2|person|nuit|night)|^ ?(?:psf|pppw)/],
  ['other', /^ (?:ttc )?(?:de |d')(?:honoraires|frais|travaux|caution|depot|taxe|apport|remise)/],
  ['other', /^ (?:deposit|ground rent)\b(?! ?:| ?[£$€])|^ (?:offerts?|off|\+ ?vat)\b/],
  ['charges', /^(?: par mois| ?\/ ?mois)? (?:de |pour les )(?:charges?|provisions?|forfait)/],
  ['charges', /^ charges?(?=$|[\n.,)]| \(| comprenant| =| soit)/],
  ['charges', /^\/mo hoa\b|^ service charge(?! ?:| ?£)/],
  ['netPrice', joinPatterns(/^ \(?/, FEES_EXCLUDED, /(?! de notaire| ?:? ?\d)/)],
  ['netPrice', /^ \+ (?:honoraires|frais) de negociation/],
  ['price', joinPatterns(/^ \(?/, FEES_INCLUDED)],
];

/** Cost words that may precede a price: "faibles charges", or the button "simuler mon pret". */
const SALES_PHRASE = matchAny(
  /(?:faibles?|peu de|pas de) (?:charges|frais)(?= $| -|,)|sans frais|no fees/,
  /frais de notaire (?:reduits|offerts)/,
  joinPatterns(FEES_INCLUDED, /\n/),
  /^(?:simule|estime|finance|calcul|get ).{0,45}\n/,
);

const EXTRA = /parking|garage|box|cave|stationnement/;
/** "possibilite de garage pour 20 000 €", "parking en sus : 80 €", "box 90 €". */
const OPTIONAL_EXTRA = matchAny(
  joinPatterns(/(?:possibilite|option).{0,50}/, EXTRA),
  joinPatterns(EXTRA, /.{0,40}(?:en sus|option|supplement|possible|extra|additional)/),
  joinPatterns(/^\W{0,3}(?:une? )?/, EXTRA, /(?: ?:)? $/),
);
/** The start of a label that belongs to the previous amount: "50 € de charges, soit ". */
const PREVIOUS_AMOUNT_SUFFIX = /^ (?:de )?(?:provisions? (?:sur|pour|de) )?charges?,? (?:soit|=)/;
/** "charges = 750 € cc": the rent with its charges. */
const TOTAL_RENT_SUFFIX = /^ ?(?:t?cc|(?:toutes )?charges comprises)\b/;
/** "charges (eau, assurance) : ": what the charges cover. */
const CHARGES_DETAILS = /(\bcharges[a-z ]{0,25})\([^)]{1,120}\)/;
/** "entre 900 € et 1 300 €": both ends of an estimate. */
const RANGE_START = /\b(?:entre|between)\s(?:[^a-z]{1,14}(?:euros?|eur)?\s?(?:et|and)\s)?$/;

/** An agency's legal notice, which names its guarantor and the sums guaranteed. */
const LEGAL_NOTICE = matchWords('garantie financiere|caisse de garantie|galian|socaf|cegc|qbe');

export function findAmountRole(mention: Mention, isRecurring: boolean): AmountRole {
  const { label, textBefore, textAfter } = mention;
  if (OPTIONAL_EXTRA.test(label) || RANGE_START.test(textBefore)) return 'other';
  const ownLabel = label.replace(PREVIOUS_AMOUNT_SUFFIX, '').replace(CHARGES_DETAILS, '$1');
  const costLabel = isRecurring ? ownLabel : ownLabel.replace(SALES_PHRASE, '');
  const role =
    findCategory(textAfter, ROLES_BY_SUFFIX) ?? findNearestCategory(costLabel, ROLES_BY_LABEL);
  if (role === 'charges' && TOTAL_RENT_SUFFIX.test(textAfter)) return 'rent';
  if (role !== undefined) return role;
  return LEGAL_NOTICE.test(textBefore) ? 'other' : 'unlabelled';
}
