import type { FastifyInstance } from 'fastify';

import type { CommandContext } from './commands/CommandContext';
import { deleteExpiredData } from './commands/deleteExpiredData';

/** Runs the cleanup at start and then every `intervalMs`. Closing waits for a running one. */
export function scheduleCleanup(
  server: FastifyInstance,
  context: CommandContext,
  intervalMs: number,
): void {
  let timer: NodeJS.Timeout | undefined;
  let lastCleanup = Promise.resolve();

  function enqueueCleanup(): void {
    lastCleanup = lastCleanup
      .then(() => deleteExpiredData(context))
      .catch((error: unknown) => context.logger.error({ err: error }, 'cleanup failed'));
  }

  server.addHook('onListen', async () => {
    enqueueCleanup();
    timer = setInterval(enqueueCleanup, intervalMs);
  });
  server.addHook('preClose', async () => {
    clearInterval(timer);
    await lastCleanup;
  });
}
