import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from './appContext';
import type { Settings } from './settings';
import type { WorshipPreferences } from '../domain/worship/worshipDays';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().persistent.settings, (state) => state.records[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  return useStore(useStores().persistent.settings, (state) => state.updateRecords);
}

export function useWorshipPreferences(): WorshipPreferences {
  return useStore(
    useStores().persistent.settings,
    useShallow(({ records }) => ({
      observesFirst15: records.observesFirst15,
      observesFeastDays: records.observesFeastDays,
    })),
  );
}
