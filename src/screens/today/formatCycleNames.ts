import type { AlmanacDay } from '../../domain/almanac/almanacDay';
import type { Language } from '../../domain/language';
import { almanacStrings } from '../../i18n/strings/almanac';
import { todayStrings } from '../../i18n/strings/today';

/** Returns the 干支 of the year and the day, as in 農曆・丙午馬年・壬寅日. */
export function formatCycleNames(day: AlmanacDay, language: Language): string {
  const { formatYearName, formatDayName } = almanacStrings[language];
  return todayStrings[language].formatCycleNames(
    formatYearName(day.ganzhiYear, day.yearAnimal),
    formatDayName(day.ganzhiDay),
  );
}
