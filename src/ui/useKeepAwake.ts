import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';

import { useServices } from '../store/appContext';

/** Keeps the phone's screen on while the calling screen has focus. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  const tag = useId();
  useFocusEffect(useCallback(() => keepAwake.acquireLock(tag), [keepAwake, tag]));
}
