import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useTheme } from './useTheme';
import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/metrics';

const VARIANT_COLORS = {
  filled: { fill: 'accent', border: 'accent', content: 'onAccent' },
  outlined: { fill: 'surface', border: 'textSecondary', content: 'text' },
  ink: { fill: 'text', border: 'text', content: 'background' },
  gold: { fill: 'secondary', border: 'secondary', content: 'onSecondary' },
  goldOutlined: { fill: 'primary', border: 'secondary', content: 'onPrimary' },
  /** A compact, rounded button for a screen header. */
  pill: { fill: 'surface', border: 'border', content: 'text' },
} satisfies Record<string, { fill: ColorName; border: ColorName; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconSource;
  variant?: keyof typeof VARIANT_COLORS;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Keeps a footer button's label on one line at the largest text size. */
const MAX_LABEL_FONT_SIZE = 30;

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, icon, variant = 'filled', disabled, style } = props;
  const { colors, borderWidth } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[variant];
  const isPill = variant === 'pill';
  return (
    <Pressable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        isPill && styles.pill,
        { backgroundColor: colors[fill], borderColor: colors[border], borderWidth },
        style,
      ]}
    >
      {icon && <Icon source={icon} color={content} size={20} />}
      <Text
        variant={isPill ? 'label' : 'body'}
        color={content}
        isBold
        isCentered
        maxFontSize={MAX_LABEL_FONT_SIZE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
  },
  pill: { gap: 4, paddingVertical: 4, borderRadius: RADIUS.round, flexShrink: 1 },
});
