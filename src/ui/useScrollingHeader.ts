import { createContext, use, type ReactNode } from 'react';

export const ScrollingHeaderContext = createContext<ReactNode>(null);

/** Returns the Screen's header when it must scroll with the content, and nothing otherwise. */
export function useScrollingHeader(): ReactNode {
  return use(ScrollingHeaderContext);
}
