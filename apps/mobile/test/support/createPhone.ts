import { FakeBackend } from '../../dev/fakes/backend/FakeBackend';
import { createFakeRemoteServices } from '../../dev/fakes/createFakeRemoteServices';
import { FailingSqliteExecutor } from '../../dev/fakes/FailingSqliteExecutor';
import { openStores } from '../../src/stores/openStores';
import { createFakeDateTimePicker } from '../fakes/createFakeDateTimePicker';
import { FakeClipboard } from '../fakes/FakeClipboard';
import { FakeClock } from '../fakes/FakeClock';
import { FakeSystemAppearance } from '../fakes/FakeSystemAppearance';
import { RecordingExternalApps } from '../fakes/RecordingExternalApps';
import { RecordingShareSheet } from '../fakes/RecordingShareSheet';
import { createDeviceServices } from './createDeviceServices';

interface PhoneOptions {
  /** Signs the phone in to a new account with this display name; its id is the lower-case name. */
  signedInAs?: string;
  /** Uses the backend and the clock of another phone. */
  sharesBackendWith?: { backend: FakeBackend; clock: FakeClock };
  /** Leaves the welcome screen unanswered. Otherwise a phone without an account is in local mode. */
  isFirstLaunch?: boolean;
  languageCode?: string;
  currencyCode?: string;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** Returns one phone's services and open stores, on real SQLite and the in-memory backend. */
export async function createPhone(options: PhoneOptions = {}) {
  const clock = options.sharesBackendWith?.clock ?? new FakeClock();
  const backend = options.sharesBackendWith?.backend ?? new FakeBackend(clock);
  const device = await createDeviceServices(options);
  const { DateTimePicker, ...dateTimePicker } = createFakeDateTimePicker();
  const services = {
    ...device,
    ...createFakeRemoteServices(backend, device),
    clock,
    sqliteExecutor: new FailingSqliteExecutor(device.sqliteExecutor),
    DateTimePicker,
    shareSheet: new RecordingShareSheet(),
    clipboard: new FakeClipboard(),
    externalApps: new RecordingExternalApps(),
    systemAppearance: new FakeSystemAppearance(),
  };
  const stores = await openStores(services);

  if (options.signedInAs) {
    const userId = options.signedInAs.toLowerCase();
    backend.accounts.createUser({ id: userId, displayName: options.signedInAs });
    const { user, ...tokens } = backend.accounts.createSession(userId);
    await services.tokenStorage.writeTokens(tokens);
    stores.device.updateState({ account: user });
  } else {
    stores.device.updateState({ hasChosenLocalMode: !options.isFirstLaunch });
  }

  return { backend, clock, services, stores, dateTimePicker };
}
