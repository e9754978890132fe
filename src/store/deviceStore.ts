import { createStore, type StoreApi } from 'zustand';

import type { IsoDate } from '../domain/calendar/isoDate';
import { getDateAtUtcOffset, getTaiwanDate, getTaiwanHour } from '../domain/calendar/taiwanTime';
import type { DisplayPreferences } from '../services/display';
import type { Services } from '../services/services';

export interface DeviceState extends DisplayPreferences {
  /** The date in Taiwan. Outside the supported range when the device clock is. */
  today: IsoDate;
  taiwanHour: number;
  /** The date in the device's time zone. */
  deviceDate: IsoDate;
  utcOffsetMinutes: number;
  /** The start of the current minute, in milliseconds since the epoch. */
  minuteTimestamp: number;
}

export type DeviceStore = StoreApi<DeviceState>;

const MILLISECONDS_PER_MINUTE = 60_000;

function readDeviceState({ clock, display }: Services): DeviceState {
  const now = clock.getNow();
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(now);
  return {
    ...display.getPreferences(),
    today: getTaiwanDate(now),
    taiwanHour: getTaiwanHour(now),
    deviceDate: getDateAtUtcOffset(now, utcOffsetMinutes),
    utcOffsetMinutes,
    minuteTimestamp: Math.floor(now.getTime() / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE,
  };
}

export function createDeviceStore(services: Services): DeviceStore {
  return createStore(() => readDeviceState(services));
}

/**
 * Refreshes `store` at the start of every minute, on foreground and on a display change.
 * Returns a function that stops the refreshes.
 */
export function startDeviceUpdates(store: DeviceStore, services: Services): () => void {
  const { clock, display, lifecycle } = services;
  let cancelTimer: (() => void) | undefined;

  function refreshState(): void {
    cancelTimer?.();
    const elapsedMilliseconds = clock.getNow().getTime() % MILLISECONDS_PER_MINUTE;
    cancelTimer = clock.startTimer(MILLISECONDS_PER_MINUTE - elapsedMilliseconds, refreshState);
    store.setState(readDeviceState(services));
  }

  refreshState();
  const removeForegroundListener = lifecycle.addForegroundListener(refreshState);
  const removeDisplayListener = display.addChangeListener(refreshState);
  return () => {
    cancelTimer?.();
    removeForegroundListener();
    removeDisplayListener();
  };
}
