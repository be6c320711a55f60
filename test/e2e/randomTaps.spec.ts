import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { chunk, uniq, zip } from 'es-toolkit';
import * as fc from 'fast-check';

import { expect, test } from './support/fixtures';
import {
  CHOSEN_PHOTO_HEIGHT,
  gestureArbitrary,
  RandomUser,
  TYPED_NAME_PREFIX,
} from './support/RandomUser';

const SEED = Number(process.env.RANDOM_TAPS_SEED ?? 1);
const GESTURE_COUNT = 500;
/** Each starts an equal share of the gestures, so that deep screens are reached with any seed. */
const START_PATHS = [
  '/',
  '/searches/new',
  '/searches/lyon/visits/new',
  '/searches/lyon?section=criteria',
  '/searches/lyon/visits/austerlitz',
  '/advice',
  '/searches/lyon?section=compare',
  '/searches/lyon/visits/vitton/edit',
  '/searches/lyon/members',
  '/searches/house?section=visits',
  '/searches/house/visits/new',
  '/calculators',
  '/searches/lyon?section=insights',
  '/searches/lyon/visits/chevreul/rate',
  '/searches/lyon/edit',
  '/searches/lyon/visits/bonnand/checklist',
  '/searches/lyon/visits/bonnand/photos',
  '/join/ANNECY74',
  '/searches/lyon?section=visits',
  '/settings',
  '/articles/budget-en',
  // The forms again, since a duplicate record would come from them.
  '/searches/house?section=criteria',
  '/searches/lyon/visits/new',
  '/searches/new',
  '/searches/house/visits/new',
];

/** Each typed name and chosen photo width is unique, so a repeated row was saved twice. */
const SAVED_RECORDS_QUERY = `
  SELECT type || ' ' || name FROM (
    SELECT 'search' AS type, title AS name FROM searches
    UNION ALL SELECT 'criterion', name FROM criteria
    UNION ALL SELECT 'visit', addressLabel FROM visits
    UNION ALL SELECT 'visit', "values" ->> 'addressLabel' FROM drafts WHERE isNewVisit
  ) WHERE name LIKE '${TYPED_NAME_PREFIX} %'
  UNION ALL SELECT 'photo ' || width FROM photos WHERE height = ${CHOSEN_PHOTO_HEIGHT}`;
const DUPLICATE_CRITERIA_QUERY =
  'SELECT name FROM criteria GROUP BY searchId, name HAVING count(*) > 1';
const MIN_SAVED_RECORD_COUNT = 5;

function queryColumn(page: Page, sql: string) {
  return page.evaluate(
    (sql) => window.previewServices.sqliteExecutor.executeStatement(sql, []).flat(),
    sql,
  );
}

/** Keeps the map and listing links from reaching another host, also after a reload. */
async function disableNewTabs(page: Page) {
  const replaceWindowOpen = () => void (window.open = () => null);
  await page.addInitScript(replaceWindowOpen);
  await page.evaluate(replaceWindowOpen);
}

/** The app logs a failed write as a warning, which `openPhone` does not count as an error. */
function collectFailureWarnings(page: Page) {
  const warnings: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'warning' && message.text().includes('failed'))
      warnings.push(message.text());
  });
  return warnings;
}

async function expectNoDuplicates(page: Page) {
  const records = await queryColumn(page, SAVED_RECORDS_QUERY);
  expect(records).toEqual(uniq(records));
  expect(await queryColumn(page, DUPLICATE_CRITERIA_QUERY)).toEqual([]);
}

test(`${GESTURE_COUNT} random taps and back presses cause no error and no duplicate record`, async ({
  openPhone,
}, testInfo) => {
  test.slow();
  const page = await openPhone('/', { scenario: 'family' });
  await disableNewTabs(page);
  const warnings = collectFailureWarnings(page);
  const user = new RandomUser(page);
  const gestures = await fc.sample(gestureArbitrary, {
    seed: SEED,
    numRuns: GESTURE_COUNT,
    unbiased: true,
  });
  const rounds = zip(START_PATHS, chunk(gestures, GESTURE_COUNT / START_PATHS.length));

  try {
    for (const [path, roundGestures] of rounds) {
      await user.openPath(path);
      for (const gesture of roundGestures) await user.performGesture(gesture);
      await expect(page.getByRole('heading', { name: 'Something went wrong' })).toHaveCount(0);
      await expectNoDuplicates(page);
    }
  } finally {
    await writeFile(testInfo.outputPath('gestures.txt'), user.log.join('\n'));
  }

  expect(warnings).toEqual([]);
  const records = await queryColumn(page, SAVED_RECORDS_QUERY);
  expect(records.length).toBeGreaterThanOrEqual(MIN_SAVED_RECORD_COUNT);
});
