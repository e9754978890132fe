import { COMMON_ACTIVITY_IDS, getActivityNames } from './activityChoices';
import { getTermText } from '../../content/terms';
import { ACTIVITY_IDS, type ActivityId } from '../../domain/almanac/activityIds';
import { isSearchableActivity } from '../../domain/almanac/dateSearch';
import type { Language } from '../../domain/language';
import { normalizeSearchText } from '../../domain/textSearch';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import type { ListSection } from '../../ui/ListBody';

type ActivitySection = ListSection<ActivityId>;

export function listActivitySections(language: Language): ActivitySection[] {
  const strings = dateSearchStrings[language].activity;
  const otherIds = ACTIVITY_IDS.filter((id) => !COMMON_ACTIVITY_IDS.includes(id));
  return [
    { title: strings.commonSection, items: COMMON_ACTIVITY_IDS },
    { title: strings.moreDetail, items: otherIds.filter(isSearchableActivity) },
  ];
}

function getSearchText(id: ActivityId): string {
  const texts = (['zh-TW', 'en'] as const).flatMap((language) => {
    const { label, gloss } = getTermText(id, language);
    return [getActivityNames(id, language).name, label, gloss];
  });
  return texts.map(normalizeSearchText).join('\n');
}

/** Matches an activity's everyday name, term and gloss in either language. */
export function filterActivitySections(
  sections: readonly ActivitySection[],
  query: string,
): ActivitySection[] {
  const normalizedQuery = normalizeSearchText(query);
  return sections.map(({ title, items }) => ({
    title,
    items: items.filter((id) => getSearchText(id).includes(normalizedQuery)),
  }));
}
