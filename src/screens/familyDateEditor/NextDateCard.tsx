import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween, getWeekday } from '../../domain/calendar/isoDate';
import { toLunarDate } from '../../domain/calendar/lunarDate';
import { findNextOccurrence, type FamilyDateSchedule } from '../../domain/reminders/anniversary';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { familyDateEditorStrings } from '../../i18n/strings/familyDateEditor';
import { familyDateStrings } from '../../i18n/strings/familyDates';
import { useToday } from '../../store/useDevice';
import { Card } from '../../ui/Card';
import { FactLine } from '../../ui/FactLine';
import { Note } from '../../ui/Note';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { useCardContentWidth } from '../../ui/useContentWidth';
import { useStrings } from '../../ui/useLanguage';

/** The next date of `schedule`, with the reason when it is not the stored lunar date. */
export function NextDateCard({ schedule }: { schedule: FamilyDateSchedule }): ReactNode {
  const strings = useStrings(familyDateEditorStrings);
  const { noNextDate } = useStrings(familyDateStrings);
  const format = useStrings(dateFormats);
  const cardWidth = useCardContentWidth();
  const today = useToday();
  const anniversary = findNextOccurrence(schedule, today);
  if (anniversary === null) return <Note text={noNextDate} />;

  const { date } = anniversary;
  return (
    <Card style={styles.card}>
      <View accessible>
        <View style={styles.titleLine}>
          <Text isBold>{strings.nextDateTitle}</Text>
          <Pill
            text={format.formatCountdown(countDaysBetween(today, date))}
            tone={schedule.kind === 'deathAnniversary' ? 'ink' : 'accent'}
          />
        </View>
        <FactLine
          facts={[format.formatDate(date)]}
          availableWidth={cardWidth}
          variant="screenTitle"
        />
        <FactLine
          facts={[
            format.formatWeekday(getWeekday(date)),
            format.formatLabelledLunarDate(toLunarDate(date)),
          ]}
          availableWidth={cardWidth}
          color="textSecondary"
        />
      </View>
      {anniversary.isFirstDeathAnniversary && <Note text={strings.firstDeathAnniversaryNote} />}
      {anniversary.usesRegularMonth && <Note text={strings.regularMonthNote} />}
      {anniversary.usesDay29 && <Note text={strings.day29Note} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
