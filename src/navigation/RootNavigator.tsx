import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import type { StackParamList } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';
import { useNotificationTaps } from './useNotificationTaps';
import { useWidgetTaps } from './useWidgetTaps';
import { AboutScreen } from '../screens/about/AboutScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { SearchActivityScreen } from '../screens/dateSearch/SearchActivityScreen';
import { SearchAnimalsScreen } from '../screens/dateSearch/SearchAnimalsScreen';
import { SearchRangeScreen } from '../screens/dateSearch/SearchRangeScreen';
import { DayEventsScreen } from '../screens/dayEvents/DayEventsScreen';
import { EventDetailScreen } from '../screens/eventDetail/EventDetailScreen';
import { FamilyDateEditorScreen } from '../screens/familyDateEditor/FamilyDateEditorScreen';
import { FamilyDatesScreen } from '../screens/familyDates/FamilyDatesScreen';
import { GlossaryScreen } from '../screens/glossary/GlossaryScreen';
import { GoToDateScreen } from '../screens/goToDate/GoToDateScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { GuideNoteScreen } from '../screens/guideNote/GuideNoteScreen';
import { GuideStepsScreen } from '../screens/guideSteps/GuideStepsScreen';
import { LicensesScreen } from '../screens/licenses/LicensesScreen';
import { OfferingEditorScreen } from '../screens/offeringEditor/OfferingEditorScreen';
import { ReminderEditorScreen } from '../screens/reminderEditor/ReminderEditorScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { ShoppingScreen } from '../screens/shopping/ShoppingScreen';
import { TermScreen } from '../screens/term/TermScreen';
import { WidgetsScreen } from '../screens/widgets/WidgetsScreen';
import { useServices } from '../store/appContext';
import { useTheme } from '../ui/useTheme';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactNode {
  const { crashReporter, sheets } = useServices();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  useNotificationTaps(navigationRef);
  useWidgetTaps(navigationRef);
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );

  function reportScreenName(): void {
    const route = navigationRef.getCurrentRoute();
    if (route) crashReporter.setScreenName(route.name);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={reportScreenName}
      onStateChange={reportScreenName}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <ScreenErrorBoundary presentation={route.name === 'Tabs' ? 'root' : 'pushed'}>
            {children}
          </ScreenErrorBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="DayEvents" component={DayEventsScreen} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen name="GoToDate" component={GoToDateScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="GuideSteps" component={GuideStepsScreen} />
        <Stack.Screen name="GuideNote" component={GuideNoteScreen} />
        <Stack.Screen name="Glossary" component={GlossaryScreen} />
        <Stack.Screen name="SearchActivity" component={SearchActivityScreen} />
        <Stack.Screen name="SearchRange" component={SearchRangeScreen} />
        <Stack.Screen name="SearchAnimals" component={SearchAnimalsScreen} />
        <Stack.Screen name="Shopping" component={ShoppingScreen} />
        <Stack.Screen name="OfferingEditor" component={OfferingEditorScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
        <Stack.Screen name="FamilyDates" component={FamilyDatesScreen} />
        <Stack.Screen name="FamilyDateEditor" component={FamilyDateEditorScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Widgets" component={WidgetsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Group
          screenOptions={{
            contentStyle: { backgroundColor: colors.surface },
            ...sheets.screenOptions,
          }}
          screenLayout={({ children }) => (
            <sheets.Container>
              <ScreenErrorBoundary presentation="sheet">{children}</ScreenErrorBoundary>
            </sheets.Container>
          )}
        >
          <Stack.Screen name="Term" component={TermScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
