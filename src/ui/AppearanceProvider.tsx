import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { LanguageContext } from './useLanguage';
import { ThemeContext } from './useTheme';
import { resolveLanguage } from '../domain/language';
import { useServices } from '../store/appContext';
import { useDevice } from '../store/useDevice';
import { useSetting } from '../store/useSettings';
import { createTheme } from '../theme/theme';
import { getTextScale } from '../theme/typography';

/** Combines the settings with the device's preferences into the theme and the language. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { display } = useServices();
  const themeSetting = useSetting('theme');
  const isHighContrast = useSetting('highContrast');
  const systemColorScheme = useDevice((state) => state.colorScheme);
  const systemFontScale = useDevice((state) => state.fontScale);
  const systemLanguageCode = useDevice((state) => state.languageCode);

  const colorScheme = themeSetting === 'system' ? systemColorScheme : themeSetting;
  const textScale = getTextScale(useSetting('textSize'), systemFontScale);
  const language = resolveLanguage(useSetting('language'), systemLanguageCode);
  const theme = useMemo(
    () => createTheme(colorScheme, isHighContrast, textScale),
    [colorScheme, isHighContrast, textScale],
  );

  useEffect(() => {
    display.setNativeTheme(themeSetting, theme.colors.background);
  }, [display, themeSetting, theme.colors.background]);

  return (
    <ThemeContext value={theme}>
      <LanguageContext value={language}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </LanguageContext>
    </ThemeContext>
  );
}
