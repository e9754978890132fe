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
import { getFittingFontSize } from '../theme/typography';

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

/** A tappable row of a ListCard. The pill moves below the text when they do not fit side by side. */
export function ListRow(props: ListRowProps): ReactNode {
  const { title, onPress, subtitle, leading, leadingLabel, pill, isSecondary = false } = props;
  const { joinPhrases } = useStrings(commonStrings);
  const { isLargeText } = useTheme();
  const isCompactTitle = useLanguage() === 'en' || isSecondary;
  const textWidth = useCardContentWidth() - TRAILING_WIDTH - (leading ? MAX_LEADING_WIDTH : 0);
  const maxTitleFontSize = getFittingFontSize(title, textWidth);
  const phrases = [leadingLabel, title, subtitle, pill?.text].filter((text) => text !== undefined);
  return (
    <Pressable
      label={joinPhrases(phrases)}
      onPress={onPress}
      style={[styles.row, isLargeText && styles.largeTextRow]}
    >
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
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
  texts: { maxWidth: '100%' },
});
