import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useTheme } from './useTheme';
import { CARD_PADDING, RADIUS } from '../theme/metrics';

interface BannerProps {
  icon: IconSource;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A problem that does not block the screen, with the next action. */
export function Banner({ icon, title, message, action }: BannerProps): ReactNode {
  const { colors, tintBorderWidth } = useTheme();
  useAnnouncement(title);
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors.surfaceWarning },
        { borderColor: colors.border, borderWidth: tintBorderWidth },
      ]}
    >
      <View accessible role="alert">
        <View style={styles.titleRow}>
          <Icon source={icon} />
          <Text isBold>{title}</Text>
        </View>
        <Text>{message}</Text>
      </View>
      {action && <Button variant="ink" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 12, padding: CARD_PADDING, borderRadius: RADIUS.card },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 4 },
});
