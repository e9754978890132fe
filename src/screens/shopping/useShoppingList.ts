import { useMemo } from 'react';

import { selectDayRites, selectNewYearRites, type Rite, type RiteSelection } from './rites';
import { getGuide } from '../../content/guides';
import type { Language } from '../../domain/language';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { shoppingStrings } from '../../i18n/strings/shopping';
import type { StackParamList } from '../../navigation/routes';
import { useOfferingItems, type OfferingItem } from '../../store/offeringItems';
import { useToday } from '../../store/useDevice';
import { useWorshipPreferences } from '../../store/useSettings';
import { useLanguage } from '../../ui/useLanguage';

type ShoppingParams = StackParamList['Shopping'];

export interface ShoppingList {
  title: string;
  /** The rites that get a heading. Empty in the list of one guide, whose title names it. */
  sections: Rite[];
  guideIds: string[];
  relatedGuideIds: string[];
  items: OfferingItem[];
}

function formatTitle(params: ShoppingParams, language: Language): string {
  if ('guideId' in params) return getGuide(params.guideId).title[language];
  const { formatDayTitle, newYearTitle } = shoppingStrings[language];
  if ('date' in params) return formatDayTitle(dateFormats[language].formatMonthDay(params.date));
  return newYearTitle;
}

export function useShoppingList(params: ShoppingParams): ShoppingList {
  const language = useLanguage();
  const today = useToday();
  const preferences = useWorshipPreferences();
  const { rites, relatedGuideIds } = useMemo((): RiteSelection => {
    if ('guideId' in params) return { rites: [{ guideId: params.guideId }], relatedGuideIds: [] };
    return 'date' in params ? selectDayRites(params.date, preferences) : selectNewYearRites(today);
  }, [params, preferences, today]);
  const guideIds = useMemo(() => rites.map(({ guideId }) => guideId), [rites]);
  return {
    title: formatTitle(params, language),
    sections: 'guideId' in params ? [] : rites,
    guideIds,
    relatedGuideIds,
    items: useOfferingItems(guideIds, language),
  };
}
