import { useMemo, type ReactNode } from 'react';

import { listDisplayedDates } from './eventDates';
import { formatDateRule } from './formatDateRule';
import { ReminderToggle } from './ReminderToggle';
import { getEventText } from '../../content/events';
import {
  countDaysBetween,
  getDateParts,
  getWeekday,
  type IsoDate,
} from '../../domain/calendar/isoDate';
import { findNextRuleDate, type DateRule } from '../../domain/worship/dateRule';
import { getWorshipEventById } from '../../domain/worship/worshipEvents';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { commonStrings } from '../../i18n/strings/common';
import { eventDetailStrings } from '../../i18n/strings/eventDetail';
import type { StackScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/useDevice';
import { Card, ListCard } from '../../ui/Card';
import { StackHeader } from '../../ui/Header';
import { Headline } from '../../ui/Headline';
import { ListRow } from '../../ui/ListRow';
import { Note } from '../../ui/Note';
import { RiteLinks } from '../../ui/RiteLinks';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';

export function EventDetailScreen({
  navigation,
  route,
}: StackScreenProps<'EventDetail'>): ReactNode {
  const { eventId, date: selectedDate } = route.params;
  const language = useLanguage();
  const strings = useStrings(eventDetailStrings);
  const { joinFacts } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const today = useToday();

  const event = getWorshipEventById(eventId);
  const { name, shortName, action, description, dateNote } = getEventText(eventId, language);
  const eventDates = useMemo(
    () => listDisplayedDates(event, today, selectedDate),
    [event, today, selectedDate],
  );

  const nextDate = eventDates.find((eventDate) => eventDate >= today);
  const riteDate = selectedDate ?? nextDate;

  function openDay(date: IsoDate): void {
    navigation.popTo('Tabs', { screen: 'Today', params: { date } });
  }

  function renderDateRow(date: IsoDate): ReactNode {
    const weekday = format.formatWeekday(getWeekday(date));
    const yearName = strings.relativeYears[getDateParts(date).year - getDateParts(today).year];
    const daysUntil = countDaysBetween(today, date);
    const isNearest = date === nextDate;
    return (
      <ListRow
        key={date}
        title={format.formatDate(date)}
        subtitle={yearName && event.tier !== 'monthly' ? joinFacts([yearName, weekday]) : weekday}
        pill={
          isNearest || daysUntil < 0
            ? { text: format.formatCountdown(daysUntil), tone: isNearest ? 'accent' : 'ink' }
            : undefined
        }
        onPress={() => openDay(date)}
      />
    );
  }

  function renderVariantRow(rule: DateRule): ReactNode {
    const title = formatDateRule(rule, language);
    const date = findNextRuleDate(rule, today);
    if (date === null) return <Text key={title}>{title}</Text>;
    return (
      <ListRow
        key={title}
        title={title}
        subtitle={joinFacts([strings.nextTime, format.formatDate(date)])}
        onPress={() => openDay(date)}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={strings.kinds[event.kind]} />}>
      <ScrollBody>
        <Card tone="primary">
          <Headline
            heading={formatDateRule(event.dateRule, language)}
            title={shortName}
            subtitle={action}
          />
          {riteDate !== undefined && riteDate >= today && (
            <Text color="secondary" isBold style={{ marginTop: 4 }}>
              {joinFacts([
                format.formatMonthDay(riteDate),
                format.formatCountdown(countDaysBetween(today, riteDate)),
              ])}
            </Text>
          )}
        </Card>
        <RiteLinks guideIds={event.guideIds} date={riteDate} />
        <SectionTitle text={name === shortName ? strings.aboutTitle : name} />
        <Card>
          <Text>{description}</Text>
        </Card>
        <ReminderToggle event={event} />
        {eventDates.length > 0 && (
          <>
            <SectionTitle text={strings.datesTitle} />
            <ListCard>{eventDates.map(renderDateRow)}</ListCard>
          </>
        )}
        {event.variantDateRules && (
          <>
            <SectionTitle text={strings.variantsTitle} />
            <ListCard>{event.variantDateRules.map(renderVariantRow)}</ListCard>
          </>
        )}
        {dateNote !== undefined && <Note text={dateNote} />}
      </ScrollBody>
    </Screen>
  );
}
