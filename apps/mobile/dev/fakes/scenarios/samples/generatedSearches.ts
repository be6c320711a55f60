import {
  MAX_ADDRESS_LABEL_LENGTH,
  MAX_AREA_M2,
  MAX_BEDROOMS,
  MAX_CITY_LENGTH,
  MAX_CRITERIA_PER_SEARCH,
  MAX_CRITERION_NAME_LENGTH,
  MAX_FLOOR,
  MAX_LISTING_URL_LENGTH,
  MAX_MEMBERS_PER_SEARCH,
  MAX_NAME_LENGTH,
  MAX_PHOTOS_PER_VISIT,
  MAX_PRICE,
  MAX_ROOMS,
  MAX_SEARCH_TITLE_LENGTH,
  MAX_STARS,
  MAX_VISIT_TEXT_LENGTH,
  MAX_VISITS_PER_SEARCH,
  MAX_WEIGHT,
  MIN_FLOOR,
  MIN_ROOMS,
} from '@property-visit-notes/domain';
import { range } from 'es-toolkit';

import {
  ILLUSTRATION_NAMES,
  type IllustrationName,
  SAMPLE_USER_ID,
  type SampleContext,
  type SampleMember,
  type SampleSearch,
  type SampleVisit,
} from '../sampleTypes';

const CRITERION_INDEXES = range(MAX_CRITERIA_PER_SEARCH);

const EXTREME_VISIT_FACTS = [
  { id: 'largest', price: MAX_PRICE, areaM2: MAX_AREA_M2, floor: MAX_FLOOR, rooms: MAX_ROOMS },
  { id: 'priciest', price: MAX_PRICE, areaM2: 0.5, floor: 0, rooms: MAX_ROOMS },
  { id: 'cheapest', price: 1, areaM2: MAX_AREA_M2, floor: MIN_FLOOR, rooms: MIN_ROOMS },
  { id: 'decimals', price: 88_888_888.88, areaM2: 8_888.88, floor: 188, rooms: 48 },
];

/** Returns an integer from `min` to `max` that looks random and depends only on `seed`. */
function generateInteger(seed: number, min: number, max: number): number {
  const fraction = Math.abs(Math.sin(seed + 1) * 10_000) % 1;
  return min + Math.floor(fraction * (max - min + 1));
}

function repeatToLength(text: string, length: number): string {
  return `${''.padEnd(length - 1, `${text} `)}.`;
}

function generateCriteria(getName: (number: number) => string): Record<string, string> {
  return Object.fromEntries(
    CRITERION_INDEXES.map((index) => [`criterion-${index + 1}`, getName(index + 1)]),
  );
}

/** The member at index 0 is the phone's user. */
function generateMember(memberIndex: number, displayName: string): SampleMember {
  return {
    userId: memberIndex === 0 ? SAMPLE_USER_ID : `member-${memberIndex}`,
    displayName,
    weights: CRITERION_INDEXES.map((index) =>
      generateInteger(memberIndex * MAX_CRITERIA_PER_SEARCH + index, 1, MAX_WEIGHT),
    ),
  };
}

function generateStars(visitIndex: number, members: SampleMember[]): SampleVisit['starsByUserId'] {
  // A range for each visit spreads the scores, which 30 uniform ratings would all bring near 50.
  const starSpread = 2;
  const minStars = generateInteger(visitIndex, 0, MAX_STARS - starSpread);
  return Object.fromEntries(
    members.map(({ userId }, memberIndex) => {
      const seed = (visitIndex * members.length + memberIndex) * MAX_CRITERIA_PER_SEARCH;
      const stars = CRITERION_INDEXES.map((index) =>
        generateInteger(seed + index, minStars, minStars + starSpread),
      );
      return [userId, stars];
    }),
  );
}

function cycleIllustrations(startIndex: number, count: number): IllustrationName[] {
  return range(startIndex, startIndex + count).flatMap(
    (index) => ILLUSTRATION_NAMES[index % ILLUSTRATION_NAMES.length] ?? [],
  );
}

