import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getTermText } from '../../content/terms';
import type { AlmanacDay } from '../../domain/almanac/almanacDay';
import { countDaysBetween } from '../../domain/calendar/isoDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { todayStrings } from '../../i18n/strings/today';
import { Pill } from '../../ui/Pill';
import { Pressable } from '../../ui/Pressable';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useOpenTerm } from '../../ui/useOpenTerm';

/** The solar term with its start time on its first day, and with its day number afterwards. */
export function SolarTermButton({ day }: { day: AlmanacDay }): ReactNode {
  const { id, startDate, startTime } = day.solarTermPeriod;
  const strings = useStrings(todayStrings);
  const format = useStrings(dateFormats);
  const openTerm = useOpenTerm(day.gregorianDate);
  const { label } = getTermText(id, useLanguage());

  const text = day.solarTerm
    ? strings.formatSolarTermStart(label, startTime && format.formatTime(startTime))
    : strings.formatSolarTermDay(label, countDaysBetween(startDate, day.gregorianDate) + 1);
  return (
    <Pressable label={text} onPress={() => openTerm(id)} style={styles.button}>
      <Pill text={text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-start', marginTop: -6, marginBottom: -4, paddingVertical: 6 },
});
