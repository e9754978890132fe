import { useEffect } from 'react';

import { useServices } from '../store/appContext';

/** Has a screen reader say `text` when it first renders and whenever it changes. */
export function useAnnouncement(text: string): void {
  const { accessibility } = useServices();
  useEffect(() => accessibility.announceText(text), [accessibility, text]);
}
