import type { ReactNode } from 'react';

export function GuideStepsScreen(): ReactNode {
  return null;
}
