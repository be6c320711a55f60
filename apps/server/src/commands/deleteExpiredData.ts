import { lte } from 'drizzle-orm';

import { failedRedemptions, invitations, sessions, signInCodes } from '../database/schema';
import { MS_PER_DAY, MS_PER_HOUR, toIsoString } from '../time';
import type { CommandContext } from './CommandContext';
import { deleteOrphanedFiles } from './orphanedFiles';
import { FAILED_REDEMPTION_LIMIT } from './redeemInvitation';
import { DAILY_CODE_LIMIT } from './signIn';

/** While it is stored, an old code is reported as expired rather than unknown. */
const EXPIRED_INVITATION_RETENTION_MS = 365 * MS_PER_DAY;
const INCOMPLETE_FILE_RETENTION_MS = MS_PER_HOUR;

/** Idempotent, so that every server process can run it. */
export async function deleteExpiredData(context: CommandContext): Promise<void> {
  const { database, clock, fileStorage } = context;
  const nowMs = clock.getTime();
  const retentionRules = [
    { column: signInCodes.createdAt, retentionMs: DAILY_CODE_LIMIT.windowMs },
    { column: failedRedemptions.createdAt, retentionMs: FAILED_REDEMPTION_LIMIT.windowMs },
    { column: sessions.expiresAt, retentionMs: 0 },
    { column: invitations.expiresAt, retentionMs: EXPIRED_INVITATION_RETENTION_MS },
  ];

  for (const { column, retentionMs } of retentionRules) {
    await database.delete(column.table).where(lte(column, toIsoString(nowMs - retentionMs)));
  }
  await deleteOrphanedFiles(context);
  await fileStorage.deleteIncompleteFiles(nowMs - INCOMPLETE_FILE_RETENTION_MS);
}
