import { DrizzleQueryError } from 'drizzle-orm';
import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';
import { DatabaseError } from 'pg';

/** The SQLSTATE class whose messages quote the offending value. */
const DATA_EXCEPTION_CLASS = '22';

type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: string;
  cause?: SerializedError;
};

function getRedactedMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `query failed: ${error.query}`;
  if (error instanceof DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return 'data exception';
  }
  return error.message;
}

/** Copies known properties only: others hold SQL parameters, row contents or an email's body. */
export function serializeError(thrownValue: unknown): SerializedError {
  const error: NodeJS.ErrnoException =
    thrownValue instanceof Error ? thrownValue : new Error(String(thrownValue));
  return {
    type: error.constructor.name,
    message: getRedactedMessage(error),
    stack: error.stack?.replace(error.message, '') ?? '',
    code: error.code,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs one line per request, with the route pattern: URLs hold invitation codes and signatures. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const details = {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      ip: request.ip,
    };
    if (error) request.log.error({ ...details, err: error }, 'response failed');
    else request.log.info(details, 'request completed');
  }

  override headersAlreadySent(_error: Error, request: FastifyRequest): void {
    request.log.warn({ route: request.routeOptions.url }, 'reply was already sent');
  }
}
