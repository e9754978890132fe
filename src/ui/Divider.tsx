import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './useTheme';
import type { ColorName } from '../theme/colors';

interface DividerProps {
  color?: ColorName;
  isVertical?: boolean;
}

export function Divider({ color = 'border', isVertical = false }: DividerProps): ReactNode {
  const { colors, borderWidth } = useTheme();
  const thickness = isVertical ? { width: borderWidth } : { height: borderWidth };
  return <View style={[thickness, { alignSelf: 'stretch', backgroundColor: colors[color] }]} />;
}
