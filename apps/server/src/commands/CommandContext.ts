import type { Database } from '../database/Database';
import type { PreparedQueries } from '../database/preparedQueries';
import type { Clock } from '../services/Clock';
import type { FileStorage } from '../services/FileStorage';
import type { Logger } from '../services/Logger';
import type { Mailer } from '../services/Mailer';

export interface CommandContext {
  database: Database;
  preparedQueries: PreparedQueries;
  clock: Clock;
  mailer: Mailer;
  fileStorage: FileStorage;
  logger: Logger;
  signingSecret: string;
}

/** The context of a request whose user is known, from a session token or a signed URL. */
export interface UserContext extends CommandContext {
  userId: string;
}

export interface SessionContext extends UserContext {
  sessionId: string;
}
