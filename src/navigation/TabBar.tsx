import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabParamList } from './routes';
import { commonStrings } from '../i18n/strings/common';
import { RADIUS, SCREEN_MARGIN } from '../theme/metrics';
import { getFittingFontSize } from '../theme/typography';
import { Icon, type IconSource } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useContentWidth } from '../ui/useContentWidth';
import { useLanguage, useStrings } from '../ui/useLanguage';
import { useTheme } from '../ui/useTheme';
import { useTone } from '../ui/useTone';

const TAB_ICONS: Record<keyof TabParamList, IconSource> = {
  Today: Sun,
  Calendar: CalendarDays,
  Guides: BookOpen,
  DateSearch: CalendarSearch,
  Settings,
};

/** Replaces the default tab bar, whose fixed height would clip scaled labels. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors, borderWidth } = useTheme();
  const { tintStyle } = useTone('accent');
  const { tabs: labels } = useStrings(commonStrings);
  // A bold English label can need a second line, which would change the bar's height.
  const isChinese = useLanguage() === 'zh-TW';
  const tabWidth = (useContentWidth() + 2 * SCREEN_MARGIN) / state.routes.length;
  const maxFontSize = Math.min(
    ...Object.values(labels).map((label) =>
      getFittingFontSize(label, isChinese ? tabWidth - 16 : tabWidth),
    ),
  );

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom },
        { borderColor: colors.border, borderTopWidth: borderWidth },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Pressable
            key={route.key}
            role="tab"
            label={labels[name]}
            aria-selected={isSelected}
            onPress={() => {
              navigation.navigate(route.name, route.params);
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            }}
            style={[styles.tab, { width: tabWidth }]}
          >
            <View style={[styles.icon, isSelected && tintStyle]}>
              <Icon source={TAB_ICONS[name]} color={color} />
            </View>
            <Text
              variant="small"
              color={color}
              isBold={isSelected && isChinese}
              isCentered
              maxFontSize={maxFontSize}
            >
              {labels[name]}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center' },
  tab: { alignItems: 'center', justifyContent: 'flex-start', paddingTop: 4, paddingBottom: 2 },
  icon: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
