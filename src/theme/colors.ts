export type ColorScheme = 'light' | 'dark';

const LIGHT = {
  background: '#F8F2E7',
  surface: '#FFFDF8',
  surfaceMuted: '#EEE7DA',
  surfaceAccent: '#F9E6DF',
  surfaceWarning: '#FBECC6',
  border: '#E4D8C4',
  text: '#221A15',
  textSecondary: '#5A4C41',
  textPlaceholder: '#6F6255',
  textSaturday: '#1D5C3A',
  accent: '#A3211A',
  onAccent: '#FFF8EC',
  primary: '#9A1E17',
  onPrimary: '#FFF8EC',
  dividerOnPrimary: '#FFF8EC40',
  secondary: '#F6D68A',
  onSecondary: '#4A0F0A',
  switchTrackOn: '#A3211A',
  controlOutline: '#85786B',
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

const DARK: Colors = {
  ...LIGHT,
  background: '#16110E',
  surface: '#241C18',
  surfaceMuted: '#332A24',
  surfaceAccent: '#42211C',
  surfaceWarning: '#3E3013',
  border: '#3B302A',
  text: '#F6EDE0',
  textSecondary: '#C9BAA8',
  textPlaceholder: '#A89A89',
  textSaturday: '#8FD6AC',
  accent: '#FFA294',
  onAccent: '#2A0B07',
  primary: '#751812',
  switchTrackOn: '#D6493D',
};

const LIGHT_HIGH_CONTRAST: Colors = {
  ...LIGHT,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#FFFFFF',
  surfaceAccent: '#FFFFFF',
  surfaceWarning: '#FFF6DC',
  border: '#000000',
  text: '#000000',
  textSecondary: '#1C1C1C',
  textPlaceholder: '#575757',
  textSaturday: '#0B4526',
  accent: '#860E08',
  onAccent: '#FFFFFF',
  primary: '#6E0B06',
  dividerOnPrimary: '#FFF8EC',
};

const DARK_HIGH_CONTRAST: Colors = {
  ...LIGHT,
  background: '#000000',
  surface: '#000000',
  surfaceMuted: '#000000',
  surfaceAccent: '#000000',
  surfaceWarning: '#241A00',
  border: '#FFFFFF',
  text: '#FFFFFF',
  textSecondary: '#EDEDED',
  textPlaceholder: '#A6A6A6',
  textSaturday: '#A6E8C1',
  accent: '#FFB9AE',
  onAccent: '#000000',
  primary: '#4F0703',
  dividerOnPrimary: '#FFF8EC',
  secondary: '#FFE3A1',
  switchTrackOn: '#D6493D',
};

export function getColors(colorScheme: ColorScheme, isHighContrast: boolean): Colors {
  if (isHighContrast) return colorScheme === 'dark' ? DARK_HIGH_CONTRAST : LIGHT_HIGH_CONTRAST;
  return colorScheme === 'dark' ? DARK : LIGHT;
}

/** `weekday` is 0 for Sunday. As on a wall calendar, Sunday is red and Saturday green. */
export function getWeekdayColorName(weekday: number): ColorName {
  if (weekday === 0) return 'accent';
  return weekday === 6 ? 'textSaturday' : 'text';
}
