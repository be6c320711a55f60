import { round } from 'es-toolkit';

import { parseNumber } from '../parseNumber';
import { type AreaRole, findAreaRole } from './areaRole';
import { findMentions } from './mentions';
import { captureGroup, joinPatterns, matchAny, NUMBER, NUMBER_START } from './patterns';
import { findDwellingType } from './vocabulary';

interface Area {
  valueM2: number;
  label: string;
  role: AreaRole;
  isConverted: boolean;
}

const M2_PER_SQUARE_FOOT = 0.092903;
const MIN_LIVING_AREA_M2 = 7;

const SQUARE_METRES = matchAny(
  /m2|m 2\b|m(?:etres?)? carres?|m?(?= ?(?:habitables|(?:loi )?carrez)(?! ?:| ?\d))/,
  /sq[./]? ?m(?:etres|eters|trs?)?\b|square met(?:re|er)s?/,
);
const SQUARE_FEET = /sq[./]? ?f(?:ee)?t|square f(?:ee|oo)t|ft2|pi2|pieds carres/;
/** "81,4 m2", "1,076 sq. ft". */
const AREA = joinPatterns(
  NUMBER_START,
  captureGroup('digits', NUMBER),
  /\s?/,
  matchAny(SQUARE_METRES, captureGroup('squareFeet', SQUARE_FEET)),
);
/** "45m250", from "45m²50". */
const DECIMALS_AFTER_UNIT = /(\d) ?m2(\d\d)(?![ .']?\d)/g;
/** "de 72, 5 m2", but not "paris 15, 45 m2". */
const SPACED_DECIMALS = /((?:\bde|:) \d{2,3},) (\d{1,2} ?m2)/g;
/** "surface (m2) : 72" */
const UNIT_BEFORE_NUMBER = / ?(?:\(m2\)|en m2) ?:?\s?([\d.,]{0,6}\d)/g;
/** "surface de 24 m", where the "²" was lost. */
const TRUNCATED_UNIT = /(?:surface|superficie)[a-z' :]{1,25}[\d.,]{1,6} ?m\b(?! ?2| carre)/g;
/** In a house's listing, "un studio de 25 m2" is a part of the house. */
const UNIT_OF_HOUSE = /\bun (?:\w{1,10} )?(?:appartement|studio|[tf]\d)\b/;

function normalizeAreas(text: string): string {
  return text
    .replace(DECIMALS_AFTER_UNIT, '$1,$2 m2')
    .replace(TRUNCATED_UNIT, (area) => `${area}2`)
    .replace(SPACED_DECIMALS, '$1$2')
    .replace(UNIT_BEFORE_NUMBER, ' : $1 m2');
}

function findAreas(text: string): Area[] {
  return findMentions(normalizeAreas(text), AREA).flatMap((mention) => {
    const { digits = '', squareFeet } = mention.groups;
    const isConverted = squareFeet !== undefined;
    // Square feet have no decimals, so "1,076" is read like an amount.
    const value = parseNumber(digits, isConverted ? 'amount' : 'area');
    if (value === null) return [];
    const valueM2 = isConverted ? round(value * M2_PER_SQUARE_FOOT, 1) : value;
    return { valueM2, isConverted, label: mention.label, role: findAreaRole(mention, valueM2) };
  });
}

/** A `living` area under half of an earlier `overall` one is an annex's: "un studio de 20 m2". */
function selectLivingArea(areas: Area[]): Area | undefined {
  const firstArea = areas.find(({ role }) => role !== 'other');
  if (firstArea === undefined) return undefined;
  const minValueM2 = firstArea.valueM2 / 2;
  return areas.find(({ role, valueM2 }) => role === 'living' && valueM2 > minValueM2) ?? firstArea;
}

/** Returns the living area. In "710 sq ft / 66 sq m" the metric figure wins over a conversion. */
export function findAreaM2(text: string): number | undefined {
  const isHouse = findDwellingType(text) === 'house';
  const areas = findAreas(text).filter(
    ({ valueM2, label }) =>
      valueM2 >= MIN_LIVING_AREA_M2 && !(isHouse && UNIT_OF_HOUSE.test(label)),
  );
  const area = selectLivingArea(areas);
  if (!area?.isConverted) return area?.valueM2;

  const metricArea = areas.find(
    ({ valueM2, isConverted }) => !isConverted && Math.abs(valueM2 - area.valueM2) < 1,
  );
  return (metricArea ?? area).valueM2;
}
