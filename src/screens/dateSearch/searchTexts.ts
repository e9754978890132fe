import { getActivityNames } from './activityChoices';
import type { SearchForm } from './searchForm';
import { getEventText } from '../../content/events';
import { getTermText } from '../../content/terms';
import type { ActivityId } from '../../domain/almanac/activityIds';
import type { AlmanacDay } from '../../domain/almanac/almanacDay';
import { getSearchFlags, type SearchFlagId } from '../../domain/almanac/searchFlags';
import type { SearchRange } from '../../domain/almanac/searchRange';
import { BRANCHES } from '../../domain/calendar/ganzhi';
import { getDateParts, type IsoDate } from '../../domain/calendar/isoDate';
import type { Language } from '../../domain/language';
import { getWorshipEvents } from '../../domain/worship/worshipEvents';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { almanacStrings } from '../../i18n/strings/almanac';
import { commonStrings } from '../../i18n/strings/common';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';

interface ResultTexts {
  /** The major festivals on the day, such as 清明, which a family may prefer to keep free. */
  festivals: string[];
  officer: string;
  clash: string;
  direction: string;
  /** The clock times of the auspicious double-hours from 05:00 to 17:00. */
  hours: string[];
  flags: string[];
}

const FIRST_DAYTIME_BRANCH_INDEX = BRANCHES.indexOf('卯');
const LAST_DAYTIME_BRANCH_INDEX = BRANCHES.indexOf('申');

export function getFlagText(
  flagId: SearchFlagId,
  language: Language,
): { label: string; gloss: string } {
  if (flagId === 'ghost-month') return dateSearchStrings[language].ghostMonth;
  return getTermText(flagId, language);
}

export function formatFullDate(date: IsoDate, language: Language): string {
  const format = dateFormats[language];
  return format.addShortWeekday(format.formatDate(date), date);
}

/** Omits the years when both dates are in the year of `today`. */
export function formatRange(range: SearchRange, today: IsoDate, language: Language): string {
  const { formatDate, formatMonthDay } = dateFormats[language];
  const dates = [range.startDate, range.endDate];
  const isThisYear = dates.every((date) => getDateParts(date).year === getDateParts(today).year);
  return dates.map(isThisYear ? formatMonthDay : formatDate).join(' – ');
}

export function formatResultsHeading(activityId: ActivityId, language: Language): string {
  const { name } = getActivityNames(activityId, language);
  return dateSearchStrings[language].results.formatHeading(name);
}

/**
 * Lists the range and each active filter. Omits family members' names, because the text is
 * rendered on a `primary` card and included in the share text.
 */
export function listConditions(form: SearchForm, today: IsoDate, language: Language): string[] {
  const { results, filters } = dateSearchStrings[language];
  const { joinItems } = commonStrings[language];
  const animals = form.excludedAnimals.map((animal) => almanacStrings[language].animals[animal]);
  return [
    formatRange(form.range, today, language),
    ...(animals.length > 0 ? [results.formatExclusion(joinItems(animals))] : []),
    ...(form.isWeekendOnly ? [filters.weekendOnly] : []),
    ...(form.isUnflaggedOnly ? [filters.unflaggedOnly] : []),
  ];
}

export function formatConditions(form: SearchForm, today: IsoDate, language: Language): string {
  return commonStrings[language].joinFacts(listConditions(form, today, language));
}

export function describeResult(
  day: AlmanacDay,
  activityId: ActivityId,
  language: Language,
): ResultTexts {
  const { results } = dateSearchStrings[language];
  const almanac = almanacStrings[language];
  return {
    festivals: getWorshipEvents(day.gregorianDate)
      .filter(({ kind, tier }) => kind === 'festival' && tier === 'major')
      .map(({ id }) => getEventText(id, language).shortName),
    officer: almanac.formatOfficer(getTermText(day.dayOfficer, language).label),
    clash: almanac.formatClash(day.clashAnimal),
    direction: almanac.formatClashDirection(day.clashDirection),
    hours: day.hours.flatMap(({ auspicious }, branchIndex) => {
      const isDaytime =
        branchIndex >= FIRST_DAYTIME_BRANCH_INDEX && branchIndex <= LAST_DAYTIME_BRANCH_INDEX;
      return auspicious && isDaytime ? [dateFormats[language].formatDoubleHour(branchIndex)] : [];
    }),
    flags: getSearchFlags(day, activityId).map((flagId) => {
      const { label, gloss } = getFlagText(flagId, language);
      return results.formatFlag(label, gloss);
    }),
  };
}
