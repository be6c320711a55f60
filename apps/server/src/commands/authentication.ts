import { ApiError } from '../ApiError';
import type { SessionParameters } from '../database/preparedQueries';
import { toIsoString } from '../time';
import type { CommandContext, SessionContext } from './CommandContext';
import { hashToken } from './credentials';

export function buildSessionParameters(
  { clock }: CommandContext,
  sessionToken: string,
): SessionParameters {
  return { sessionTokenHash: hashToken(sessionToken), now: toIsoString(clock.getTime()) };
}

export function rejectSessionToken(): never {
  throw new ApiError('unauthorized', 'the session token is unknown or expired');
}

export async function authenticateSession(
  context: CommandContext,
  sessionToken: string,
): Promise<SessionContext> {
  const parameters = buildSessionParameters(context, sessionToken);
  const [session] = await context.preparedQueries.selectSession(parameters);
  if (!session) rejectSessionToken();
  return { ...context, ...session };
}
