import type { IsoDate } from '../domain/calendar/isoDate';
import { createLocalInstant } from '../domain/calendar/localTime';

export interface Clock {
  getNow(): Date;
  /** Returns the device time zone's offset east of UTC at `instant`. */
  getUtcOffsetMinutes(instant: Date): number;
  /** Returns the instant of `time` (`HH:mm`) on `date` in the device's time zone. */
  createLocalInstant(date: IsoDate, time: string): Date;
  /** Calls `callback` once after `delayMilliseconds`. Returns a function that cancels the timer. */
  startTimer(delayMilliseconds: number, callback: () => void): () => void;
}

export const nativeClock: Clock = {
  getNow: () => new Date(),
  getUtcOffsetMinutes: (instant) => -instant.getTimezoneOffset(),
  createLocalInstant,
  startTimer(delayMilliseconds, callback) {
    const timerId = setTimeout(callback, delayMilliseconds);
    return () => clearTimeout(timerId);
  },
};
