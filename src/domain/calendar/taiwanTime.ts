import { getUtcDate, type IsoDate } from './isoDate';

const MILLISECONDS_PER_MINUTE = 60_000;
const TAIWAN_UTC_OFFSET_MINUTES = 480;

export function getDateAtUtcOffset(instant: Date, utcOffsetMinutes: number): IsoDate {
  return getUtcDate(instant.getTime() + utcOffsetMinutes * MILLISECONDS_PER_MINUTE);
}

/** Returns the date in UTC+8, whatever the device's time zone. */
export function getTaiwanDate(instant: Date): IsoDate {
  return getDateAtUtcOffset(instant, TAIWAN_UTC_OFFSET_MINUTES);
}

/** Returns the hour (0..23) in UTC+8. */
export function getTaiwanHour(instant: Date): number {
  return (instant.getUTCHours() + TAIWAN_UTC_OFFSET_MINUTES / 60) % 24;
}
