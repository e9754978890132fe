import type { ReactNode } from 'react';

export function DateSearchScreen(): ReactNode {
  return null;
}
