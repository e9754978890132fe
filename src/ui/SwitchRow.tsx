import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Pressable } from './Pressable';
import { Text } from './Text';
import { useTheme } from './useTheme';

interface SwitchRowProps {
  title: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control; the platform switch only displays the value. */
export function SwitchRow({ title, hint, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      role="switch"
      label={title}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text isBold>{title}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.controlOutline, true: colors.switchTrackOn }}
          ios_backgroundColor={colors.controlOutline}
          thumbColor={colors.onPrimary}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  texts: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
