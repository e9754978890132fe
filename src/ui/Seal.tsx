import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './useTheme';
import { RADIUS } from '../theme/metrics';

const SIZE = 48;

/** A decorative red seal. `character` is one character of the serif subset. */
export function Seal({ character }: { character: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.seal, { backgroundColor: colors.primary }]}>
      <View style={[styles.frame, { borderColor: colors.secondary }]} />
      <Text variant="screenTitle" color="secondary" maxFontSize={26}>
        {character}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  seal: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
  frame: {
    position: 'absolute',
    inset: 3,
    borderWidth: 1,
    borderRadius: RADIUS.chip - 3,
    opacity: 0.6,
  },
});
