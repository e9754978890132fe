import { addDays, isIsoDate, type IsoDate } from './isoDate';

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;
export const MIN_DATE: IsoDate = `${MIN_YEAR}-01-01`;
export const MAX_DATE: IsoDate = `${MAX_YEAR}-12-31`;

export function isSupportedDate(date: string): boolean {
  return date >= MIN_DATE && date <= MAX_DATE && isIsoDate(date);
}

export function assertSupportedDate(date: string): void {
  if (!isSupportedDate(date)) {
    throw new RangeError(`date must be in ${MIN_DATE}..${MAX_DATE}, received ${date}`);
  }
}

export function clampToSupportedRange(date: IsoDate): IsoDate {
  if (date < MIN_DATE) return MIN_DATE;
  return date > MAX_DATE ? MAX_DATE : date;
}

/** Yields the supported dates from `startDate` to `endDate`, both inclusive. */
export function* iterateDates(startDate: IsoDate, endDate = MAX_DATE): Generator<IsoDate> {
  const firstDate = startDate < MIN_DATE ? MIN_DATE : startDate;
  for (let date = firstDate; date <= endDate && date <= MAX_DATE; date = addDays(date, 1)) {
    yield date;
  }
}
