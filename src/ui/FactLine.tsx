import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useLanguage } from './useLanguage';
import { getLineFittingFontSize } from '../theme/typography';

interface FactLineProps extends Pick<ComponentProps<typeof Text>, 'variant' | 'color' | 'isBold'> {
  facts: readonly string[];
  availableWidth: number;
}

/** Short facts that wrap between each other, so that a Chinese term or date is never split. */
export function FactLine({ facts, availableWidth, ...textProps }: FactLineProps): ReactNode {
  const isChinese = useLanguage() === 'zh-TW';
  return (
    <View style={styles.line}>
      {facts.map((fact) => (
        <Text
          key={fact}
          {...textProps}
          maxFontSize={isChinese ? getLineFittingFontSize(fact, availableWidth) : undefined}
        >
          {fact}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
});
