import { useStore } from 'zustand';

import type { UserData } from './userData';
import { useStores } from '../appContext';

function selectRecords<Records>(state: { records: Records }): Records {
  return state.records;
}

export function useUserData(): UserData {
  const { persistent } = useStores();
  return {
    settings: useStore(persistent.settings, selectRecords),
    familyDates: useStore(persistent.familyDates, selectRecords),
    reminderRules: useStore(persistent.reminderRules, selectRecords),
    customOfferings: useStore(persistent.customOfferings, selectRecords),
    hiddenOfferings: useStore(persistent.hiddenOfferings, selectRecords),
    offeringChecks: useStore(persistent.offeringChecks, selectRecords),
    guideNotes: useStore(persistent.guideNotes, selectRecords),
  };
}
