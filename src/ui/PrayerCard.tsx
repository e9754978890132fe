import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { CardText } from './CardText';
import { Text } from './Text';
import { useCardContentWidth } from './useContentWidth';
import { useLanguage, useStrings } from './useLanguage';
import { useTheme } from './useTheme';
import type { Prayer } from '../content/guide';
import { findPrayerDate } from '../content/prayerDate';
import type { IsoDate } from '../domain/calendar/isoDate';
import { toLunarDate } from '../domain/calendar/lunarDate';
import { dateFormats } from '../i18n/dates/dateFormats';
import { preventLineBreak } from '../i18n/preventLineBreak';
import { guideStrings } from '../i18n/strings/guide';
import { getFittingFontSize, getFontStyle } from '../theme/typography';

interface PrayerCardProps {
  prayer: Prayer;
  /** The lunar date is shown as a blank when the prayer states none for this date. */
  date: IsoDate;
  /** Multiplies the size of the prayer's text. */
  magnification?: number;
}

const PLACEHOLDER = /(\{lunarDate\}|\[[^\]]+\])/;
/** Keeping a longer segment on one line would leave the previous line half empty. */
const MAX_UNBROKEN_SEGMENT_LENGTH = 4;

/** A prayer under its recipient, with the lunar date filled in and the blanks highlighted. */
export function PrayerCard({ prayer, date, magnification = 1.1 }: PrayerCardProps): ReactNode {
  const language = useLanguage();
  const strings = useStrings(guideStrings);
  const format = useStrings(dateFormats);
  const { colors, textScale } = useTheme();
  const prayerDate = useMemo(() => findPrayerDate(prayer, date), [prayer, date]);
  const text = prayer.text[language];
  const { fontSize, lineHeight } = getFontStyle('body', textScale * magnification, {
    maxFontSize: getFittingFontSize(text, useCardContentWidth()),
  });
  const sizeStyle = { fontSize, lineHeight };

  function renderBlank(description: string, key: number): ReactNode {
    return (
      <Text key={key} isBold style={[sizeStyle, { backgroundColor: colors.surfaceWarning }]}>
        {strings.formatBlank(preventLineBreak(description))}
      </Text>
    );
  }

  function renderSegment(segment: string, index: number): ReactNode {
    if (segment.startsWith('[')) return renderBlank(segment.slice(1, -1), index);
    if (segment !== '{lunarDate}') {
      return segment.length <= MAX_UNBROKEN_SEGMENT_LENGTH ? preventLineBreak(segment) : segment;
    }
    if (prayerDate === undefined) return renderBlank(strings.lunarDateBlank, index);
    const lunarDate = toLunarDate(prayerDate);
    return (
      <Text key={index} isBold style={sizeStyle}>
        {strings.formatPrayerDate(
          preventLineBreak(format.formatLunarMonth(lunarDate)),
          preventLineBreak(format.formatLunarDay(lunarDate.lunarDay)),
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
