import { addMilliseconds } from '@dinfa/core';
import type { Clock } from '../../src/common/clock';

export class FakeClock implements Clock {
  /** 10:20 in Bangkok. */
  now = new Date('2027-01-07T03:20:00Z');

  getNow() {
    return this.now;
  }

  advanceTime(durationMs: number) {
    this.now = addMilliseconds(this.now, durationMs);
  }
}
