import type { ErrorCode } from '@property-visit-notes/protocol';
import type { z } from 'zod';

/** The fake backend's equivalent of a 4xx response. */
export class RefusalError extends Error {
  constructor(readonly code: ErrorCode) {
    super(`request refused with code ${code}`);
  }
}

export function assertOrRefuse(condition: unknown, code: ErrorCode): asserts condition {
  if (!condition) throw new RefusalError(code);
}

export function parseRequest<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  assertOrRefuse(result.success, 'validation_failed');
  return result.data;
}
