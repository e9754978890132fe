import type { ReactNode } from 'react';

import { formatCycleNames } from './formatCycleNames';
import type { AlmanacDay } from '../../domain/almanac/almanacDay';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { commonStrings } from '../../i18n/strings/common';
import { getLineFittingFontSize } from '../../theme/typography';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useOpenTerm } from '../../ui/useOpenTerm';

interface LunarDateButtonProps {
  day: AlmanacDay;
  width: number;
  /** When true, DateDetails shows the 干支 instead. */
  isStacked: boolean;
}

const TWO_LINE_FONT_SIZE = 20;

export function LunarDateButton({ day, width, isStacked }: LunarDateButtonProps): ReactNode {
  const language = useLanguage();
  const { joinPhrases } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const openTerm = useOpenTerm(day.gregorianDate);

  const cycleNames = formatCycleNames(day, language);
  const lunarDate = isStacked ? format.formatLabelledLunarDate(day) : format.formatLunarDate(day);

  return (
    <Pressable
      label={joinPhrases(isStacked ? [lunarDate] : [cycleNames, lunarDate])}
      onPress={() => openTerm(day.isLeapMonth ? 'leap-month' : 'ganzhi')}
    >
      {!isStacked && (
        <Text variant="caption" color="textSecondary">
          {cycleNames}
        </Text>
      )}
      {language === 'en' ? (
        <Text variant="sectionTitle" maxFontSize={isStacked ? undefined : TWO_LINE_FONT_SIZE}>
          {isStacked || day.isLeapMonth ? lunarDate : lunarDate.replace('month ', 'month\n')}
        </Text>
      ) : (
        <Text variant="display" maxFontSize={getLineFittingFontSize(lunarDate, width)}>
          {lunarDate}
        </Text>
      )}
    </Pressable>
  );
}
