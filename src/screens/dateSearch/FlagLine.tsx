import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/useTheme';

export function FlagLine({ text }: { text: string }): ReactNode {
  const { colors, tintBorderWidth } = useTheme();
  return (
    <View
      style={[
        styles.line,
        { backgroundColor: colors.surfaceWarning },
        { borderColor: colors.border, borderWidth: tintBorderWidth },
      ]}
    >
      <Icon source={TriangleAlert} size={16} />
      <Text variant="caption" isBold>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    marginTop: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.chip,
  },
});
