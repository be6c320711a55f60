// A proxy or a captive portal can answer in the API's place with any status. A response therefore
// counts as a success or a refusal only when its status and its body are both the API's.
import {
  type ErrorCode,
  errorResponseSchema,
  HTTP_STATUS_BY_ERROR_CODE,
} from '@property-visit-notes/protocol';
import type { z } from 'zod';

import type { ApiResult } from '../../services/ApiResult';

export interface HttpResponse {
  status: number;
  body: string;
  headers?: Pick<Headers, 'get'>;
}

export type ResponseParser<Value> = (response: HttpResponse) => ApiResult<Value>;

export const UNREACHABLE: ApiResult<never> = { ok: false, failure: { kind: 'unreachable' } };

function parseJson<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function parseErrorResponse({ status, body, headers }: HttpResponse): ApiResult<never> {
  const code = parseJson(errorResponseSchema, body)?.code;
  if (!code || HTTP_STATUS_BY_ERROR_CODE[code] !== status || status >= 500) return UNREACHABLE;

  const retryAfterSeconds = Number(headers?.get('Retry-After')) || undefined;
  return { ok: false, failure: { kind: 'refused', code, retryAfterSeconds } };
}

export function parseEmptyResponse(response: HttpResponse): ApiResult {
  return response.status === 204 ? { ok: true, value: undefined } : parseErrorResponse(response);
}

export function createJsonParser<Value>(schema: z.ZodType<Value>): ResponseParser<Value> {
  return (response) => {
    if (response.status !== 200) return parseErrorResponse(response);
    const value = parseJson(schema, response.body);
    return value === undefined ? UNREACHABLE : { ok: true, value };
  };
}

export function isRefusal(result: ApiResult<unknown>, code: ErrorCode): boolean {
  return !result.ok && result.failure.kind === 'refused' && result.failure.code === code;
}
