import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { FamilyRow } from './FamilyRow';
import { useLanguage, useStrings } from './useLanguage';
import { countDaysBetween, getDateParts } from '../domain/calendar/isoDate';
import { toLunarDate } from '../domain/calendar/lunarDate';
import { findNextOccurrence } from '../domain/reminders/anniversary';
import {
  getZodiacProfile,
  listFamilyDateRules,
  type FamilyDate,
} from '../domain/reminders/familyDate';
import { dateFormats } from '../i18n/dates/dateFormats';
import { listSubstitutionNotes, listZodiacFacts } from '../i18n/describeFamilyDate';
import { familyDateStrings } from '../i18n/strings/familyDates';
import { useStores } from '../store/appContext';
import { useToday } from '../store/useDevice';

interface FamilyDateRowProps {
  familyDate: FamilyDate;
}

/** A countdown of at most this many days is highlighted. */
const MAX_IMMINENT_DAY_COUNT = 30;

/** A row with the next date of `familyDate` and its countdown. Opens the editor. */
export const FamilyDateRow = memo(function FamilyDateRow(props: FamilyDateRowProps): ReactNode {
  const { familyDate } = props;
  const language = useLanguage();
  const strings = useStrings(familyDateStrings);
  const format = useStrings(dateFormats);
  const today = useToday();
  const hasReminder = useStore(useStores().persistent.reminderRules, ({ records }) =>
    listFamilyDateRules(Object.values(records), familyDate.id).some((rule) => rule.enabled),
  );

  const anniversary = findNextOccurrence(familyDate, today);
  // 對年 can be a month earlier than the stored lunar date.
  const lunarDate = format.formatLabelledLunarDate(
    anniversary?.isFirstDeathAnniversary ? toLunarDate(anniversary.date) : familyDate,
  );
  if (anniversary === null) {
    return (
      <FamilyRow familyDate={familyDate} headline={strings.noNextDate} factLines={[[lunarDate]]} />
    );
  }

  const { date } = anniversary;
  const daysUntil = countDaysBetween(today, date);
  const isThisYear = getDateParts(date).year === getDateParts(today).year;
  const dateText = isThisYear ? format.formatMonthDay(date) : format.formatDate(date);
  const profile = getZodiacProfile(familyDate, today);
  return (
    <FamilyRow
      familyDate={familyDate}
      pill={{
        text: format.formatCountdown(daysUntil),
        tone: daysUntil <= MAX_IMMINENT_DAY_COUNT ? 'accent' : 'ink',
      }}
      headline={format.addShortWeekday(dateText, date)}
      factLines={[
        [strings.formatOccasion({ ...anniversary, familyDate }), lunarDate],
        listSubstitutionNotes(anniversary, language),
        [
          ...listZodiacFacts(profile, language),
          ...(profile?.taiSuiYear ? [strings.taiSuiYears[profile.taiSuiYear]] : []),
        ],
        hasReminder ? [] : [strings.reminderOff],
      ]}
    />
  );
});
