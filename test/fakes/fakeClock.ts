import type { Clock } from '../../src/services/clock';

export interface FakeClock extends Clock {
  /** Sets the time without running timers, as when the app is suspended. */
  setTime(instant: string): void;
  /** Sets the time and runs the timers that are then due. */
  advanceTo(instant: string): void;
  /** Moves the device to another time zone. */
  setUtcOffset(utcOffsetMinutes: number): void;
}

interface Timer {
  dueTime: number;
  callback: () => void;
}

export function createFakeClock(initialInstant: string, initialUtcOffsetMinutes = 480): FakeClock {
  let utcOffsetMinutes = initialUtcOffsetMinutes;
  let currentTime = Date.parse(initialInstant);
  const timers = new Set<Timer>();
  return {
    getNow: () => new Date(currentTime),
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    createLocalInstant: (date, time) =>
      new Date(Date.parse(`${date}T${time}Z`) - utcOffsetMinutes * 60_000),
    setUtcOffset(minutes) {
      utcOffsetMinutes = minutes;
    },
    startTimer(delayMilliseconds, callback) {
      const timer = { dueTime: currentTime + delayMilliseconds, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    setTime(instant) {
      currentTime = Date.parse(instant);
    },
    advanceTo(instant) {
      currentTime = Date.parse(instant);
      for (const timer of [...timers].filter(({ dueTime }) => dueTime <= currentTime)) {
        timers.delete(timer);
        timer.callback();
      }
    },
  };
}
