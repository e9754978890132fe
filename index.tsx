import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from './src/App';
import { nativeClock } from './src/services/clock';
import { nativeDisplay } from './src/services/display';
import { nativeLifecycle } from './src/services/lifecycle';
import type { Services } from './src/services/services';
import { nativeSheets } from './src/services/sheets';
import { createNativeSpeech } from './src/services/speech';
import { nativeStorage } from './src/services/storage';

const services: Services = {
  clock: nativeClock,
  display: nativeDisplay,
  lifecycle: nativeLifecycle,
  sheets: nativeSheets,
  speech: createNativeSpeech(),
  storage: nativeStorage,
};

function PhoneApp(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(PhoneApp);
