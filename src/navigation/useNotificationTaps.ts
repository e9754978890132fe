import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

import type { StackParamList } from './routes';

export function useNotificationTaps(
  navigationRef: NavigationContainerRefWithCurrent<StackParamList>,
): void {}
