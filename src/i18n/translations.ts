import type { Language } from '../domain/language';

export type Translations<Strings> = Record<Language, Strings>;

/** Types `en` against `zhTw`, so that a missing or extra string fails the type check. */
export function defineTranslations<Strings>(
  zhTw: Strings,
  en: NoInfer<Strings>,
): Translations<Strings> {
  return { 'zh-TW': zhTw, en };
}
