import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventDot } from './EventDot';
import { FamilyMark } from './FamilyMark';
import { calendarStrings } from '../../i18n/strings/calendar';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';

function LegendItem({ mark, text }: { mark: ReactNode; text: string }): ReactNode {
  return (
    <View style={styles.item}>
      {mark}
      <Text variant="small" color="textSecondary">
        {text}
      </Text>
    </View>
  );
}

export function MonthLegend({ hasFamilyDates }: { hasFamilyDates: boolean }): ReactNode {
  const strings = useStrings(calendarStrings);
  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem mark={<EventDot isFilled />} text={strings.worshipDayLegend} />
      <LegendItem mark={<EventDot isFilled={false} />} text={strings.otherEventLegend} />
      {hasFamilyDates && <LegendItem mark={<FamilyMark />} text={strings.familyDateLegend} />}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 12 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
