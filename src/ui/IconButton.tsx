import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Pressable } from './Pressable';
import { useTheme } from './useTheme';
import { RADIUS } from '../theme/metrics';

interface IconButtonProps {
  label: string;
  icon: IconSource;
  onPress: () => void;
  variant?: 'outlined' | 'filled' | 'plain';
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { label, icon, onPress, variant = 'outlined', disabled } = props;
  const { colors, borderWidth } = useTheme();
  const variantStyles = {
    outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth },
    filled: { backgroundColor: colors.accent },
    plain: null,
  };
  return (
    <Pressable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, variantStyles[variant]]}
    >
      <Icon source={icon} color={variant === 'filled' ? 'onAccent' : 'text'} size={24} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.round },
});
