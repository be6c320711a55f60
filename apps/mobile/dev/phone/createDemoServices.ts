import { invariant } from 'es-toolkit';

import { createSystemServices } from '../../src/adapters/createPhoneServices';
import { ExpoSqliteExecutor } from '../../src/adapters/ExpoSqliteExecutor';
import type { Services } from '../../src/services/Services';
import { createScenarioServices } from '../createScenarioServices';
import { isScenarioName } from '../fakes/scenarios/loadScenario';
import { DemoPhotoFiles } from './DemoPhotoFiles';

/** The database is in memory, like the fake backend, so each launch starts from the sample data. */
export function createDemoServices(scenarioName: string): Promise<Services> {
  invariant(isScenarioName(scenarioName), `EXPO_PUBLIC_SCENARIO is unknown: ${scenarioName}`);
  return createScenarioServices(scenarioName, {
    ...createSystemServices(),
    sqliteExecutor: new ExpoSqliteExecutor(':memory:'),
    photoFiles: new DemoPhotoFiles('demo-photos'),
  });
}
