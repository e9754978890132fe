import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findOriginDate } from './familyDateForm';
import { getAnimal, getGanzhi, getYearCycleIndex } from '../../domain/calendar/ganzhi';
import { getDateParts } from '../../domain/calendar/isoDate';
import type { FamilyDateSchedule } from '../../domain/reminders/anniversary';
import { getZodiacProfile } from '../../domain/reminders/familyDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { listZodiacFacts } from '../../i18n/describeFamilyDate';
import { almanacStrings } from '../../i18n/strings/almanac';
import { commonStrings } from '../../i18n/strings/common';
import { familyDateEditorStrings } from '../../i18n/strings/familyDateEditor';
import { useToday } from '../../store/useDevice';
import { RADIUS } from '../../theme/metrics';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useTone } from '../../ui/useTone';

/** The birth or death in both calendars, with the animal. Renders nothing without a year. */
export function OriginSummary({ schedule }: { schedule: FamilyDateSchedule }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(familyDateEditorStrings);
  const { formatYearName } = useStrings(almanacStrings);
  const { joinFacts } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const { tintStyle } = useTone('ink');
  const profile = getZodiacProfile(schedule, useToday());
  const { lunarYear } = schedule;
  if (lunarYear === null) return null;

  const cycleIndex = getYearCycleIndex(lunarYear);
  const yearName = formatYearName(getGanzhi(cycleIndex), getAnimal(cycleIndex));
  const originDate = findOriginDate(schedule);
  const gregorianYear = originDate === null ? lunarYear : getDateParts(originDate).year;
  return (
    <View accessible style={[styles.summary, tintStyle]}>
      <Text isBold>{format.formatLabelledLunarDate(schedule)}</Text>
      <Text>{profile ? joinFacts(listZodiacFacts(profile, language)) : yearName}</Text>
      {originDate !== null && (
        <Text variant="caption" color="textSecondary">
          {joinFacts([
            strings.formatGregorianOrigin(format.formatDate(originDate)),
            format.formatMinguoYear(gregorianYear),
          ])}
        </Text>
      )}
      {gregorianYear > lunarYear && (
        <Text variant="caption" color="textSecondary">
          {strings.formatBeforeNewYearNote(yearName)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: 4, padding: 12, borderRadius: RADIUS.button },
});
