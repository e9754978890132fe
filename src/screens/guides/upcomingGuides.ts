import { addDays, type IsoDate } from '../../domain/calendar/isoDate';
import { toLunarDate } from '../../domain/calendar/lunarDate';
import { isSupportedDate } from '../../domain/calendar/supportedRange';
import { listUpcomingWorshipDays, type WorshipPreferences } from '../../domain/worship/worshipDays';

export interface UpcomingGuide {
  guideId: string;
  date: IsoDate;
  eventId: string;
}

const UPCOMING_GUIDE_COUNT = 3;

/** Returns the main guides of the next worship days from `today` on, each at its nearest date. */
export function listUpcomingGuides(
  today: IsoDate,
  preferences: WorshipPreferences,
): UpcomingGuide[] {
  if (!isSupportedDate(today)) return [];
  return listUpcomingWorshipDays(addDays(today, -1), UPCOMING_GUIDE_COUNT, preferences)
    .flatMap(({ date, primaryEvents: [event] }) =>
      event.guideIds.slice(0, 1).map((guideId) => ({ guideId, date, eventId: event.id })),
    )
    .filter(
      (item, index, items) => items.findIndex(({ guideId }) => guideId === item.guideId) === index,
    );
}

/** Returns true in lunar month 12, which ends with 除夕. */
export function isNewYearShoppingSeason(today: IsoDate): boolean {
  return isSupportedDate(today) && toLunarDate(today).lunarMonth === 12;
}
