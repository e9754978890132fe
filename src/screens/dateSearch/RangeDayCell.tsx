import type { ReactNode } from 'react';

import type { SearchRange } from '../../domain/almanac/searchRange';
import type { IsoDate } from '../../domain/calendar/isoDate';
import { MonthCell } from '../../ui/MonthCell';
import { useTheme } from '../../ui/useTheme';

interface RangeDayCellProps {
  date: IsoDate;
  range: SearchRange;
  width: number;
  onPress: () => void;
}

export function RangeDayCell({ date, range, width, onPress }: RangeDayCellProps): ReactNode {
  const { colors, tintBorderWidth } = useTheme();
  const isInside = date > range.startDate && date < range.endDate;
  return (
    <MonthCell
      date={date}
      width={width}
      isHighlighted={date === range.startDate || date === range.endDate}
      onPress={onPress}
      style={
        isInside && {
          backgroundColor: colors.surfaceAccent,
          borderColor: colors.accent,
          borderBottomWidth: tintBorderWidth,
        }
      }
    />
  );
}
