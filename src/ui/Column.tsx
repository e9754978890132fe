import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useContentWidth } from './useContentWidth';

interface ColumnProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** The centred column that holds a screen's content. */
export function Column({ style, children }: ColumnProps): ReactNode {
  return <View style={[{ width: useContentWidth(), alignSelf: 'center' }, style]}>{children}</View>;
}
