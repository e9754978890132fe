import { useStore } from 'zustand';

import { useServices, useStores } from './appContext';
import { getOfferingKey, type OfferingCheck, type OfferingReference } from './offerings';

export type OfferingChecks = Record<string, OfferingCheck>;

const MAX_CHECK_AGE_MILLISECONDS = 7 * 24 * 60 * 60 * 1000;

function isChecked(checks: OfferingChecks, item: OfferingReference): boolean {
  return checks[getOfferingKey(item)]?.checked ?? false;
}

export function listRemainingItems<Item extends OfferingReference>(
  checks: OfferingChecks,
  items: readonly Item[],
): Item[] {
  return items.filter((item) => !isChecked(checks, item));
}

/** Returns the ticked records of `guideIds`, including those of hidden items. */
export function listTicks(checks: OfferingChecks, guideIds: readonly string[]): OfferingCheck[] {
  return Object.values(checks).filter((check) => check.checked && guideIds.includes(check.guideId));
}

/** Returns the records that set each of `items` to `checked` at `now`. */
export function createChecks(
  items: readonly OfferingReference[],
  checked: boolean,
  now: Date,
): OfferingChecks {
  const updatedAt = now.toISOString();
  return indexChecks(items.map(({ guideId, itemId }) => ({ guideId, itemId, checked, updatedAt })));
}

export function indexChecks(checks: readonly OfferingCheck[]): OfferingChecks {
  return Object.fromEntries(checks.map((check) => [getOfferingKey(check), check]));
}

/** Returns the guides whose newest tick among `items` is over 7 days older than `now`. */
export function listStaleGuideIds(
  checks: OfferingChecks,
  items: readonly OfferingReference[],
  now: Date,
): string[] {
  const newestTickTimes = new Map<string, number>();
  for (const item of items) {
    const check = checks[getOfferingKey(item)];
    if (!check?.checked) continue;
    const previousTime = newestTickTimes.get(item.guideId) ?? -Infinity;
    newestTickTimes.set(item.guideId, Math.max(previousTime, Date.parse(check.updatedAt)));
  }
  return [...newestTickTimes]
    .filter(([, tickTime]) => now.getTime() - tickTime > MAX_CHECK_AGE_MILLISECONDS)
    .map(([guideId]) => guideId);
}

/** Re-renders the caller only when the selected value changes. */
export function useOfferingChecks<Value>(selectValue: (checks: OfferingChecks) => Value): Value {
  return useStore(useStores().persistent.offeringChecks, (state) => selectValue(state.records));
}

export function useRemainingCount(items: readonly OfferingReference[]): number {
  return useOfferingChecks((checks) => listRemainingItems(checks, items).length);
}

export function useOfferingCheck(item: OfferingReference): {
  isChecked: boolean;
  toggleCheck: () => void;
} {
  const { clock, haptics } = useServices();
  const store = useStores().persistent.offeringChecks;
  return {
    isChecked: useOfferingChecks((checks) => isChecked(checks, item)),
    toggleCheck() {
      // Reads the store, because a second tap can arrive before the first has rendered.
      const { records, updateRecords } = store.getState();
      haptics.playSelection();
      void updateRecords(createChecks([item], !isChecked(records, item), clock.getNow()));
    },
  };
}
