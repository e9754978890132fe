import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import { RADIUS } from '../theme/metrics';

/** How the navigator presents a screen as a bottom sheet. */
export interface Sheets {
  screenOptions: NativeStackNavigationOptions;
  Container: ComponentType<PropsWithChildren>;
}

export const nativeSheets: Sheets = {
  screenOptions: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetCornerRadius: RADIUS.card,
    sheetGrabberVisible: true,
  },
  Container: Fragment,
};
