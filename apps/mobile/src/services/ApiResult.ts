import type { ErrorCode } from '@property-visit-notes/protocol';

export type ApiFailure =
  /** No usable answer: offline, a timeout, a 5xx, or a body that is not the API's (a proxy's). */
  | { kind: 'unreachable' }
  /** The API refused the session token and then the refresh token. */
  | { kind: 'sessionExpired' }
  /** The API's own parsed 4xx error. */
  | { kind: 'refused'; code: ErrorCode; retryAfterSeconds?: number };

/** Remote calls resolve with this union and never reject. */
export type ApiResult<Value = void> =
  { ok: true; value: Value } | { ok: false; failure: ApiFailure };
