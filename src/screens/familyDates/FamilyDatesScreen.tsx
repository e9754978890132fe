import type { ReactNode } from 'react';

export function FamilyDatesScreen(): ReactNode {
  return null;
}
