import type { ShoppingList } from './useShoppingList';
import { getGuide } from '../../content/guides';
import type { Language } from '../../domain/language';
import { commonStrings } from '../../i18n/strings/common';
import { offeringStrings } from '../../i18n/strings/offerings';
import { shoppingStrings } from '../../i18n/strings/shopping';
import type { OfferingItem } from '../../store/offeringItems';

function formatItem({ name, quantity, paperNames }: OfferingItem, language: Language): string {
  const { formatSharedQuantity, formatSharedPapers } = shoppingStrings[language];
  const { joinItems } = commonStrings[language];
  const quantityText = quantity === undefined ? '' : formatSharedQuantity(quantity);
  const papersText = paperNames === undefined ? '' : formatSharedPapers(joinItems(paperNames));
  return `□ ${name}${quantityText}${papersText}`;
}

/** Returns `remainingItems` as plain text for a message, under the headings of their rites. */
export function formatSharedList(
  { title, sections, guideIds }: ShoppingList,
  remainingItems: OfferingItem[],
  language: Language,
): string {
  const remaining = offeringStrings[language].formatRemaining(remainingItems.length);
  const paragraphs = guideIds.flatMap((guideId) => {
    const lines = remainingItems
      .filter((item) => item.guideId === guideId)
      .map((item) => formatItem(item, language));
    if (lines.length === 0) return [];
    const heading = shoppingStrings[language].formatSharedHeading(
      getGuide(guideId).title[language],
    );
    return (sections.length > 0 ? [heading, ...lines] : lines).join('\n');
  });
  return [commonStrings[language].joinFacts([title, remaining]), ...paragraphs].join('\n\n');
}
