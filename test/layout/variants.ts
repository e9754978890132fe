const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20 } };
const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };

const LANDSCAPE_PHONE = {
  viewport: { width: 844, height: 390 },
  insets: { left: 47, right: 47, bottom: 21 },
};

const DEFAULTS = { colorScheme: 'light', highContrast: false, fontScale: 1 };

function createVariant(device, language, textSize, suffix = '', overrides = {}) {
  const name = `${device.viewport.width}-${language}-${textSize}${suffix}`;
  return { name, ...device, language, textSize, ...DEFAULTS, ...overrides };
}

export const LAYOUT_VARIANTS = [
  ...[SMALL_PHONE, PHONE].flatMap((device) =>
    ['zh-TW', 'en'].flatMap((language) =>
      ['M', 'L'].map((textSize) => createVariant(device, language, textSize)),
    ),
  ),
  createVariant(PHONE, 'zh-TW', 'M', '-dark', { colorScheme: 'dark' }),
  createVariant(PHONE, 'zh-TW', 'L', '-contrast', { highContrast: true }),
  createVariant(SMALL_PHONE, 'zh-TW', 'L', '-dark-contrast', {
    colorScheme: 'dark',
    highContrast: true,
  }),
  // Size L times a system font scale of 1.5 reaches the 2× cap.
  createVariant(SMALL_PHONE, 'zh-TW', 'L', '-2x', { fontScale: 1.5 }),
  createVariant(SMALL_PHONE, 'en', 'L', '-2x', { fontScale: 1.5 }),
  createVariant(LANDSCAPE_PHONE, 'zh-TW', 'L', '-landscape'),
];
