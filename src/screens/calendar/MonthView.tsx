import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CalendarViewProps } from './calendarViewProps';
import { EventRow, getOccurrenceKey } from './EventRow';
import { MonthGrid } from './MonthGrid';
import { PeriodStepper } from './PeriodStepper';
import { SolarTermRow } from './SolarTermRow';
import { getMonthEnd, getMonthStart } from '../../domain/calendar/isoDate';
import { toLunarDate } from '../../domain/calendar/lunarDate';
import { getSolarTermsOfMonth } from '../../domain/calendar/solarTerms';
import { clampToSupportedRange } from '../../domain/calendar/supportedRange';
import { listEventOccurrences, type EventOccurrence } from '../../domain/worship/worshipEvents';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { calendarStrings } from '../../i18n/strings/calendar';
import { useToday } from '../../store/useDevice';
import { Button } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SectionTitle } from '../../ui/SectionTitle';
import { SwipeArea } from '../../ui/SwipeArea';
import { useStrings } from '../../ui/useLanguage';

export function MonthView({ date, header, onSelectDate }: CalendarViewProps): ReactNode {
  const strings = useStrings(calendarStrings);
  const format = useStrings(dateFormats);
  const today = useToday();

  const monthStart = getMonthStart(date);
  const monthEnd = getMonthEnd(date);
  const isCurrentMonth = today >= monthStart && today <= monthEnd;
  const occurrences = useMemo(
    () => listEventOccurrences(monthStart, monthEnd),
    [monthStart, monthEnd],
  );
  const firstListedDate = isCurrentMonth ? today : monthStart;
  const upcomingOccurrences = occurrences.filter((item) => item.date >= firstListedDate);
  const pastOccurrences = occurrences.filter((item) => item.date < firstListedDate);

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
          <Card style={styles.gridCard}>
            <PeriodStepper
              title={format.formatYearMonth(date)}
              subtitle={format.formatLunarMonthRange(
                toLunarDate(monthStart),
                toLunarDate(monthEnd),
              )}
              previous={{ label: strings.previousMonth, date: getMonthStart(date, -1) }}
              next={{ label: strings.nextMonth, date: getMonthStart(date, 1) }}
              onSelectDate={onSelectDate}
            />
            <MonthGrid monthStart={monthStart} occurrences={occurrences} />
          </Card>
        </SwipeArea>
        {upcomingOccurrences.length > 0 && <EventCard occurrences={upcomingOccurrences} />}
        <SectionTitle text={strings.solarTermsTitle} />
        <ListCard>
          {getSolarTermsOfMonth(date).map((period) => (
            <SolarTermRow key={period.id} period={period} />
          ))}
        </ListCard>
        {pastOccurrences.length > 0 && (
          <>
            <SectionTitle text={strings.pastEvents} />
            <EventCard occurrences={pastOccurrences} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

function EventCard({ occurrences }: { occurrences: EventOccurrence[] }): ReactNode {
  return (
    <ListCard>
      {occurrences.map((occurrence) => (
        <EventRow key={getOccurrenceKey(occurrence)} {...occurrence} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  gridCard: { paddingHorizontal: 0, paddingVertical: 8 },
});
