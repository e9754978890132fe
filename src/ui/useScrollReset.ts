import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import { usePersistentStores } from '../store/usePersistentStores';

/** Calls `scrollToTop` when `resetKey` changes, and when a storage problem's banner appears. */
export function useScrollReset<Scrollable>(
  resetKey: string | undefined,
  scrollToTop: (scrollable: Scrollable) => void,
): RefObject<Scrollable | null> {
  const scrollableRef = useRef<Scrollable>(null);
  const hasProblem = usePersistentStores((statuses) => statuses.some(({ problem }) => problem));
  const resetScroll = useEffectEvent(() => {
    if (scrollableRef.current) scrollToTop(scrollableRef.current);
  });
  useEffect(() => {
    resetScroll();
  }, [resetKey]);
  useEffect(() => {
    if (hasProblem) resetScroll();
  }, [hasProblem]);
  return scrollableRef;
}
