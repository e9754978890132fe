export interface Clock {
  getNow(): Date;
  /** Returns the device time zone's offset east of UTC at `instant`. */
  getUtcOffsetMinutes(instant: Date): number;
  /** Calls `callback` once after `delayMilliseconds`. Returns a function that cancels the timer. */
  startTimer(delayMilliseconds: number, callback: () => void): () => void;
}

export const nativeClock: Clock = {
  getNow: () => new Date(),
  getUtcOffsetMinutes: (instant) => -instant.getTimezoneOffset(),
  startTimer(delayMilliseconds, callback) {
    const timerId = setTimeout(callback, delayMilliseconds);
    return () => clearTimeout(timerId);
  },
};
