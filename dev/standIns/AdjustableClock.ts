import {type Clock} from '#server/ports/Clock';

/** Follows the system clock plus an offset, or stands still at `frozenAt` plus the offset. */
export class AdjustableClock implements Clock {
  offsetMs = 0;

  constructor(private readonly frozenAt?: Date) {}

  now(): Date {
    return new Date((this.frozenAt?.getTime() ?? Date.now()) + this.offsetMs);
  }
}
