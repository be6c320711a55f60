// The results that a store returns without a response of the API to pass on.
import type { ApiResult } from '../services/ApiResult';

export const SUCCESS: ApiResult = { ok: true, value: undefined };

export const INVALID_INPUT: ApiResult<never> = {
  ok: false,
  failure: { kind: 'refused', code: 'validation_failed' },
};
