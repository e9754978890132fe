import { createContext, use } from 'react';

import type { Language } from '../domain/language';
import type { Translations } from '../i18n/translations';

export const LanguageContext = createContext<Language>('zh-TW');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useStrings<Strings>(translations: Translations<Strings>): Strings {
  return translations[useLanguage()];
}
