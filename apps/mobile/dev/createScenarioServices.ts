import type { Services, SystemServices } from '../src/services/Services';
import { getDefaultLocale } from '../src/stores/getDefaultLocale';
import { FakeBackend } from './fakes/backend/FakeBackend';
import { createFakeRemoteServices } from './fakes/createFakeRemoteServices';
import { InMemoryTokenStorage } from './fakes/InMemoryTokenStorage';
import { loadScenario, type ScenarioName } from './fakes/scenarios/loadScenario';
import { getIllustrationUri } from './getIllustrationUri';

/** Completes `deviceServices` with the in-memory fakes, and fills its empty database. */
export async function createScenarioServices(
  scenarioName: ScenarioName,
  deviceServices: SystemServices & Pick<Services, 'sqliteExecutor' | 'photoFiles'>,
): Promise<Services> {
  const services = { ...deviceServices, tokenStorage: new InMemoryTokenStorage() };
  const backend = new FakeBackend(services.clock);
  const locale = getDefaultLocale(services.deviceLocale);
  await loadScenario(scenarioName, { backend, services, locale, getIllustrationUri });
  return { ...services, ...createFakeRemoteServices(backend, services) };
}
