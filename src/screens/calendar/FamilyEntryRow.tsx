import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { countDaysBetween } from '../../domain/calendar/isoDate';
import { toLunarDate } from '../../domain/calendar/lunarDate';
import type { FamilyDateOccurrence } from '../../domain/reminders/anniversary';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { insertWordBreaks } from '../../i18n/insertWordBreaks';
import { commonStrings } from '../../i18n/strings/common';
import { familyDateStrings } from '../../i18n/strings/familyDates';
import { useToday } from '../../store/useDevice';
import { DateRow } from '../../ui/DateRow';
import { FAMILY_KIND_ICONS } from '../../ui/FamilyDateBadge';
import { useStrings } from '../../ui/useLanguage';

export function FamilyEntryRow({ occurrence }: { occurrence: FamilyDateOccurrence }): ReactNode {
  const { date, familyDate } = occurrence;
  const navigation = useNavigation();
  const { formatOccasion } = useStrings(familyDateStrings);
  const { joinFacts } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const daysUntil = countDaysBetween(useToday(), date);
  const isImminent = daysUntil === 0 || daysUntil === 1;
  return (
    <DateRow
      date={date}
      isNeutral={familyDate.kind === 'deathAnniversary'}
      title={insertWordBreaks(familyDate.name)}
      subtitle={joinFacts([formatOccasion(occurrence), format.formatLunarDate(toLunarDate(date))])}
      pill={isImminent ? { text: format.formatCountdown(daysUntil), tone: 'ink' } : undefined}
      trailingIcon={FAMILY_KIND_ICONS[familyDate.kind]}
      onPress={() => navigation.navigate('FamilyDateEditor', { familyDateId: familyDate.id })}
    />
  );
}
