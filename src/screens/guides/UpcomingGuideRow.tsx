import type { ReactNode } from 'react';

import type { UpcomingGuide } from './upcomingGuides';
import { getEventText } from '../../content/events';
import { countDaysBetween } from '../../domain/calendar/isoDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { commonStrings } from '../../i18n/strings/common';
import { useToday } from '../../store/useDevice';
import { GuideRow } from '../../ui/GuideRow';
import { useLanguage, useStrings } from '../../ui/useLanguage';

export function UpcomingGuideRow({ guideId, date, eventId }: UpcomingGuide): ReactNode {
  const format = useStrings(dateFormats);
  const { joinFacts } = useStrings(commonStrings);
  const { shortName } = getEventText(eventId, useLanguage());
  const daysUntil = countDaysBetween(useToday(), date);
  return (
    <GuideRow
      guideId={guideId}
      date={date}
      subtitle={joinFacts([format.formatMonthDay(date), shortName])}
      pill={{ text: format.formatCountdown(daysUntil) }}
    />
  );
}
