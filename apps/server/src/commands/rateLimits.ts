import { ApiError } from '../ApiError';
import { MS_PER_SECOND } from '../time';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Returns the time until one more event fits in the sliding window, or 0 when it fits at `nowMs`. */
function computeDelayMs(
  descendingTimesMs: number[],
  { maxCount, windowMs }: RateLimit,
  nowMs: number,
): number {
  const blockingTimeMs = descendingTimesMs[maxCount - 1];
  if (blockingTimeMs === undefined) return 0;
  return Math.max(0, blockingTimeMs + windowMs - nowMs);
}

/** Throws `rate_limited`, with the longest delay, unless one more event fits in each of `limits`. */
export function assertBelowRateLimits(
  events: { createdAt: string }[],
  limits: RateLimit[],
  nowMs: number,
): void {
  const descendingTimesMs = events
    .map(({ createdAt }) => Date.parse(createdAt))
    .sort((first, second) => second - first);
  const delaysMs = limits.map((limit) => computeDelayMs(descendingTimesMs, limit, nowMs));
  const retryAfterSeconds = Math.ceil(Math.max(...delaysMs) / MS_PER_SECOND);
  if (retryAfterSeconds > 0) {
    throw new ApiError('rate_limited', `retry in ${retryAfterSeconds} s`, { retryAfterSeconds });
  }
}
