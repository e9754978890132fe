import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Pressable } from './Pressable';
import { Text } from './Text';
import { useTheme } from './useTheme';
import { useTone } from './useTone';
import { RADIUS } from '../theme/metrics';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** The text of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A single choice among a few options. Each segment has its own fill, so wrapped ones stay distinct. */
export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  const { label, options, value, onChange, style } = props;
  const { colors } = useTheme();
  const { tintStyle } = useTone('ink');
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {(Object.keys(options) as Value[]).map((optionValue) => {
        const isSelected = optionValue === value;
        return (
          <Pressable
            key={optionValue}
            role="radio"
            label={options[optionValue]}
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={[
              styles.segment,
              tintStyle,
              isSelected && { backgroundColor: colors.accent, borderColor: colors.accent },
            ]}
          >
            <Text color={isSelected ? 'onAccent' : 'text'} isBold isCentered>
              {options[optionValue]}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', gap: 4 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 5,
    paddingVertical: 6,
    borderRadius: RADIUS.chip,
  },
});
