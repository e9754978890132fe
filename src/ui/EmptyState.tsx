import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useIsShortWindow } from './useIsShortWindow';
import { useTone } from './useTone';
import { RADIUS } from '../theme/metrics';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const { tintStyle } = useTone('accent');
  const isShortWindow = useIsShortWindow();
  return (
    <Card style={styles.card}>
      {!isShortWindow && (
        <View style={[styles.iconBackground, tintStyle]}>
          <Icon source={icon} color="accent" size={36} />
        </View>
      )}
      <Text variant="sectionTitle" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      <Button label={action.label} onPress={action.onPress} style={styles.action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  iconBackground: { alignSelf: 'center', marginTop: 12, padding: 20, borderRadius: RADIUS.round },
  action: { marginTop: 12 },
});
