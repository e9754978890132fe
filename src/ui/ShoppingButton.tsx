import type { ReactNode } from 'react';

export function ShoppingButton({ guideId }: { guideId: string }): ReactNode {
  return null;
}
