import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCycleNames } from './formatCycleNames';
import { SolarTermButton } from './SolarTermButton';
import { useIsDayStacked } from './useIsDayStacked';
import type { AlmanacDay } from '../../domain/almanac/almanacDay';
import { getDateParts } from '../../domain/calendar/isoDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { commonStrings } from '../../i18n/strings/common';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';

/** In the stacked layout, the years and the solar term follow 宜 and 忌 so as not to displace them. */
export function DateDetails({ day }: { day: AlmanacDay }): ReactNode {
  const language = useLanguage();
  const { joinFacts } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const isStacked = useIsDayStacked();
  if (!isStacked) return null;

  const { year } = getDateParts(day.gregorianDate);
  return (
    <>
      <Divider />
      <View accessible>
        <Text variant="caption" color="textSecondary">
          {joinFacts([format.formatYear(year), format.formatMinguoYear(year)])}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatCycleNames(day, language)}
        </Text>
      </View>
      <SolarTermButton day={day} />
    </>
  );
}
