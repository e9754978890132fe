import { getActivityNames } from './activityChoices';
import { getTermText } from '../../content/terms';
import { TERM_IDS_BY_SUBJECT, type Subject } from '../../content/termSubjects';
import type { ActivityId } from '../../domain/almanac/activityIds';
import { isSearchableActivity } from '../../domain/almanac/dateSearch';
import { LANGUAGES, type Language } from '../../domain/language';
import { normalizeSearchText } from '../../domain/textSearch';
import { glossaryStrings } from '../../i18n/strings/glossary';
import type { ListSection } from '../../ui/ListBody';

type ActivitySection = ListSection<ActivityId>;

/** In display order, with funerals last. */
// prettier-ignore
const ACTIVITY_SUBJECTS: readonly Subject[] = [
  'marriage', 'business', 'worship', 'dailyLife', 'building', 'farming', 'funerals',
];

/** Returns the activities that are ever favourable, by subject. */
export function listActivitySections(language: Language): ActivitySection[] {
  return ACTIVITY_SUBJECTS.map((subject) => ({
    title: glossaryStrings[language].subjects[subject],
    items: TERM_IDS_BY_SUBJECT[subject].filter(isSearchableActivity),
  }));
}

function listNames(id: ActivityId): string[] {
  return LANGUAGES.flatMap((language) => {
    const { label, gloss } = getTermText(id, language);
    return [getActivityNames(id, language).name, label, gloss];
  });
}

function listExplanations(id: ActivityId): string[] {
  return LANGUAGES.map((language) => getTermText(id, language).plainText);
}

/** Matches the names in either language, and the explanations only when no name matches. */
export function filterActivitySections(
  sections: readonly ActivitySection[],
  query: string,
): readonly ActivitySection[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return sections;

  function filterByTexts(listTexts: (id: ActivityId) => string[]): ActivitySection[] {
    const isMatch = (text: string): boolean => normalizeSearchText(text).includes(normalizedQuery);
    return sections
      .map(({ title, items }) => ({
        title,
        items: items.filter((id) => listTexts(id).some(isMatch)),
      }))
      .filter(({ items }) => items.length > 0);
  }

  const nameMatches = filterByTexts(listNames);
  return nameMatches.length > 0 ? nameMatches : filterByTexts(listExplanations);
}
