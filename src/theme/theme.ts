import { getColors, type Colors, type ColorScheme } from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  isHighContrast: boolean;
  colors: Colors;
  borderWidth: number;
  /** The width of the border that replaces a tinted fill in high contrast; otherwise 0. */
  tintBorderWidth: number;
  textScale: number;
  /** True when decoration and secondary controls give their room to the text. */
  isLargeText: boolean;
}

const LARGE_TEXT_SCALE = 1.25;

export function createTheme(
  colorScheme: ColorScheme,
  isHighContrast: boolean,
  textScale: number,
): Theme {
  return {
    colorScheme,
    isHighContrast,
    colors: getColors(colorScheme, isHighContrast),
    borderWidth: isHighContrast ? 2 : 1,
    tintBorderWidth: isHighContrast ? 2 : 0,
    textScale,
    isLargeText: textScale >= LARGE_TEXT_SCALE,
  };
}
