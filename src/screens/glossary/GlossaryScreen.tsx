import type { ReactNode } from 'react';

export function GlossaryScreen(): ReactNode {
  return null;
}
