import type { Locale } from '@property-visit-notes/domain';
import { zipObject } from 'es-toolkit';

import { loadDeviceState, updateDeviceState } from '../../../src/database/deviceState';
import { type Database, openDatabase } from '../../../src/database/openDatabase';
import type { StoreServices } from '../../../src/services/StoreServices';
import type { FakeBackend } from '../backend/FakeBackend';
import { buildSampleRecords, type SampleRecords } from './buildSampleRecords';
import { EDITOR_ARTICLES } from './samples/editorArticle';
import { buildAnnecySearch, buildHouseSearch, buildLyonSearch } from './samples/familySearches';
import { buildLimitsSearch, buildLongTextSearch } from './samples/generatedSearches';
import { buildNantesSearch, buildPornicSearch, buildRennesSearch } from './samples/localSearches';
import { buildScoringEdgeCasesSearch } from './samples/scoringEdgeCases';
import {
  ILLUSTRATION_NAMES,
  type IllustrationName,
  SAMPLE_USER_ID,
  type SampleContext,
  type Scenario,
} from './sampleTypes';
import { seedBackend } from './seedBackend';
import { importSamplePhotos, storeSampleRecords } from './seedPhone';
import { expireSession, seedSyncProblems } from './seedSyncProblems';

const SCENARIOS = {
  'first-launch': { mode: 'unset', searchBuilders: [] },
  empty: { mode: 'local', searchBuilders: [] },
  local: {
    mode: 'local',
    searchBuilders: [buildNantesSearch, buildPornicSearch, buildRennesSearch],
  },
  family: {
    mode: 'account',
    searchBuilders: [buildLyonSearch, buildHouseSearch, buildAnnecySearch],
  },
  'scoring-edge-cases': { mode: 'account', searchBuilders: [buildScoringEdgeCasesSearch] },
  'sync-problems': {
    mode: 'account',
    searchBuilders: [buildLyonSearch],
    seedProblems: seedSyncProblems,
  },
  'expired-session': {
    mode: 'account',
    searchBuilders: [buildLyonSearch],
    seedProblems: expireSession,
  },
  'editor-article': { mode: 'local', searchBuilders: [], articles: EDITOR_ARTICLES },
  'long-text': { mode: 'account', searchBuilders: [buildLongTextSearch] },
  limits: { mode: 'account', searchBuilders: [buildLimitsSearch] },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

interface ScenarioOptions {
  backend: FakeBackend;
  services: Pick<StoreServices, 'sqliteExecutor' | 'photoFiles' | 'tokenStorage'>;
  /** The language of the sample text. */
  locale: Locale;
  /** Returns a URI that `photoFiles.importPhoto` can read. */
  getIllustrationUri: (name: IllustrationName) => string | Promise<string>;
}

export function isScenarioName(name: string): name is ScenarioName {
  return Object.keys(SCENARIOS).includes(name);
}

function createSampleContext({ backend, locale }: ScenarioOptions): SampleContext {
  return {
    selectText: (english, french) => (locale === 'fr' ? french : english),
    getDateTime(dayOffset, hour): string {
      const date = new Date(backend.clock.getTime());
      date.setDate(date.getDate() + dayOffset);
      date.setHours(hour, 0, 0, 0);
      return date.toISOString();
    },
  };
}

async function signInSampleUser(
  database: Database,
  { backend, services }: ScenarioOptions,
): Promise<void> {
  const { user, ...tokens } = backend.accounts.createSession(SAMPLE_USER_ID);
  await services.tokenStorage.writeTokens(tokens);
  updateDeviceState(database, { account: user, lastSyncedAt: backend.clock.getTime() });
}

function hasSampleUser({ members }: SampleRecords): boolean {
  return members.some(({ userId }) => userId === SAMPLE_USER_ID);
}

/** Fills an empty phone and an empty backend with matching data. Call it before opening the stores. */
export async function loadScenario(name: ScenarioName, options: ScenarioOptions): Promise<void> {
  const { mode, searchBuilders, articles, seedProblems }: Scenario = SCENARIOS[name];
  if (mode === 'unset') return;

  const { backend, services, locale, getIllustrationUri } = options;
  if (articles) backend.articles = articles;
  const uris = await Promise.all(
    ILLUSTRATION_NAMES.map(async (illustration) => getIllustrationUri(illustration)),
  );
  const illustrationUris = zipObject(ILLUSTRATION_NAMES, uris);
  const database = await openDatabase(services.sqliteExecutor);
  loadDeviceState(database, () => (mode === 'local' ? SAMPLE_USER_ID : 'local-user'));

  for (const buildSearch of searchBuilders) {
    const records = buildSampleRecords(buildSearch(createSampleContext(options)));
    if (mode === 'account') seedBackend(backend, records, illustrationUris, locale);
    if (hasSampleUser(records)) {
      await importSamplePhotos(services.photoFiles, records, illustrationUris);
      storeSampleRecords(database, records, backend.searchesById.get(records.search.id));
    }
  }

  if (mode === 'account') await signInSampleUser(database, options);
  else updateDeviceState(database, { hasChosenLocalMode: true });
  seedProblems?.({ ...createSampleContext(options), database, backend });
}
