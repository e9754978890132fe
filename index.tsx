import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from './src/App';
import { nativeAccessibility } from './src/services/accessibility';
import { nativeAlerts } from './src/services/alerts';
import { createNativeBackupFiles } from './src/services/backupFiles';
import { nativeClock } from './src/services/clock';
import { createNativeCrashReporter } from './src/services/crashReporter';
import { nativeDisplay } from './src/services/display';
import { nativeHaptics } from './src/services/haptics';
import { nativeIds } from './src/services/ids';
import { nativeKeepAwake } from './src/services/keepAwake';
import { nativeLifecycle } from './src/services/lifecycle';
import { createNativeNotifications } from './src/services/notifications';
import type { Services } from './src/services/services';
import { nativeSharing } from './src/services/sharing';
import { nativeSheets } from './src/services/sheets';
import { createNativeSpeech } from './src/services/speech';
import { nativeStorage } from './src/services/storage';
import { createNativeWidgets } from './src/services/widgets';
import { WIDGET_URL } from './src/widgets/widgetUrl';

// A release uses the layout in the native build. Development sends the current one at launch.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would stay in a release
const layoutSource: string = __DEV__ ? require('./src/widgets/layout.generated').LAYOUT_SOURCE : '';

const services: Services = {
  accessibility: nativeAccessibility,
  alerts: nativeAlerts,
  backupFiles: createNativeBackupFiles(),
  clock: nativeClock,
  crashReporter: createNativeCrashReporter(),
  display: nativeDisplay,
  haptics: nativeHaptics,
  ids: nativeIds,
  keepAwake: nativeKeepAwake,
  lifecycle: nativeLifecycle,
  notifications: createNativeNotifications(),
  sharing: nativeSharing,
  sheets: nativeSheets,
  speech: createNativeSpeech(),
  storage: nativeStorage,
  widgets: createNativeWidgets({ layoutSource, tapUrl: WIDGET_URL }),
};

function PhoneApp(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(PhoneApp);
