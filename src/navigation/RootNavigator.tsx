import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { AboutScreen } from '../screens/about/AboutScreen';
import { DayEventsScreen } from '../screens/dayEvents/DayEventsScreen';
import { EventDetailScreen } from '../screens/eventDetail/EventDetailScreen';
import { GoToDateScreen } from '../screens/goToDate/GoToDateScreen';
import { LicensesScreen } from '../screens/licenses/LicensesScreen';
import { TermScreen } from '../screens/term/TermScreen';
import { useServices } from '../store/appContext';
import { useTheme } from '../ui/useTheme';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactNode {
  const { sheets } = useServices();
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="DayEvents" component={DayEventsScreen} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen name="GoToDate" component={GoToDateScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Group
          screenOptions={{
            contentStyle: { backgroundColor: colors.surface },
            ...sheets.screenOptions,
          }}
          screenLayout={({ children }) => <sheets.Container>{children}</sheets.Container>}
        >
          <Stack.Screen name="Term" component={TermScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
