import { useEffect, useEffectEvent } from 'react';

import { useStores } from './appContext';

/** Calls `callback` whenever the date in Taiwan changes. */
export function useDayChange(callback: () => void): void {
  const { device } = useStores();
  const handleDayChange = useEffectEvent(callback);
  useEffect(
    () =>
      device.subscribe((state, previousState) => {
        if (state.today !== previousState.today) handleDayChange();
      }),
    [device],
  );
}
