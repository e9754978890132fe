import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { FamilyDateBadge } from './FamilyDateBadge';
import { ListRow } from './ListRow';
import { useStrings } from './useLanguage';
import { countDaysBetween, getWeekday } from '../domain/calendar/isoDate';
import { findNextOccurrence } from '../domain/reminders/anniversary';
import type { FamilyDate } from '../domain/reminders/familyDate';
import { dateFormats } from '../i18n/dates/dateFormats';
import { familyDateStrings } from '../i18n/strings/familyDates';
import { useToday } from '../store/useDevice';

interface FamilyDateRowProps {
  familyDate: FamilyDate;
}

/** A row with the next date of `familyDate` and its countdown. Opens the editor. */
export const FamilyDateRow = memo(function FamilyDateRow(props: FamilyDateRowProps): ReactNode {
  const { familyDate } = props;
  const navigation = useNavigation();
  const strings = useStrings(familyDateStrings);
  const format = useStrings(dateFormats);
  const today = useToday();
  const date = findNextOccurrence(familyDate, today)?.date;
  const dateText = date
    ? `${format.formatMonthDay(date)} ${format.formatShortWeekday(getWeekday(date))}`
    : strings.noNextDate;
  return (
    <ListRow
      title={familyDate.name}
      subtitle={`${format.formatLunarDate(familyDate)} → ${dateText}`}
      leading={<FamilyDateBadge kind={familyDate.kind} lunarYear={familyDate.lunarYear} />}
      pill={
        date
          ? { text: format.formatCountdown(countDaysBetween(today, date)), tone: 'ink' }
          : undefined
      }
      onPress={() => navigation.navigate('FamilyDateEditor', { familyDateId: familyDate.id })}
    />
  );
});
