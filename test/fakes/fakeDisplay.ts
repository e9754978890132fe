import { createListenerSet } from './listenerSet';
import type { Display, DisplayPreferences } from '../../src/services/display';

export interface FakeDisplay extends Display {
  nativeTheme: Parameters<Display['setNativeTheme']>[0];
  isSplashScreenVisible: boolean;
  updatePreferences(changes: Partial<DisplayPreferences>): void;
}

export function createFakeDisplay(overrides: Partial<DisplayPreferences> = {}): FakeDisplay {
  const { addListener, notifyListeners } = createListenerSet();
  const preferences: DisplayPreferences = {
    languageCode: 'zh',
    fontScale: 1,
    colorScheme: 'light',
    ...overrides,
  };
  const display: FakeDisplay = {
    nativeTheme: 'system',
    isSplashScreenVisible: true,
    getPreferences: () => ({ ...preferences }),
    addChangeListener: addListener,
    setNativeTheme(theme) {
      display.nativeTheme = theme;
    },
    hideSplashScreen() {
      display.isSplashScreenVisible = false;
    },
    updatePreferences(changes) {
      Object.assign(preferences, changes);
      notifyListeners();
    },
  };
  return display;
}
