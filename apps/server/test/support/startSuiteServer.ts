import { afterAll } from 'vitest';

import { startTestServer, type TestServerOptions } from './startTestServer';

/** Starts a server for the tests of one file, and closes it after the last one. */
export async function startSuiteServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(server.close);
  return server;
}
