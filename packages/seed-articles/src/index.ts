import { type Article, LOCALES } from '@property-visit-notes/domain';

import { coOwnershipTopic } from './after/coOwnership';
import { decidingTopic } from './after/deciding';
import { leaseTopic } from './after/lease';
import { offerTopic } from './after/offer';
import { budgetTopic } from './before/budget';
import { diagnosticsTopic } from './before/diagnostics';
import { rentalApplicationTopic } from './before/rentalApplication';
import { sellingTopic } from './before/selling';
import { dampAndCracksTopic } from './during/dampAndCracks';
import { firstTenMinutesTopic } from './during/firstTenMinutes';
import { questionsTopic } from './during/questions';
import { wiringAndHeatingTopic } from './during/wiringAndHeating';

const TOPICS_IN_READING_ORDER = [
  budgetTopic,
  diagnosticsTopic,
  rentalApplicationTopic,
  sellingTopic,
  firstTenMinutesTopic,
  dampAndCracksTopic,
  wiringAndHeatingTopic,
  questionsTopic,
  decidingTopic,
  coOwnershipTopic,
  offerTopic,
  leaseTopic,
];

const LATEST_PUBLICATION_MS = Date.parse('2026-12-05T12:00:00.000Z');
const PUBLICATION_INTERVAL_MS = 60_000;

/** Keeps French punctuation, digit groups and units from wrapping onto a line of their own. */
function insertNoBreakSpaces(text: string): string {
  return text
    .replace(/ ([:;?!»])/g, '\u00A0$1')
    .replaceAll('« ', '«\u00A0')
    .replace(/(\d) (?=\d{3}|[%€]|mA|cm)/g, '$1\u00A0');
}

/** Lists show the newest article first, so `publishedAt` decreases along the reading order. */
export const SEED_ARTICLES: readonly Article[] = TOPICS_IN_READING_ORDER.flatMap((topic, index) =>
  LOCALES.map((locale) => ({
    id: `${topic.slug}-${locale}`,
    locale,
    stage: topic.stage,
    title: insertNoBreakSpaces(topic[locale].title),
    bodyMarkdown: insertNoBreakSpaces(topic[locale].bodyMarkdown.trim()),
    publishedAt: new Date(LATEST_PUBLICATION_MS - index * PUBLICATION_INTERVAL_MS).toISOString(),
  })),
);
