import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { EventEntry } from './calendarEntries';
import { getEventText } from '../../content/events';
import { countDaysBetween } from '../../domain/calendar/isoDate';
import { toLunarDate } from '../../domain/calendar/lunarDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { useToday } from '../../store/useDevice';
import { DateRow } from '../../ui/DateRow';
import { useLanguage, useStrings } from '../../ui/useLanguage';

export function EventRow({ date, event, isPrimary }: EventEntry): ReactNode {
  const navigation = useNavigation();
  const format = useStrings(dateFormats);
  const { name } = getEventText(event.id, useLanguage());
  const daysUntil = countDaysBetween(useToday(), date);
  const isImminent = daysUntil === 0 || daysUntil === 1;
  return (
    <DateRow
      date={date}
      title={name}
      subtitle={format.formatLunarDate(toLunarDate(date))}
      isSecondary={!isPrimary}
      pill={isImminent ? { text: format.formatCountdown(daysUntil) } : undefined}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id, date })}
    />
  );
}
