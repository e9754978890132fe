import type { ReactNode } from 'react';

import type { UpcomingGuide } from './upcomingGuides';
import { getEventText } from '../../content/events';
import { getGuide } from '../../content/guides';
import { countDaysBetween, getWeekday } from '../../domain/calendar/isoDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { commonStrings } from '../../i18n/strings/common';
import { useToday } from '../../store/useDevice';
import { GuideRow } from '../../ui/GuideRow';
import { useLanguage, useStrings } from '../../ui/useLanguage';

/** Titled with the event where the guide's title names another day, as 中元普渡 does for 鬼門開. */
export function UpcomingGuideRow({ guideId, date, eventId }: UpcomingGuide): ReactNode {
  const format = useStrings(dateFormats);
  const { joinFacts } = useStrings(commonStrings);
  const language = useLanguage();
  const { shortName } = getEventText(eventId, language);
  const { title } = getGuide(guideId);
  // English names an event and its guide in different words, so the Chinese names decide.
  const isEventInTitle = title['zh-TW'].includes(getEventText(eventId, 'zh-TW').shortName);
  const detail = isEventInTitle ? format.formatShortWeekday(getWeekday(date)) : title[language];
  const daysUntil = countDaysBetween(useToday(), date);
  return (
    <GuideRow
      guideId={guideId}
      date={date}
      title={isEventInTitle ? title[language] : shortName}
      subtitle={joinFacts([format.formatMonthDay(date), detail])}
      pill={{ text: format.formatCountdown(daysUntil) }}
    />
  );
}
