import { ApiError } from '../ApiError';

/** `count` is the number of items after the write. */
export function assertWithinLimit(count: number, maxCount: number, description: string): void {
  if (count > maxCount) {
    throw new ApiError('limit_exceeded', `the limit is ${maxCount} ${description}`);
  }
}
