import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { Text } from '../../ui/Text';
import { useIsRowStacked } from '../../ui/useIsRowStacked';
import { useLanguage, useStrings } from '../../ui/useLanguage';

/** Each clock time is its own text, so that a line breaks only between two of them. */
export function HoursLine({ hours }: { hours: readonly string[] }): ReactNode {
  const strings = useStrings(dateSearchStrings).results;
  const isEnglish = useLanguage() === 'en';
  const isStacked = useIsRowStacked() || isEnglish;
  return (
    <View style={!isStacked && styles.row}>
      <Text variant="caption" color="accent" isBold style={styles.name}>
        {strings.hours}
      </Text>
      <View style={[styles.row, styles.times, isEnglish && styles.englishTimes]}>
        {hours.map((clockTimes) => (
          <Text key={clockTimes} variant="caption">
            {clockTimes}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: 10 },
  name: { flexShrink: 0 },
  times: { flexShrink: 1, flexWrap: 'wrap' },
  // Wider than the space inside a clock time.
  englishTimes: { columnGap: 20 },
});
