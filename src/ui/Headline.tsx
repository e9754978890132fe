import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Censer } from './Censer';
import { Text } from './Text';
import { useCardContentWidth } from './useContentWidth';
import { useIsRowStacked } from './useIsRowStacked';
import { useLanguage } from './useLanguage';
import { getFittingFontSize } from '../theme/typography';

interface HeadlineProps {
  heading: string;
  title: string;
  subtitle: string;
}

const CENSER_SIZE = 92;
const MIN_WIDTH_WITH_CENSER = 300;

/** The top of a `primary` Card. The censer is omitted where the text needs its width. */
export function Headline({ heading, title, subtitle }: HeadlineProps): ReactNode {
  const isStacked = useIsRowStacked();
  const isEnglish = useLanguage() === 'en';
  const cardWidth = useCardContentWidth();
  const hasCenser = !isStacked && cardWidth >= MIN_WIDTH_WITH_CENSER;
  const textWidth = hasCenser ? cardWidth - CENSER_SIZE : cardWidth;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label" color="secondary" role="heading">
          {heading}
        </Text>
        <Text
          variant={isEnglish ? 'sectionTitle' : 'display'}
          color="onPrimary"
          maxFontSize={getFittingFontSize(title, textWidth)}
        >
          {title}
        </Text>
        <Text color="onPrimary">{subtitle}</Text>
      </View>
      {hasCenser && <Censer size={CENSER_SIZE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
