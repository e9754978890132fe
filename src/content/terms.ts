import type { TermId } from '../domain/almanac/termIds';
import type { Language } from '../domain/language';
import enActivities from './en/activities.json';
import enConcepts from './en/concepts.json';
import enDayOfficers from './en/day-officers.json';
import enMarkers from './en/markers.json';
import enPapers from './en/papers.json';
import enSolarTerms from './en/solar-terms.json';
import enWorshipTerms from './en/worship-terms.json';
import zhActivities from './zh-TW/activities.json';
import zhConcepts from './zh-TW/concepts.json';
import zhDayOfficers from './zh-TW/day-officers.json';
import zhMarkers from './zh-TW/markers.json';
import zhPapers from './zh-TW/papers.json';
import zhSolarTerms from './zh-TW/solar-terms.json';
import zhWorshipTerms from './zh-TW/worship-terms.json';

export interface TermText {
  label: string;
  /** The everyday meaning, short enough for a chip. */
  gloss: string;
  /** Chinese only: one syllable for each character of `label`, separated by spaces. */
  zhuyin?: string;
  plainText: string;
  /** Distinguishes the term from one that it is often confused with. */
  note?: string;
}

const TERM_TEXTS: Record<Language, Record<TermId, TermText>> = {
  'zh-TW': {
    ...zhActivities,
    ...zhDayOfficers,
    ...zhSolarTerms,
    ...zhMarkers,
    ...zhConcepts,
    ...zhWorshipTerms,
    ...zhPapers,
  },
  en: {
    ...enActivities,
    ...enDayOfficers,
    ...enSolarTerms,
    ...enMarkers,
    ...enConcepts,
    ...enWorshipTerms,
    ...enPapers,
  },
};

export function getTermText(termId: TermId, language: Language): TermText {
  return TERM_TEXTS[language][termId];
}
