import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '../theme/metrics';

interface PressableProps extends Omit<NativePressableProps, 'style' | 'aria-label'> {
  /** What a screen reader says for the whole control. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a named target of at least 48 × 48 that dims while pressed. */
export function Pressable({ label, role = 'button', style, ...props }: PressableProps): ReactNode {
  return (
    <NativePressable
      {...props}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
