import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './useTheme';
import type { ColorName } from '../theme/colors';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  /** At text scale 1. */
  size?: number;
}

const MAX_ICON_SCALE = 1.25;

/** A decorative icon: the enclosing control carries the accessible name. */
export function Icon({ source: Source, color = 'text', size = 22 }: IconProps): ReactNode {
  const { colors, textScale } = useTheme();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size * Math.min(textScale, MAX_ICON_SCALE)} />
    </View>
  );
}
