import type { ReactNode } from 'react';

export function OfferingChecklist({ guideId }: { guideId: string }): ReactNode {
  return null;
}
