import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';

import { createPreviewServices } from './previewServices';
import { App } from '../src/App';
import type { Services } from '../src/services/services';
import { SERIF_FONT_FAMILY } from '../src/theme/typography';

function createLaunch(launchNumber: number): { launchNumber: number; services: Services } {
  return { launchNumber, services: createPreviewServices(new URLSearchParams(location.search)) };
}

/** Restarts the app, without a page load, whenever the history entry changes. */
function PreviewApp(): ReactNode {
  const [launch, setLaunch] = useState(() => createLaunch(1));
  // Phone builds embed the font through the expo-font config plugin.
  const [isFontLoaded] = useFonts({
    [SERIF_FONT_FAMILY]: require('../assets/fonts/NotoSerifTC-Bold.ttf'),
  });

  useEffect(() => {
    const restartApp = (): void =>
      flushSync(() => setLaunch(createLaunch(launch.launchNumber + 1)));
    addEventListener('popstate', restartApp);
    return () => removeEventListener('popstate', restartApp);
  }, [launch.launchNumber]);

  return isFontLoaded && <App key={launch.launchNumber} services={launch.services} />;
}

registerRootComponent(PreviewApp);
