import { StackActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import type { StackParamList } from './routes';
import { useServices } from '../store/appContext';

/** Shows Today for the current day when a widget is tapped. */
export function useWidgetTaps(
  navigationRef: NavigationContainerRefWithCurrent<StackParamList>,
): void {
  const { widgets } = useServices();
  useEffect(
    () =>
      widgets.addTapListener(() => {
        if (!navigationRef.isReady()) return;
        navigationRef.dispatch(
          StackActions.popTo('Tabs', { screen: 'Today', params: { date: undefined } }),
        );
      }),
    [navigationRef, widgets],
  );
}
