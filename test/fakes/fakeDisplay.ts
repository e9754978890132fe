import { createListenerSet } from './listenerSet';
import type { Display, DisplayPreferences } from '../../src/services/display';

export interface FakeDisplay extends Display {
  nativeTheme: Parameters<Display['setNativeTheme']>[0];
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
    getPreferences: () => ({ ...preferences }),
    addChangeListener: addListener,
    setNativeTheme(theme) {
      display.nativeTheme = theme;
    },
    updatePreferences(changes) {
      Object.assign(preferences, changes);
      notifyListeners();
    },
  };
  return display;
}
