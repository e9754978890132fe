import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '../../i18n/strings/common';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';

interface PickerRowProps {
  name: string;
  value: string;
  hint?: string;
  onPress: () => void;
}

/** A field of the form whose value is chosen on another screen. */
export function PickerRow({ name, value, hint, onPress }: PickerRowProps): ReactNode {
  const { joinPhrases } = useStrings(commonStrings);
  return (
    <Pressable
      label={joinPhrases([name, value])}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <View style={styles.nameAndValue}>
          <Text isBold>{name}</Text>
          <Text>{value}</Text>
        </View>
        {hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      <Icon source={ChevronRight} color="textSecondary" size={20} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 12 },
  texts: { flex: 1 },
  nameAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
