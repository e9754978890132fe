import { memo, type ReactNode } from 'react';

import { isFamilyEntry, type CalendarEntry } from './calendarEntries';
import { EventRow } from './EventRow';
import { FamilyEntryRow } from './FamilyEntryRow';

export const EntryRow = memo(function EntryRow({ entry }: { entry: CalendarEntry }): ReactNode {
  return isFamilyEntry(entry) ? <FamilyEntryRow occurrence={entry} /> : <EventRow {...entry} />;
});
