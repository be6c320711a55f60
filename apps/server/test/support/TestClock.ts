import type { Clock } from '../../src/services/Clock';
import { MS_PER_DAY } from '../../src/time';

/** Starts at the real time, and moves only when it is advanced. */
export class TestClock implements Clock {
  private timeMs = Date.now();

  getTime() {
    return this.timeMs;
  }

  advanceMs(durationMs: number) {
    this.timeMs += durationMs;
  }

  advanceDays(dayCount: number) {
    this.advanceMs(dayCount * MS_PER_DAY);
  }
}
