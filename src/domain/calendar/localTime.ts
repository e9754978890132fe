import { getDateParts, type IsoDate } from './isoDate';

interface TimeParts {
  /** 0..23 */
  hour: number;
  minute: number;
}

/** `time` is `HH:mm`. */
export function getTimeParts(time: string): TimeParts {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns `time` (`HH:mm`) moved by `minuteCount`, wrapping at midnight. */
export function addMinutes(time: string, minuteCount: number): string {
  const { hour, minute } = getTimeParts(time);
  return new Date(Date.UTC(2000, 0, 1, hour, minute + minuteCount)).toISOString().slice(11, 16);
}

/**
 * Returns the instant of `time` (`HH:mm`) on `date` in the device's time zone. Under daylight
 * saving, a skipped time moves forward by the gap and a repeated time takes its first occurrence.
 */
export function createLocalInstant(date: IsoDate, time: string): Date {
  const { year, month, day } = getDateParts(date);
  const { hour, minute } = getTimeParts(time);
  return new Date(year, month - 1, day, hour, minute);
}
