import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { CardText } from './CardText';
import { Text } from './Text';
import { useCardContentWidth } from './useContentWidth';
import { useLanguage, useStrings } from './useLanguage';
import { useTheme } from './useTheme';
import type { Prayer } from '../content/guide';
import type { IsoDate } from '../domain/calendar/isoDate';
import { toLunarDate } from '../domain/calendar/lunarDate';
import { isSupportedDate } from '../domain/calendar/supportedRange';
import { dateFormats } from '../i18n/dates/dateFormats';
import { guideStrings } from '../i18n/strings/guide';
import { getFittingFontSize, getFontStyle } from '../theme/typography';

interface PrayerCardProps {
  prayer: Prayer;
  /** Outside the supported range, the lunar date is shown as a blank. */
  date: IsoDate;
  /** Multiplies the size of the prayer's text. */
  magnification?: number;
}

const PLACEHOLDER = /(\{lunarDate\}|\[[^\]]+\])/;
const SHORT_CHINESE_PHRASE = /^[\u4E00-\u9FFF]{2,4}$/;
const WORD_JOINER = '\u2060';

/** Keeps a phrase such as 姓名 on one line, and returns any other text unchanged. */
function preventShortPhraseBreak(text: string): string {
  return SHORT_CHINESE_PHRASE.test(text) ? [...text].join(WORD_JOINER) : text;
}

/** A prayer under its recipient, with the lunar date filled in and the blanks highlighted. */
export function PrayerCard({ prayer, date, magnification = 1.1 }: PrayerCardProps): ReactNode {
  const language = useLanguage();
  const strings = useStrings(guideStrings);
  const format = useStrings(dateFormats);
  const { colors, textScale } = useTheme();
  const text = prayer.text[language];
  const { fontSize, lineHeight } = getFontStyle('body', textScale * magnification, {
    maxFontSize: getFittingFontSize(text, useCardContentWidth()),
  });
  const sizeStyle = { fontSize, lineHeight };

  function renderBlank(description: string, key: number): ReactNode {
    return (
      <Text key={key} isBold style={[sizeStyle, { backgroundColor: colors.surfaceWarning }]}>
        {strings.formatBlank(preventShortPhraseBreak(description))}
      </Text>
    );
  }

  function renderSegment(segment: string, index: number): ReactNode {
    if (segment.startsWith('[')) return renderBlank(segment.slice(1, -1), index);
    if (segment !== '{lunarDate}') return preventShortPhraseBreak(segment);
    if (!isSupportedDate(date)) return renderBlank(strings.lunarDateBlank, index);
    const lunarDate = toLunarDate(date);
    return (
      <Text key={index} isBold style={sizeStyle}>
        {strings.formatPrayerDate(
          format.formatLunarMonth(lunarDate),
          format.formatLunarDay(lunarDate.lunarDay),
        )}
      </Text>
    );
  }

  return (
    <Card style={styles.card}>
      <CardText text={prayer.recipient[language]} color="accent" isBold role="heading" />
      <Text style={sizeStyle}>{text.split(PLACEHOLDER).map(renderSegment)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 } });
