import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Moon from 'lucide-react-native/icons/moon';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UpcomingRow } from './UpcomingRow';
import { WorshipDayBlock } from './WorshipDayBlock';
import { getEventText } from '../../content/events';
import type { IsoDate } from '../../domain/calendar/isoDate';
import type { WorshipSummary } from '../../domain/worship/worshipDays';
import { getWorshipEvents, type WorshipEvent } from '../../domain/worship/worshipEvents';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { preventLineBreak } from '../../i18n/preventLineBreak';
import { commonStrings } from '../../i18n/strings/common';
import { worshipStrings } from '../../i18n/strings/worship';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';

interface WorshipCardProps {
  date: IsoDate;
  isToday: boolean;
  summary: WorshipSummary;
}

export function WorshipCard({ date, isToday, summary }: WorshipCardProps): ReactNode {
  const { worshipDay, secondaryEvents, upcomingDays, eveEvent, isFeastBeforeTouya } = summary;
  const navigation = useNavigation();
  const language = useLanguage();
  const strings = useStrings(worshipStrings);
  const { joinItems } = useStrings(commonStrings);
  const monthDay = useStrings(dateFormats).formatMonthDay(date);

  function listNames(events: WorshipEvent[]): string[] {
    return events.map((event) => getEventText(event.id, language).shortName);
  }

  /** Opens the event when `eventDate` has only one, and the list of its events otherwise. */
  function openEvents(eventDate: IsoDate): void {
    const [firstEvent, ...otherEvents] = getWorshipEvents(eventDate);
    if (firstEvent && otherEvents.length === 0) {
      navigation.navigate('EventDetail', { eventId: firstEvent.id, date: eventDate });
    } else {
      navigation.navigate('DayEvents', { date: eventDate });
    }
  }

  function renderEveNote(event: WorshipEvent): ReactNode {
    const { eveNote = '' } = getEventText(event.id, language);
    return (
      <View style={styles.eveNote}>
        <Icon source={Moon} color="secondary" size={18} />
        <Text variant="caption" color="secondary" isBold>
          {strings.formatEveNote(eveNote, isToday)}
        </Text>
      </View>
    );
  }

  function renderSecondaryRow(): ReactNode {
    const text = strings.formatSecondaryEvents(joinItems(listNames(secondaryEvents)), isToday);
    return (
      <>
        <Divider color="dividerOnPrimary" />
        <Pressable label={text} onPress={() => openEvents(date)} style={styles.secondaryRow}>
          <Text variant="caption" color="onPrimary">
            {text}
          </Text>
          <Icon source={ChevronRight} color="onPrimary" size={20} />
        </Pressable>
      </>
    );
  }

  return (
    <Card tone="primary" style={styles.card}>
      {worshipDay ? (
        <WorshipDayBlock
          worshipDay={worshipDay}
          heading={isToday ? strings.todayHeading : strings.formatDateHeading(monthDay)}
          sameDayNames={joinItems(
            listNames([...worshipDay.primaryEvents.slice(1), ...secondaryEvents]).map(
              preventLineBreak,
            ),
          )}
          isFeastBeforeTouya={isFeastBeforeTouya}
          onOpenEvents={() => openEvents(date)}
        />
      ) : (
        <Text variant="label" color="secondary" role="heading">
          {isToday ? strings.upcomingHeading : strings.formatUpcomingHeading(monthDay)}
        </Text>
      )}
      {upcomingDays.map((upcomingDay, index) => (
        <Fragment key={upcomingDay.date}>
          {(worshipDay !== null || index > 0) && <Divider color="dividerOnPrimary" />}
          <UpcomingRow
            upcomingDay={upcomingDay}
            isFromToday={isToday}
            variant={worshipDay ? 'afterWorshipDay' : index === 0 ? 'first' : 'later'}
            onPress={() => openEvents(upcomingDay.date)}
          />
          {index === 0 && eveEvent && renderEveNote(eveEvent)}
        </Fragment>
      ))}
      {upcomingDays.length === 0 && (
        <Text color="onPrimary" style={styles.endNote}>
          {strings.noUpcomingDays}
        </Text>
      )}
      {!worshipDay && secondaryEvents.length > 0 && renderSecondaryRow()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingBottom: 0 },
  eveNote: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingBottom: 10 },
  secondaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 4,
  },
  endNote: { paddingVertical: 12 },
});
