import Undo2 from 'lucide-react-native/icons/undo-2';
import { useDeferredValue, type ReactNode } from 'react';

import {
  isFamilyEntry,
  getEntryKey,
  useCalendarEntries,
  type CalendarEntry,
} from './calendarEntries';
import type { CalendarViewProps } from './calendarViewProps';
import { DayCell } from './DayCell';
import { EntryRow } from './EntryRow';
import { MonthLegend } from './MonthLegend';
import { SolarTermRow } from './SolarTermRow';
import { getMonthEnd, getMonthStart } from '../../domain/calendar/isoDate';
import { toLunarDate } from '../../domain/calendar/lunarDate';
import { getSolarTermsOfMonth } from '../../domain/calendar/solarTerms';
import { clampToSupportedRange } from '../../domain/calendar/supportedRange';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { calendarStrings } from '../../i18n/strings/calendar';
import { useToday } from '../../store/useDevice';
import { BelowFold } from '../../ui/BelowFold';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { MonthCard } from '../../ui/MonthCard';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SectionTitle } from '../../ui/SectionTitle';
import { SwipeArea } from '../../ui/SwipeArea';
import { useStrings } from '../../ui/useLanguage';

/** The most rows that a phone shows below the grid without scrolling. */
const FIRST_SCREEN_ROW_COUNT = 4;

export function MonthView({ date, header, onSelectDate }: CalendarViewProps): ReactNode {
  const strings = useStrings(calendarStrings);
  const format = useStrings(dateFormats);
  const today = useToday();

  const monthStart = getMonthStart(date);
  const monthEnd = getMonthEnd(date);
  const isCurrentMonth = today >= monthStart && today <= monthEnd;
  const entries = useCalendarEntries(monthStart, monthEnd);
  const firstListedDate = isCurrentMonth ? today : monthStart;
  const upcomingEntries = entries.filter((entry) => entry.date >= firstListedDate);
  const pastEntries = entries.filter((entry) => entry.date < firstListedDate);

  return (
    <Screen
      header={header}
      footer={
        !isCurrentMonth && (
          <Button
            label={strings.returnToThisMonth}
            icon={Undo2}
            onPress={() => onSelectDate(today)}
          />
        )
      }
    >
      <ScrollBody scrollResetKey={monthStart}>
        <SwipeArea
          testID="month-swipe"
          onSwipe={(step) => onSelectDate(clampToSupportedRange(getMonthStart(date, step)))}
        >
          <MonthCard
            date={date}
            subtitle={format.formatLunarMonthRange(toLunarDate(monthStart), toLunarDate(monthEnd))}
            onChangeMonth={onSelectDate}
            renderDay={(cellDate, width) => (
              <DayCell
                date={cellDate}
                entries={entries.filter((entry) => entry.date === cellDate)}
                width={width}
              />
            )}
          >
            <MonthLegend hasFamilyDates={entries.some(isFamilyEntry)} />
          </MonthCard>
        </SwipeArea>
        {upcomingEntries.length > 0 && (
          <EntryCard key={`${monthStart} upcoming`} entries={upcomingEntries} />
        )}
        <BelowFold key={monthStart}>
          <SectionTitle text={strings.solarTermsTitle} />
          <ListCard>
            {getSolarTermsOfMonth(date).map((period) => (
              <SolarTermRow key={period.id} period={period} />
            ))}
          </ListCard>
          {pastEntries.length > 0 && (
            <>
              <SectionTitle text={strings.pastEvents} />
              <EntryCard entries={pastEntries} />
            </>
          )}
        </BelowFold>
      </ScrollBody>
    </Screen>
  );
}

/** Mounts the rows after FIRST_SCREEN_ROW_COUNT in a background render. */
function EntryCard({ entries }: { entries: CalendarEntry[] }): ReactNode {
  const rowCount = useDeferredValue(Infinity, FIRST_SCREEN_ROW_COUNT);
  return (
    <ListCard>
      {entries.slice(0, rowCount).map((entry) => (
        <EntryRow key={getEntryKey(entry)} entry={entry} />
      ))}
    </ListCard>
  );
}
