import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from './appContext';
import { getOfferingKey, type CustomOffering, type OfferingReference } from './offerings';
import { useRecordList } from './useRecordList';
import { useSetting } from './useSettings';
import type { Guide, Offering } from '../content/guide';
import { getGuide } from '../content/guides';
import { getTermText } from '../content/terms';
import type { Language } from '../domain/language';
import type { Region } from '../domain/worship/papers';

/** A row of a checklist: a bundled offering, or one that the user added. */
export interface OfferingItem extends OfferingReference {
  name: string;
  quantity?: string;
  /** The region's papers, on a row that stands for a paper set. */
  paperNames?: string[];
}

function listPaperNames(
  guide: Guide,
  offering: Offering,
  region: Region,
  language: Language,
): string[] | undefined {
  const paperSet = guide.paperSets.find(({ id }) => id === offering.paperSetId);
  return paperSet?.[region].map((paperId) => getTermText(paperId, language).label);
}

function listBundledItems(guideId: string, region: Region, language: Language): OfferingItem[] {
  const guide = getGuide(guideId);
  return guide.offerings.map((offering) => ({
    guideId,
    itemId: offering.id,
    name: offering.name[language],
    quantity: offering.quantity[language],
    paperNames: listPaperNames(guide, offering, region, language),
  }));
}

function listCustomItems(guideId: string, customOfferings: CustomOffering[]): OfferingItem[] {
  return customOfferings
    .filter((offering) => offering.guideId === guideId)
    .map(({ id, name }) => ({ guideId, itemId: id, name }));
}

/**
 * Returns the visible items of each guide in turn, bundled before custom. It does not subscribe to
 * the checks, so a tick does not re-render the caller.
 */
export function useOfferingItems(guideIds: readonly string[], language: Language): OfferingItem[] {
  const { persistent } = useStores();
  const hiddenOfferings = useStore(persistent.hiddenOfferings, (state) => state.records);
  const customOfferings = useRecordList(persistent.customOfferings);
  const region = useSetting('region');
  return useMemo(
    () =>
      guideIds.flatMap((guideId) => [
        ...listBundledItems(guideId, region, language).filter(
          (item) => !hiddenOfferings[getOfferingKey(item)],
        ),
        ...listCustomItems(guideId, customOfferings),
      ]),
    [guideIds, region, language, hiddenOfferings, customOfferings],
  );
}
