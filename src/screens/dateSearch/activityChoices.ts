import { getTermText } from '../../content/terms';
import type { ActivityId } from '../../domain/almanac/activityIds';
import type { Language } from '../../domain/language';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';

// prettier-ignore
export const COMMON_ACTIVITY_IDS: readonly ActivityId[] = [
  'wedding', 'engagement', 'betrothal-gifts', 'move-in', 'relocate', 'open-business',
  'break-ground', 'place-bed', 'install-altar', 'sign-contract', 'travel',
];

interface ActivityNames {
  /** In everyday words. */
  name: string;
  /** The almanac's term, or the gloss where the term is the everyday word. */
  term: string;
}

export function getActivityNames(id: ActivityId, language: Language): ActivityNames {
  const { label, gloss } = getTermText(id, language);
  const chineseLabel = getTermText(id, 'zh-TW').label;
  return dateSearchStrings[language].activity.formatActivity({ id, label, gloss, chineseLabel });
}
