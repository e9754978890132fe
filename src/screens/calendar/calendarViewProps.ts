import type { ReactNode } from 'react';

import type { IsoDate } from '../../domain/calendar/isoDate';

export interface CalendarViewProps {
  /** Any supported date in the month or year to show. */
  date: IsoDate;
  header: ReactNode;
  onSelectDate: (date: IsoDate) => void;
}
