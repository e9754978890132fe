import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DOT_SIZE } from './EventDot';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../ui/useTheme';

/** A diamond, so that its shape as well as its colour differs from an EventDot. */
export function FamilyMark({ color = 'text' }: { color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: DOT_SIZE,
        height: DOT_SIZE,
        backgroundColor: colors[color],
        transform: [{ rotate: '45deg' }, { scale: 0.9 }],
      }}
    />
  );
}
