import type { SearchForm } from './searchForm';
import {
  describeResult,
  formatConditions,
  formatFullDate,
  formatResultsHeading,
} from './searchTexts';
import { getAlmanacDay } from '../../domain/almanac/almanacDay';
import type { SearchResult } from '../../domain/almanac/dateSearch';
import type { IsoDate } from '../../domain/calendar/isoDate';
import type { Language } from '../../domain/language';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { commonStrings } from '../../i18n/strings/common';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';

interface ShareInput {
  form: SearchForm;
  results: readonly SearchResult[];
  today: IsoDate;
  language: Language;
}

/** Returns plain text with one paragraph for each result. */
export function composeShareText({ form, results, today, language }: ShareInput): string {
  const strings = dateSearchStrings[language].results;
  const { appName, joinFacts, joinItems } = commonStrings[language];

  const resultParagraphs = results.map(({ gregorianDate }) => {
    const day = getAlmanacDay(gregorianDate);
    const texts = describeResult(day, form.activityId, language);
    const lunarDate = dateFormats[language].formatLabelledLunarDate(day);
    return [
      formatFullDate(gregorianDate, language),
      joinFacts([lunarDate, ...texts.festivals, texts.officer, texts.clash, texts.direction]),
      `${strings.hours} ${joinItems(texts.hours)}`,
      ...texts.flags.map((flag) => `${strings.caution} ${flag}`),
    ];
  });
  const paragraphs = [
    [formatResultsHeading(form.activityId, language), formatConditions(form, today, language)],
    ...resultParagraphs,
    [joinFacts([appName, strings.disclaimer])],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
