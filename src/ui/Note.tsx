import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTone, type Tone } from './useTone';
import { RADIUS } from '../theme/metrics';

interface NoteProps {
  text: string;
  tone?: Tone;
}

/** A sentence on a tinted background. */
export function Note({ text, tone = 'ink' }: NoteProps): ReactNode {
  const { tintStyle, contentColor } = useTone(tone);
  return (
    <View style={[styles.note, tintStyle]}>
      <Text color={contentColor} isBold={tone === 'accent'}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 16, paddingVertical: 12, borderRadius: RADIUS.button },
});
