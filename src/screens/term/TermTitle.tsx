import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTermText } from '../../content/terms';
import type { TermId } from '../../domain/almanac/termIds';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { getFittingFontSize } from '../../theme/typography';
import { Text } from '../../ui/Text';
import { useContentWidth } from '../../ui/useContentWidth';
import { useLanguage } from '../../ui/useLanguage';

/** The term with its 注音 in Chinese, and with its Chinese characters in English. */
export function TermTitle({ termId }: { termId: TermId }): ReactNode {
  const { label, zhuyin } = getTermText(termId, useLanguage());
  const titleWidth = useContentWidth() - MIN_TARGET_SIZE - 8;
  const readings = zhuyin?.split(' ') ?? [getTermText(termId, 'zh-TW').label];
  return (
    <>
      <Text
        variant={zhuyin ? 'display' : 'screenTitle'}
        role="heading"
        maxFontSize={getFittingFontSize(label, titleWidth)}
      >
        {label}
      </Text>
      <View aria-hidden style={styles.readings}>
        {readings.map((reading, index) => (
          <Text key={index} color="textSecondary">
            {reading}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
