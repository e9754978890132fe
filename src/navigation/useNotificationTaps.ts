import { StackActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { type } from 'arktype';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import type { StackParamList } from './routes';
import { isSupportedDate } from '../domain/calendar/supportedRange';
import type { FamilyDate } from '../domain/reminders/familyDate';
import type { NotificationTarget } from '../domain/reminders/notificationTarget';
import { WORSHIP_EVENTS } from '../domain/worship/worshipEvents';
import { useServices, useStores } from '../store/appContext';

type NavigationRef = NavigationContainerRefWithCurrent<StackParamList>;

const targetSchema = type({
  date: type('string').narrow(isSupportedDate),
  'eventId?': 'string',
  'familyDateId?': 'string',
});

/** A deleted family date opens the list, and an event that an update removed opens its day. */
function openTarget(
  navigation: NavigationRef,
  { date, eventId, familyDateId }: NotificationTarget,
  familyDatesById: Record<string, FamilyDate>,
): void {
  if (familyDateId !== undefined && familyDateId in familyDatesById) {
    // `push` keeps a form that is open for another family date.
    navigation.dispatch(StackActions.push('FamilyDateEditor', { familyDateId }));
  } else if (familyDateId !== undefined) {
    navigation.navigate('FamilyDates');
  } else if (eventId !== undefined && WORSHIP_EVENTS.some(({ id }) => id === eventId)) {
    navigation.navigate('EventDetail', { eventId, date });
  } else {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today', params: { date } }));
  }
}

/** Opens what a tapped notification is about, including the one that launched the app. */
export function useNotificationTaps(navigationRef: NavigationRef): void {
  const { notifications } = useServices();
  const { familyDates } = useStores().persistent;

  const subscribeToReady = useCallback(
    (listener: () => void) => navigationRef.addListener('ready', listener),
    [navigationRef],
  );
  const isReady = useSyncExternalStore(subscribeToReady, () => navigationRef.isReady());

  useEffect(() => {
    if (!isReady) return undefined;
    return notifications.addTapListener((data) => {
      if (targetSchema.allows(data))
        openTarget(navigationRef, data, familyDates.getState().records);
    });
  }, [familyDates, isReady, navigationRef, notifications]);
}
