import type { ReactNode } from 'react';

import type { WorshipEvent } from '../../domain/worship/worshipEvents';

export function ReminderToggle({ event }: { event: WorshipEvent }): ReactNode {
  return null;
}
