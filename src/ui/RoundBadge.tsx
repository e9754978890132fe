import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './useTheme';
import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/metrics';

const VARIANT_COLORS = {
  accent: { fill: 'accent', border: 'accent', content: 'onAccent' },
  ink: { fill: 'text', border: 'text', content: 'background' },
  outlined: { fill: 'surface', border: 'textSecondary', content: 'text' },
} satisfies Record<string, { fill: ColorName; border: ColorName; content: ColorName }>;

interface RoundBadgeProps {
  /** One character of the serif subset, or a number of up to two digits. */
  character: string;
  variant: keyof typeof VARIANT_COLORS;
  diameter: number;
}

export function RoundBadge({ character, variant, diameter }: RoundBadgeProps): ReactNode {
  const { colors, borderWidth } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[variant];
  return (
    <View
      style={[
        styles.badge,
        { minWidth: diameter, minHeight: diameter, borderWidth },
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      <Text variant="screenTitle" color={content} maxFontSize={diameter * 0.57}>
        {character}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
