import type { ReactNode } from 'react';

import type { AlmanacDay } from '../../domain/almanac/almanacDay';

export function FamilySection({ day }: { day: AlmanacDay }): ReactNode {
  return null;
}
