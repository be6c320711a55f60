import type { ErrorCode } from '@property-visit-notes/protocol';

import type { ApiFailure, ApiResult } from '../services/ApiResult';
import type { SyncContext } from './SyncContext';

type InterruptionReason = 'unreachable' | 'sessionExpired' | 'signedOut';

/** Ends a sync early. The queue keeps whatever was not answered. */
export class SyncInterruptedError extends Error {
  constructor(readonly reason: InterruptionReason) {
    super(`sync interrupted: ${reason}`);
  }
}

/** Returns the API's verdict on the request, or null when the same request can succeed later. */
export function getRefusalCode(failure: ApiFailure): ErrorCode | null {
  if (failure.kind !== 'refused') return null;
  return failure.code === 'rate_limited' || failure.code === 'unauthorized' ? null : failure.code;
}

/**
 * Resolves with the API's value or refusal; `code` is null when the request got no usable answer.
 * Throws `SyncInterruptedError` when the following requests are certain to fail too.
 */
export async function awaitResponse<Value>(
  { signal }: SyncContext,
  call: Promise<ApiResult<Value>>,
): Promise<{ ok: true; value: Value } | { ok: false; code: ErrorCode | null }> {
  const result = await call;
  if (signal.aborted) throw new SyncInterruptedError('signedOut');
  if (result.ok) return result;
  if (result.failure.kind === 'unreachable') return { ok: false, code: null };
  if (result.failure.kind === 'sessionExpired') throw new SyncInterruptedError('sessionExpired');

  const code = getRefusalCode(result.failure);
  if (!code) throw new SyncInterruptedError('unreachable');
  return { ok: false, code };
}
