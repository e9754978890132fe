import { useLanguage, useStrings } from './useLanguage';
import { getEventText } from '../content/events';
import { getDateParts } from '../domain/calendar/isoDate';
import {
  MAJOR_EVENTS_TARGET_ID,
  type EventRuleScope,
  type ReminderTiming,
} from '../domain/reminders/reminderRule';
import type { Reminder } from '../domain/reminders/reminders';
import { getWorshipEventById } from '../domain/worship/worshipEvents';
import { dateFormats } from '../i18n/dates/dateFormats';
import { commonStrings } from '../i18n/strings/common';
import { reminderStrings } from '../i18n/strings/reminders';
import { reminderTimingStrings } from '../i18n/strings/reminderTiming';
import { useDevice } from '../store/useDevice';

interface ReminderFormat {
  /** 初一、十五; 媽祖生 */
  formatScope(scope: EventRuleScope): string;
  /** 前 1 天・早上8:00 */
  formatTiming(timing: ReminderTiming): string;
  /** 今天; 2月5日 週五; with the year when it is not the current one. */
  formatFireDate(reminder: Reminder): string;
}

export function useReminderFormat(): ReminderFormat {
  const language = useLanguage();
  const strings = useStrings(reminderStrings);
  const { formatDaysAhead } = useStrings(reminderTimingStrings);
  const { joinFacts } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const deviceDate = useDevice((state) => state.deviceDate);
  return {
    formatScope({ type, targetId }) {
      if (targetId === null) return strings.allEvents[type];
      if (targetId === MAJOR_EVENTS_TARGET_ID) return strings.majorEvents[type];
      const { name, shortName } = getEventText(targetId, language);
      // The two monthly feasts share a short name.
      return getWorshipEventById(targetId).tier === 'monthly' ? name : shortName;
    },
    formatTiming: ({ daysAhead, time }) =>
      joinFacts([formatDaysAhead(daysAhead), format.formatTime(time)]),
    formatFireDate({ fireDate }) {
      if (fireDate === deviceDate) return format.formatCountdown(0);
      if (getDateParts(fireDate).year !== getDateParts(deviceDate).year) {
        return format.formatDate(fireDate);
      }
      return format.addShortWeekday(format.formatMonthDay(fireDate), fireDate);
    },
  };
}
