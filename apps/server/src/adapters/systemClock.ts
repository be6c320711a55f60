import type { Clock } from '../services/Clock';

export const systemClock: Clock = { getTime: () => Date.now() };
