const MINGUO_YEAR_OFFSET = 1911;

/** Returns the 民國 year. Results below 1 are years before the republic: 0 is 民國前 1 年. */
export function toMinguoYear(gregorianYear: number): number {
  return gregorianYear - MINGUO_YEAR_OFFSET;
}

export function fromMinguoYear(minguoYear: number): number {
  return minguoYear + MINGUO_YEAR_OFFSET;
}
