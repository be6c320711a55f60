import closeWithGrace from 'close-with-grace';
import { DrizzleQueryError } from 'drizzle-orm';

import { DiskFileStorage } from './adapters/DiskFileStorage';
import { SmtpMailer } from './adapters/SmtpMailer';
import { systemClock } from './adapters/systemClock';
import { buildServer } from './buildServer';
import { parseConfig } from './config';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await buildServer({
    databaseUrl: config.DATABASE_URL,
    clock: systemClock,
    mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    fileStorage: await DiskFileStorage.open(config.PHOTO_DIRECTORY),
    signingSecret: config.SIGNING_SECRET,
    getPublicUrl: () => config.PUBLIC_URL,
    storeUrls: { appStoreUrl: config.APP_STORE_URL, playStoreUrl: config.PLAY_STORE_URL },
    trustedProxies: config.TRUST_PROXY,
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) server.log.error({ err }, 'uncaught error');
    server.log.info({ signal }, 'shutting down');
    await server.close();
  });
  await server.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: Error) => {
  // The message of a failed migration holds its SQL; the reason is in `cause`.
  console.error(error instanceof DrizzleQueryError ? error : error.message);
  process.exit(1);
});
