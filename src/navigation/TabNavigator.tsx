import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { TabParamList } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { DateSearchScreen } from '../screens/dateSearch/DateSearchScreen';
import { GuidesScreen } from '../screens/guides/GuidesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={({ children }) => (
        <ScreenErrorBoundary presentation="root">{children}</ScreenErrorBoundary>
      )}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Guides" component={GuidesScreen} />
      <Tab.Screen name="DateSearch" component={DateSearchScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
