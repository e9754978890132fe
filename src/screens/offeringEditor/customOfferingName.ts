import type { Guide } from '../../content/guide';
import { normalizeSearchText } from '../../domain/textSearch';
import { countCharacters, MAX_NAME_LENGTH } from '../../domain/userText';
import {
  getOfferingKey,
  MAX_CUSTOM_OFFERINGS_PER_GUIDE,
  type CustomOffering,
  type OfferingReference,
} from '../../store/offerings';

export type NameError = 'empty' | 'tooLong' | 'duplicate' | 'hiddenDuplicate' | 'listFull';

interface GuideOfferings {
  guide: Guide;
  /** Only those of `guide`. */
  customOfferings: CustomOffering[];
  hiddenOfferings: Record<string, OfferingReference>;
}

/** Trims `text`, and replaces each run of whitespace, such as a pasted line break, by one space. */
export function normalizeName(text: string): string {
  return text.replace(/[\s\u200B]+/g, ' ').trim();
}

/** Returns why `name` cannot be added, or null. Duplicates ignore case, width and spaces. */
export function findNameError(name: string, offerings: GuideOfferings): NameError | null {
  const { guide, customOfferings, hiddenOfferings } = offerings;
  if (name === '') return 'empty';
  if (countCharacters(name) > MAX_NAME_LENGTH) return 'tooLong';

  const isSameName = (otherName: string): boolean =>
    normalizeSearchText(otherName) === normalizeSearchText(name);
  if (customOfferings.some((offering) => isSameName(offering.name))) return 'duplicate';
  const bundledOffering = guide.offerings.find((offering) =>
    Object.values(offering.name).some(isSameName),
  );
  if (bundledOffering) {
    const key = getOfferingKey({ guideId: guide.id, itemId: bundledOffering.id });
    return hiddenOfferings[key] ? 'hiddenDuplicate' : 'duplicate';
  }
  return customOfferings.length >= MAX_CUSTOM_OFFERINGS_PER_GUIDE ? 'listFull' : null;
}
