import { ApiError } from '../ApiError';
import { MS_PER_SECOND } from '../time';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** `count` is the number of items after the write. */
export function assertWithinLimit(count: number, maxCount: number, description: string): void {
  if (count > maxCount) {
    throw new ApiError('limit_exceeded', `the limit is ${maxCount} ${description}`);
  }
}

/** Throws `rate_limited` unless one more event fits in the sliding window that ends at `nowMs`. */
export function assertBelowRateLimit(
  events: { createdAt: string }[],
  { maxCount, windowMs }: RateLimit,
  nowMs: number,
): void {
  const descendingTimesMs = events
    .map(({ createdAt }) => Date.parse(createdAt))
    .sort((first, second) => second - first);
  const blockingTimeMs = descendingTimesMs[maxCount - 1] ?? -Infinity;
  const remainingMs = blockingTimeMs + windowMs - nowMs;
  if (remainingMs <= 0) return;

  throw new ApiError('rate_limited', `the limit is ${maxCount} in ${windowMs / MS_PER_SECOND} s`, {
    retryAfterSeconds: Math.ceil(remainingMs / MS_PER_SECOND),
  });
}
