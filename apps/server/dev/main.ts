import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { DiskFileStorage } from '../src/adapters/DiskFileStorage';
import { systemClock } from '../src/adapters/systemClock';
import { buildServer } from '../src/buildServer';
import { portSchema } from '../src/config';
import type { Mailer } from '../src/services/Mailer';
import { createDatabaseIfMissing, DATABASE_URL } from './databaseAdministration';
import { enablePreviewCors, getRequestOrigin } from './localAccess';

const DEFAULT_PHOTO_DIRECTORY = join(import.meta.dirname, '../.data/photos');
/** Every interface, so that a phone on the same network reaches the API. */
const DEFAULT_HOST = '0.0.0.0';

/** The subject of the sign-in email starts with the code. */
const consoleMailer: Mailer = {
  sendEmail: async ({ to, subject }) => console.log(`Email to ${to}: ${subject}`),
};

async function startDevelopmentServer(): Promise<void> {
  const { HOST, PORT, PHOTO_DIRECTORY } = process.env;
  await createDatabaseIfMissing(decodeURI(new URL(DATABASE_URL).pathname.slice(1)));

  const server = await buildServer({
    databaseUrl: DATABASE_URL,
    clock: systemClock,
    mailer: consoleMailer,
    fileStorage: await DiskFileStorage.open(PHOTO_DIRECTORY || DEFAULT_PHOTO_DIRECTORY),
    signingSecret: randomUUID(),
    getPublicUrl: getRequestOrigin,
    log: { level: 'warn' },
  });
  await enablePreviewCors(server);
  const url = await server.listen({ host: HOST || DEFAULT_HOST, port: portSchema.parse(PORT) });
  console.log(`API: ${url} (sign-in codes are printed here)`);
}

startDevelopmentServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
