import { enablePreviewCors, getRequestOrigin } from '../../dev/localAccess';
import { DiskFileStorage } from '../../src/adapters/DiskFileStorage';
import { SmtpMailer } from '../../src/adapters/SmtpMailer';
import { systemClock } from '../../src/adapters/systemClock';
import { buildServer, type ServerOptions } from '../../src/buildServer';
import { createTestResources } from './createTestResources';

export interface TestServerOptions extends Partial<ServerOptions> {
  port?: number;
  isCorsEnabled?: boolean;
}

/** Starts the server with its real adapters on a loopback port, with resources of its own. */
export async function startTestServer({
  port = 0,
  isCorsEnabled = false,
  ...overrides
}: TestServerOptions = {}) {
  const { database, smtpServer, photoDirectory, environment, listPhotoKeys, releaseResources } =
    await createTestResources();
  const logLines: string[] = [];

  async function startListening(listenPort: number) {
    const instance = await buildServer({
      databaseUrl: database.url,
      clock: systemClock,
      mailer: new SmtpMailer(smtpServer.url, environment.MAIL_FROM),
      fileStorage: await DiskFileStorage.open(photoDirectory),
      signingSecret: environment.SIGNING_SECRET,
      getPublicUrl: getRequestOrigin,
      log: { stream: { write: (line) => logLines.push(line) } },
      ...overrides,
    });
    if (isCorsEnabled) await enablePreviewCors(instance);
    await instance.listen({ host: '127.0.0.1', port: listenPort });
    return instance;
  }

  let server = await startListening(port).catch(async (error) => {
    await releaseResources();
    throw error;
  });
  const url = server.listeningOrigin;

  function stopListening() {
    // A browser opens connections ahead of its requests, and `close` would wait for them.
    server.server.closeAllConnections();
    return server.close();
  }

  return {
    /** The origin, without `/v1`. */
    url,
    database,
    photoDirectory,
    environment,
    logLines,
    listPhotoKeys,
    getLastEmail: smtpServer.getLastEmail,
    getLastSignInCode: smtpServer.getLastSignInCode,
    /** Replaces the server with a new one on the same port and resources. */
    async restart() {
      await stopListening();
      server = await startListening(Number(new URL(url).port));
    },
    async close() {
      await stopListening();
      await releaseResources();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
