export const LANGUAGES = ['zh-TW', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LanguagePreference = Language | 'system';

/** Resolves `system` to English when `systemLanguageCode` is `en`, and to Chinese otherwise. */
export function resolveLanguage(
  preference: LanguagePreference,
  systemLanguageCode: string | null,
): Language {
  if (preference !== 'system') return preference;
  return systemLanguageCode === 'en' ? 'en' : 'zh-TW';
}
