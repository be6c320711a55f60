import type { ErrorCode } from '@property-visit-notes/protocol';

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An error that is sent to the client as `{code, message}`. */
export class ApiError extends Error {
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message, options);
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
