import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { Icon, type IconSource } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/useTheme';
import { useTone } from '../../ui/useTone';

interface WelcomeOptionProps {
  label: string;
  icon: IconSource;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A toggle button that is filled and shows a tick while `value` is true. */
export function WelcomeOption({ label, icon, value, onChange }: WelcomeOptionProps): ReactNode {
  const { colors } = useTheme();
  const { tintStyle } = useTone('accent');
  const contentColor = value ? 'onAccent' : 'accent';
  return (
    <Pressable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.option, tintStyle, value && { backgroundColor: colors.accent }]}
    >
      <Icon source={value ? CircleCheck : icon} color={contentColor} size={20} />
      <Text color={contentColor} isBold>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 8,
    borderRadius: RADIUS.button,
  },
});