/** Every text has its maximum length, and every number an extreme value. */
export function buildLongTextSearch({ selectText, getDateTime }: SampleContext): SampleSearch {
  const buildName = (firstName: string): string =>
    repeatToLength(`${firstName} de La Tour-Saint-Maurice`, MAX_NAME_LENGTH);
  const longText = repeatToLength(
    selectText(
      'The living room opens onto a long terrace facing the hills.',
      'Le séjour donne sur une longue terrasse face aux collines.',
    ),
    MAX_VISIT_TEXT_LENGTH,
  );
  const owner = generateMember(0, buildName('Camille-Éléonore'));
  const relatives = range(1, MAX_MEMBERS_PER_SEARCH).map((index) =>
    generateMember(index, buildName(`Maximilien-Barthélemy ${index}`)),
  );

  return {
    id: 'long',
    title: repeatToLength(
      selectText(
        'A very large home for the whole family',
        'Une très grande maison pour toute la famille',
      ),
      MAX_SEARCH_TITLE_LENGTH,
    ),
    goal: 'buy',
    city: repeatToLength('Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson', MAX_CITY_LENGTH),
    budget: 11_111_111,
    targetArea: MAX_AREA_M2,
    createdAt: getDateTime(-30, 20),
    owner: { ...owner, minimumStarsByCriterionId: { 'criterion-1': 4, 'criterion-2': 4 } },
    relatives,
    criterionNamesById: generateCriteria((number) =>
      repeatToLength(
        `${number} ${selectText('Soundproofing throughout', 'Insonorisation intégrale')}`,
        MAX_CRITERION_NAME_LENGTH,
      ),
    ),
    visits: EXTREME_VISIT_FACTS.map((facts, index) => ({
      ...facts,
      addressLabel: repeatToLength(
        `${index + 1} boulevard du Maréchal-de-Lattre-de-Tassigny`,
        MAX_ADDRESS_LABEL_LENGTH,
      ),
      bedrooms: MAX_BEDROOMS,
      visitedAt: getDateTime(-1 - index, 23),
      contactName: buildName('Marie-Clémentine'),
      contactPhone: repeatToLength('+33 6 39 98 12 34', MAX_NAME_LENGTH),
      listingUrl: 'https://listings.example.com/'.padEnd(MAX_LISTING_URL_LENGTH, 'long-path/'),
      energyClass: 'G',
      monthlyCharges: MAX_PRICE,
      annualPropertyTax: MAX_PRICE,
      renovationCost: MAX_PRICE,
      pros: longText,
      cons: longText,
      notes: longText,
      illustrations: cycleIllustrations(index, index === 0 ? MAX_PHOTOS_PER_VISIT : 1),
      starsByUserId: generateStars(index, [owner, ...relatives]),
    })),
  };
}

/** The most visits and criteria that a search can hold, all rated by four members. */
export function buildLimitsSearch({ selectText, getDateTime }: SampleContext): SampleSearch {
  const owner = generateMember(0, 'Camille');
  const relatives = ['Alex', 'Léa', 'Sam'].map((name, index) => generateMember(index + 1, name));
  return {
    id: 'limits',
    title: selectText('Every flat in town', 'Tous les appartements de la ville'),
    goal: 'buy',
    city: 'Lyon',
    budget: 350_000,
    targetArea: 65,
    createdAt: getDateTime(-365, 20),
    owner,
    relatives,
    criterionNamesById: generateCriteria(
      (number) => `${selectText('Criterion', 'Critère')} ${number}`,
    ),
    visits: range(MAX_VISITS_PER_SEARCH).map((index) => ({
      id: `visit-${index + 1}`,
      addressLabel: `${index + 1} rue Garibaldi`,
      price: generateInteger(index + 1_000, 200, 500) * 1_000,
      areaM2: generateInteger(index + 2_000, 40, 95),
      floor: generateInteger(index + 3_000, 0, 8),
      rooms: generateInteger(index + 2_000, 2, 5),
      visitedAt: getDateTime(-generateInteger(index + 4_000, 1, 360), 10),
      pros: selectText('Bright living room, close to the park', 'Séjour lumineux, proche du parc'),
      cons: selectText('Kitchen to renovate', 'Cuisine à rénover'),
      illustrations: cycleIllustrations(index, 1),
      starsByUserId: generateStars(index, [owner, ...relatives]),
    })),
  };
}
