import type { ReactNode } from 'react';

import type { Prayer } from '../../content/guide';
import { findPrayerDate } from '../../content/prayerDate';
import type { IsoDate } from '../../domain/calendar/isoDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { guideStrings } from '../../i18n/strings/guide';
import { speechStrings } from '../../i18n/strings/speech';
import { PrayerCard } from '../../ui/PrayerCard';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';

interface PrayersSectionProps {
  prayers: Prayer[];
  date: IsoDate;
}

export function PrayersSection({ prayers, date }: PrayersSectionProps): ReactNode {
  const strings = useStrings(guideStrings);
  const { joinSentences } = useStrings(speechStrings);
  const format = useStrings(dateFormats);
  const dateHints = prayers.some(
    (prayer) => prayer.eventId === undefined && findPrayerDate(prayer, date),
  )
    ? [strings.formatPrayerDateHint(format.formatMonthDay(date))]
    : [];
  return (
    <>
      <SectionTitle text={strings.prayersTitle} />
      <Text variant="caption" color="textSecondary">
        {joinSentences([strings.anyLanguage, ...dateHints])}
      </Text>
      {prayers.map((prayer, index) => (
        <PrayerCard key={index} prayer={prayer} date={date} />
      ))}
    </>
  );
}
