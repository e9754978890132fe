import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Divider } from './Divider';
import { useTheme } from './useTheme';
import { CARD_PADDING, RADIUS } from '../theme/metrics';

interface CardProps extends PropsWithChildren {
  /** `primary` is the red block; its content uses the `onPrimary` and `secondary` colors. */
  tone?: 'surface' | 'primary';
  style?: StyleProp<ViewStyle>;
}

export function Card({ tone = 'surface', style, children }: CardProps): ReactNode {
  const { colors, borderWidth, isHighContrast } = useTheme();
  const borderColor = tone === 'primary' && !isHighContrast ? colors.primary : colors.border;
  return (
    <View style={[styles.card, { backgroundColor: colors[tone], borderColor, borderWidth }, style]}>
      {children}
    </View>
  );
}

/** A card with a divider between each pair of children. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.listCard}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, borderRadius: RADIUS.card },
  listCard: { paddingVertical: 4 },
});
