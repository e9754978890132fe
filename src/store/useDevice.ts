import { useStore } from 'zustand';

import { useStores } from './appContext';
import type { DeviceState } from './deviceStore';
import type { IsoDate } from '../domain/calendar/isoDate';

export function useDevice<Value>(selectValue: (state: DeviceState) => Value): Value {
  return useStore(useStores().device, selectValue);
}

/** Returns the date in Taiwan, which is outside the supported range when the device clock is. */
export function useToday(): IsoDate {
  return useDevice((state) => state.today);
}
