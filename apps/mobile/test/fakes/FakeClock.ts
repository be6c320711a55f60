import type { Clock } from '../../src/services/Clock';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export class FakeClock implements Clock {
  constructor(private timeMs = Date.parse('2027-01-08T12:00:00.000Z')) {}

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
