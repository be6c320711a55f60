import { startSuiteServer } from '../../../apps/server/test/support/startSuiteServer';
import { TestClock } from '../../../apps/server/test/support/TestClock';

/** Starts the real server for the tests of one file. The phones' clocks follow its clock. */
export async function startSyncServer() {
  const clock = new TestClock();
  return { ...(await startSuiteServer({ clock })), clock };
}

export type SyncServer = Awaited<ReturnType<typeof startSyncServer>>;
