import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable } from './Pressable';
import { Text } from './Text';
import { useStrings } from './useLanguage';
import { commonStrings } from '../i18n/strings/common';

interface ValueRowProps {
  name: string;
  value: string;
  /** The everyday meaning of `name`. */
  gloss?: string;
  onPress?: () => void;
}

/** A name and its value in a ListCard, on one line when they fit. */
export function ValueRow({ name, value, gloss, onPress }: ValueRowProps): ReactNode {
  const { joinPhrases } = useStrings(commonStrings);
  const content = (
    <View style={styles.row}>
      <View style={styles.name}>
        <Text isBold>{name}</Text>
        {gloss !== undefined && (
          <Text variant="caption" color="textSecondary">
            {gloss}
          </Text>
        )}
      </View>
      <Text>{value}</Text>
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable label={joinPhrases([name, value])} onPress={onPress}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingVertical: 12,
  },
  name: { maxWidth: '100%' },
});
