import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../ui/useTheme';

interface EventDotProps {
  /** Filled marks a worship day, and hollow a day with only secondary events. */
  isFilled: boolean;
  color?: ColorName;
}

export const DOT_SIZE = 8;

export function EventDot({ isFilled, color = 'accent' }: EventDotProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: DOT_SIZE,
        height: DOT_SIZE,
        borderRadius: DOT_SIZE / 2,
        borderWidth: 1.5,
        borderColor: colors[color],
        backgroundColor: isFilled ? colors[color] : undefined,
      }}
    />
  );
}
