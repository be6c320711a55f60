import { startSuiteServer } from '../../../apps/server/test/support/startSuiteServer';
import type { TestServerOptions } from '../../../apps/server/test/support/startTestServer';
import { TestClock } from '../../../apps/server/test/support/TestClock';

/** Starts the real server for the tests of one file. The phones' clocks follow its clock. */
async function startServer(options?: TestServerOptions) {
  const clock = new TestClock();
  return { ...(await startSuiteServer({ ...options, clock })), clock };
}

export function startSyncServerWithSmtp() {
  return startServer();
}

/** Keeps the emails in memory, because an SMTP exchange takes longer than the rest of most tests. */
export async function startSyncServer() {
  const subjectsByEmail = new Map<string, string>();
  const mailer = { sendEmail: async ({ to, subject }) => void subjectsByEmail.set(to, subject) };
  return {
    ...(await startServer({ mailer })),
    getLastSignInCode: (email: string) => subjectsByEmail.get(email).match(/\d{6}/)[0],
  };
}

export type SyncServer = Awaited<ReturnType<typeof startSyncServer>>;
