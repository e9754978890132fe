import { getEventText } from '../../content/events';
import { getTermText } from '../../content/terms';
import { isActivityNote, type ActivityTermId } from '../../domain/almanac/activityIds';
import type { AlmanacDay } from '../../domain/almanac/almanacDay';
import { getWeekday } from '../../domain/calendar/isoDate';
import { toLunarDate } from '../../domain/calendar/lunarDate';
import type { Language } from '../../domain/language';
import type { FamilyDateOccurrence } from '../../domain/reminders/anniversary';
import type { WorshipSummary } from '../../domain/worship/worshipDays';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { almanacStrings } from '../../i18n/strings/almanac';
import { commonStrings } from '../../i18n/strings/common';
import { familyDateStrings } from '../../i18n/strings/familyDates';
import { speechStrings } from '../../i18n/strings/speech';
import { worshipStrings } from '../../i18n/strings/worship';

interface DaySpeechInput {
  day: AlmanacDay;
  summary: WorshipSummary;
  familyOccurrences: FamilyDateOccurrence[];
  isToday: boolean;
  language: Language;
}

const MAX_SPOKEN_ACTIVITY_COUNT = 6;

function composeDateSentence({ day, isToday, language }: DaySpeechInput): string {
  const format = dateFormats[language];
  const dates = commonStrings[language].joinPhrases([
    format.formatMonthDay(day.gregorianDate),
    format.formatWeekday(getWeekday(day.gregorianDate)),
    format.formatLabelledLunarDate(day),
  ]);
  return isToday ? speechStrings[language].formatTodayDate(dates) : dates;
}

function composeWorshipSentences({ summary, isToday, language }: DaySpeechInput): string[] {
  const strings = worshipStrings[language];
  const sentences = (summary.worshipDay?.primaryEvents ?? []).map((event) => {
    const { shortName, action } = getEventText(event.id, language);
    return speechStrings[language].formatWorship(shortName, action);
  });

  const [nextDay] = summary.upcomingDays;
  if (nextDay) {
    const { shortName, eveNote } = getEventText(nextDay.primaryEvents[0].id, language);
    const lunarDate = dateFormats[language].formatLunarDate(toLunarDate(nextDay.date));
    sentences.push(strings.formatNextSentence(lunarDate, shortName, nextDay.daysUntil));
    if (summary.eveEvent && eveNote) {
      sentences.push(strings.formatEveNote(eveNote, isToday));
    }
  }
  return sentences;
}

function composeListSentence(
  listName: string,
  termIds: readonly ActivityTermId[],
  language: Language,
): string {
  const labels = termIds
    .filter((id, index) => index < MAX_SPOKEN_ACTIVITY_COUNT || isActivityNote(id))
    .map((id) => getTermText(id, language).label);
  const items = commonStrings[language].joinItems(labels) || almanacStrings[language].emptyList;
  return speechStrings[language].formatList(listName, items);
}

/** Returns the text read aloud for a day. 忌祭祀 is omitted on a worship day. */
export function composeDaySpeech(input: DaySpeechInput): string {
  const { day, summary, familyOccurrences, language } = input;
  const almanac = almanacStrings[language];
  const unfavourable = day.unfavourable.filter((id) => id !== 'worship' || !summary.worshipDay);
  return speechStrings[language].joinSentences([
    composeDateSentence(input),
    ...familyOccurrences.map(familyDateStrings[language].formatNamedOccasion),
    ...composeWorshipSentences(input),
    composeListSentence(almanac.favourable, day.favourable, language),
    composeListSentence(almanac.unfavourable, unfavourable, language),
    almanac.formatClash(day.clashAnimal),
  ]);
}
