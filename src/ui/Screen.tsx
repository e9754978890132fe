import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Column';
import { useIsShortWindow } from './useIsShortWindow';
import { ScrollingHeaderContext } from './useScrollingHeader';
import { useTheme } from './useTheme';

interface ScreenProps extends PropsWithChildren {
  /** Stays above the scrolling content, or scrolls with it in a short window. */
  header: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
}

/** Keeps a ScrollBody or ListBody clear of the safe areas and the keyboard. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const { colors, borderWidth } = useTheme();
  const isHeaderFixed = !useIsShortWindow();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isAboveTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top },
          { paddingBottom: footer ? 0 : paddingBottom, backgroundColor: colors.background },
        ]}
      >
        {isHeaderFixed && <Column style={styles.bar}>{header}</Column>}
        <ScrollingHeaderContext
          value={!isHeaderFixed && <View style={styles.scrollingHeader}>{header}</View>}
        >
          {children}
        </ScrollingHeaderContext>
        {footer && (
          <View
            style={[
              { paddingBottom, backgroundColor: colors.surface },
              { borderColor: colors.border, borderTopWidth: borderWidth },
            ]}
          >
            <Column style={styles.bar}>{footer}</Column>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollingHeader: { paddingTop: 8, gap: 8 },
  bar: { paddingVertical: 8, gap: 8 },
});
