import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from './appContext';
import type { Settings } from './settings';
import { useRecordList } from './useRecordList';
import { getWorshipPreferences } from './worshipPreferences';
import type { WorshipPreferences } from '../domain/worship/worshipDays';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().persistent.settings, (state) => state.records[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  return useStore(useStores().persistent.settings, (state) => state.updateRecords);
}

export function useWorshipPreferences(): WorshipPreferences {
  const observesFirst15 = useSetting('observesFirst15');
  const observesFeastDays = useSetting('observesFeastDays');
  const rules = useRecordList(useStores().persistent.reminderRules);
  return useMemo(
    () => getWorshipPreferences({ observesFirst15, observesFeastDays }, rules),
    [observesFirst15, observesFeastDays, rules],
  );
}
