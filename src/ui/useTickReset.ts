import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useStrings } from './useLanguage';
import { offeringStrings } from '../i18n/strings/offerings';
import { useServices, useStores } from '../store/appContext';
import {
  createChecks,
  indexChecks,
  listStaleGuideIds,
  listTicks,
  type OfferingChecks,
} from '../store/offeringChecks';
import type { OfferingCheck, OfferingReference } from '../store/offerings';

interface CompletedReset {
  clearedTicks: OfferingCheck[];
  /** The reset can be undone while the store still holds this object. */
  resultingChecks: OfferingChecks;
}

export interface TickReset {
  /** The guides whose newest tick was over 7 days old when the screen gained focus. */
  staleGuideIds: string[];
  /** Dates the stale ticks to now, so that no list asks about them for another 7 days. */
  keepStaleTicks: () => void;
  resetTicks: (guideIds: readonly string[]) => void;
  canUndoReset: (checks: OfferingChecks) => boolean;
  undoReset: () => void;
}

/**
 * Resets the ticks of a list, with undo. `staleGuideIds` does not follow the ticks: if a tick
 * removed the prompt above the rows, they would move. `items` must be memoised.
 */
export function useTickReset(items: readonly OfferingReference[]): TickReset {
  const { accessibility, clock } = useServices();
  const store = useStores().persistent.offeringChecks;
  const strings = useStrings(offeringStrings);
  const findStaleGuideIds = useCallback(
    () => listStaleGuideIds(store.getState().records, items, clock.getNow()),
    [store, items, clock],
  );
  const [staleGuideIds, setStaleGuideIds] = useState(findStaleGuideIds);
  const [lastReset, setLastReset] = useState<CompletedReset | null>(null);

  useFocusEffect(useCallback(() => setStaleGuideIds(findStaleGuideIds()), [findStaleGuideIds]));

  function keepStaleTicks(): void {
    const { records, updateRecords } = store.getState();
    void updateRecords(createChecks(listTicks(records, staleGuideIds), true, clock.getNow()));
    setStaleGuideIds([]);
  }

  function resetTicks(guideIds: readonly string[]): void {
    const { records, updateRecords } = store.getState();
    const clearedTicks = listTicks(records, guideIds);
    setStaleGuideIds([]);
    // A second tap before the next render must not replace the undo data.
    if (clearedTicks.length === 0) return;
    void updateRecords(createChecks(clearedTicks, false, clock.getNow()));
    setLastReset({ clearedTicks, resultingChecks: store.getState().records });
    accessibility.announceText(strings.resetAnnouncement);
  }

  return {
    staleGuideIds,
    keepStaleTicks,
    resetTicks,
    canUndoReset: (checks) => checks === lastReset?.resultingChecks,
    undoReset() {
      if (lastReset) void store.getState().updateRecords(indexChecks(lastReset.clearedTicks));
    },
  };
}
