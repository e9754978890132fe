import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Dimensions } from 'react-native';

import type { ColorScheme } from '../theme/colors';

export interface DisplayPreferences {
  languageCode: string | null;
  fontScale: number;
  colorScheme: ColorScheme;
}

export interface Display {
  getPreferences(): DisplayPreferences;
  /** Reports font scale and color scheme changes. Returns a function that removes the listener. */
  addChangeListener(listener: () => void): () => void;
  /** Themes what the system draws: the keyboard, alerts, sheets and the root view. */
  setNativeTheme(theme: ColorScheme | 'system', backgroundColor: string): void;
  /** The splash screen stays visible until this is called. */
  hideSplashScreen(): void;
}

// At module scope, because a call from a component can come after the splash screen has hidden.
void preventAutoHideAsync();

export const nativeDisplay: Display = {
  getPreferences: () => ({
    languageCode: getLocales()[0].languageCode,
    fontScale: Dimensions.get('window').fontScale,
    colorScheme: Appearance.getColorScheme() ?? 'light',
  }),
  addChangeListener(listener) {
    const subscriptions = [
      Appearance.addChangeListener(listener),
      Dimensions.addEventListener('change', listener),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  setNativeTheme(theme, backgroundColor) {
    Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
    void setBackgroundColorAsync(backgroundColor);
  },
  hideSplashScreen,
};
