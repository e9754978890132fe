import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { createPreviewServices } from './previewServices';
import { App } from '../src/App';
import { SERIF_FONT_FAMILY } from '../src/theme/typography';

const services = createPreviewServices(new URLSearchParams(location.search));

function PreviewApp(): ReactNode {
  // Phone builds embed the font through the expo-font config plugin.
  const [isFontLoaded] = useFonts({
    [SERIF_FONT_FAMILY]: require('../assets/fonts/NotoSerifTC-Bold.ttf'),
  });
  return isFontLoaded && <App services={services} />;
}

registerRootComponent(PreviewApp);
