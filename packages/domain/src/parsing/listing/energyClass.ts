import { ENERGY_CLASSES, type EnergyClass } from '../../entities/visit';
import { findMentions, type Mention } from './mentions';
import { captureGroup, joinPatterns, matchAny, matchWords } from './patterns';

const RATING_NOUN = matchAny(
  'classe|classement|categorie|etiquette|note|indice|valeur',
  'performance|consommation|bilan|diagnostic',
);
const ENERGY_LABEL = matchWords(
  'dpe|epc|peb|cecb|ber',
  joinPatterns(RATING_NOUN, / (?:d')?(?:energie|energetique)/),
  /energy (?:efficiency |performance )?(?:rating|class|certificate)|energie(?= ?:)/,
  /current rating(?= ?:)/,
);
/** What may stand before the letter: " : classe ", " rating - ", " (185 kwh/m2/an) ". */
const FILLER = matchAny(
  /[\s:=()"'«»-]/,
  matchWords('du (?:logement|bien)|excessive'),
  /(?:realise le|du) \d\d\/\d\d\/\d{2,4}/,
  matchWords(
    'en|classee?|categorie|note|lettre|indice|energie|est|de|rating|rated|band|grade|is|of|current',
  ),
  /\b\d{2,3}\b(?: ?kwh[a-z2/.]{0,10})?/,
  // "dpe / ges : d / b" gives the energy class first.
  /(?<=dpe) ?(?:\/|et) ?ges\b/,
);
const ENERGY_CLASS = joinPatterns(
  ENERGY_LABEL,
  `(?:${FILLER.source}){1,9}`,
  captureGroup('letter', /[a-g]/),
  /(?!'?[a-z]|-[a-z]{4})/,
);
/** "classe e au dpe" */
const CLASS_BEFORE_LABEL = joinPatterns(
  /\bclassee? /,
  captureGroup('letter', /[a-g]/),
  / (?:au|en) dpe/,
);
/** The badge between a card's photo counter and its price: "1 / 13 nouveau d 310 000 €". */
const CARD_BADGE = joinPatterns(
  /^1 ?\/ ?\d{1,2}\s(?:nouveau\s)?/,
  captureGroup('letter', /[a-g]/),
  /\s[\d ']{3,11}€/,
);

/** After "a", anything else is a sentence: "dpe a venir", "le dpe a ete realise". */
const CLASS_A_SUFFIX = /^(?! [a-z])|^ (?:ges|et|and|classe|council)\b/;
/** The rest of the scale, which a copied page prints in full. */
const REST_OF_SCALE = /^[^a-z]{1,20}(?:a \d{2,3}\s)?b\b[^]{1,20}\bc\b/;

function isStatedClass({ groups, textAfter }: Mention): boolean {
  return (
    groups.letter !== 'a' || (CLASS_A_SUFFIX.test(textAfter) && !REST_OF_SCALE.test(textAfter))
  );
}

export function findEnergyClass(text: string): EnergyClass | undefined {
  const mention =
    findMentions(text, ENERGY_CLASS).find(isStatedClass) ??
    findMentions(text, CLASS_BEFORE_LABEL)[0] ??
    findMentions(text, CARD_BADGE)[0];
  const letter = mention?.groups.letter;
  return ENERGY_CLASSES.find((energyClass) => energyClass.toLowerCase() === letter);
}
