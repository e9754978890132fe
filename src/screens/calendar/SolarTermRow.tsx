import type { ReactNode } from 'react';

import { getTermText } from '../../content/terms';
import type { SolarTermPeriod } from '../../domain/calendar/solarTerms';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { commonStrings } from '../../i18n/strings/common';
import { DateRow } from '../../ui/DateRow';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useOpenTerm } from '../../ui/useOpenTerm';

export function SolarTermRow({ period }: { period: SolarTermPeriod }): ReactNode {
  const { id, startDate, startTime } = period;
  const language = useLanguage();
  const format = useStrings(dateFormats);
  const { joinFacts } = useStrings(commonStrings);
  const openTerm = useOpenTerm(startDate);

  const { label, gloss } = getTermText(id, language);
  // The grid shows the Chinese name in both languages, because only that fits a cell.
  const explanation = language === 'en' ? getTermText(id, 'zh-TW').label : gloss;
  return (
    <DateRow
      date={startDate}
      title={label}
      subtitle={startTime ? joinFacts([explanation, format.formatTime(startTime)]) : explanation}
      onPress={() => openTerm(id)}
    />
  );
}
