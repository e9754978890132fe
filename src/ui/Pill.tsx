import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTone, type Tone } from './useTone';
import { RADIUS } from '../theme/metrics';

interface PillProps {
  text: string;
  tone?: Tone;
}

const MAX_FONT_SIZE = 24;

export function Pill({ text, tone = 'accent' }: PillProps): ReactNode {
  const { tintStyle, contentColor } = useTone(tone);
  return (
    <View style={[styles.pill, tintStyle]}>
      <Text variant="caption" color={contentColor} isBold maxFontSize={MAX_FONT_SIZE}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.button,
  },
});
