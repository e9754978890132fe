import { createContext, use } from 'react';

import { createTheme, type Theme } from '../theme/theme';

export const ThemeContext = createContext<Theme>(createTheme('light', false, 1));

export function useTheme(): Theme {
  return use(ThemeContext);
}
