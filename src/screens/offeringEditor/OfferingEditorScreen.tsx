import type { ReactNode } from 'react';

export function OfferingEditorScreen(): ReactNode {
  return null;
}
