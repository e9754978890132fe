import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Pill } from './Pill';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useCardContentWidth } from './useContentWidth';
import { useLanguage, useStrings } from './useLanguage';
import { useTheme } from './useTheme';
import type { Tone } from './useTone';
import { commonStrings } from '../i18n/strings/common';
import { getFittingFontSize, getFontSize } from '../theme/typography';

interface ListRowProps {
  title: string;
  onPress: () => void;
  subtitle?: string;
  /** At most 52 wide. */
  leading?: ReactNode;
  /** What a screen reader says for `leading`. */
  leadingLabel?: string;
  pill?: { text: string; tone?: Tone };
  /** Sets the title in regular weight. */
  isSecondary?: boolean;
  trailingIcon?: IconSource;
}

/** Both include the gap to the text. */
const TRAILING_WIDTH = 34;
const MAX_LEADING_WIDTH = 62;
/** With less room beside `leading`, each title would shrink to a different size. */
const MIN_TITLE_EM_WIDTH = 6;

/** A tappable row of a ListCard. The pill moves below the text when they do not fit side by side. */
export function ListRow(props: ListRowProps): ReactNode {
  const { title, onPress, subtitle, leading, leadingLabel, pill, isSecondary = false } = props;
  const { joinPhrases } = useStrings(commonStrings);
  const { isLargeText, textScale } = useTheme();
  const isCompactTitle = useLanguage() === 'en' || isSecondary;
  const rowWidth = useCardContentWidth() - TRAILING_WIDTH;
  const isLeadingAbove =
    rowWidth - MAX_LEADING_WIDTH < MIN_TITLE_EM_WIDTH * getFontSize('rowTitle', textScale);
  const textWidth = leading && !isLeadingAbove ? rowWidth - MAX_LEADING_WIDTH : rowWidth;
  const maxTitleFontSize = getFittingFontSize(title, textWidth);
  const phrases = [leadingLabel, title, subtitle, pill?.text].filter((text) => text !== undefined);
  return (
    <Pressable
      label={joinPhrases(phrases)}
      onPress={onPress}
      style={[styles.row, isLargeText && styles.largeTextRow]}
    >
      {!isLeadingAbove && leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          {isLeadingAbove && leading && <View style={styles.leadingAbove}>{leading}</View>}
          <Text
            variant={isCompactTitle ? 'body' : 'rowTitle'}
            isBold={!isSecondary}
            maxFontSize={maxTitleFontSize}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSize={Math.min(getFittingFontSize(subtitle, textWidth), maxTitleFontSize)}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {pill && <Pill text={pill.text} tone={pill.tone} />}
      </View>
      <Icon source={props.trailingIcon ?? ChevronRight} color="textSecondary" size={20} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  largeTextRow: { gap: 8 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  leadingAbove: { alignItems: 'flex-start', marginBottom: 4 },
  texts: { maxWidth: '100%' },
});
