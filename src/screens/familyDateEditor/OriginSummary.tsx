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
import { familyDateEditorStrings } from '../../i18n/strings/familyDateEditor';
import { useToday } from '../../store/useDevice';
import { RADIUS } from '../../theme/metrics';
import { FactLine } from '../../ui/FactLine';
import { Text } from '../../ui/Text';
import { useCardContentWidth } from '../../ui/useContentWidth';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useTone } from '../../ui/useTone';

const PADDING = 12;

/** The birth or death in both calendars, with the animal. Renders nothing without a year. */
export function OriginSummary({ schedule }: { schedule: FamilyDateSchedule }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(familyDateEditorStrings);
  const { formatYearName } = useStrings(almanacStrings);
  const format = useStrings(dateFormats);
  const { tintStyle } = useTone('ink');
  const width = useCardContentWidth() - 2 * PADDING;
  const profile = getZodiacProfile(schedule, useToday());
  const { lunarYear } = schedule;
  if (lunarYear === null) return null;

  const cycleIndex = getYearCycleIndex(lunarYear);
  const yearName = formatYearName(getGanzhi(cycleIndex), getAnimal(cycleIndex));
  const originDate = findOriginDate(schedule);
  const gregorianYear = originDate === null ? lunarYear : getDateParts(originDate).year;
  return (
    <View accessible style={[styles.summary, tintStyle]}>
      <FactLine facts={[format.formatLabelledLunarDate(schedule)]} availableWidth={width} isBold />
      <FactLine
        facts={profile ? listZodiacFacts(profile, language) : [yearName]}
        availableWidth={width}
      />
      {originDate !== null && (
        <FactLine
          facts={[
            strings.formatGregorianOrigin(format.formatDate(originDate)),
            format.formatMinguoYear(gregorianYear),
          ]}
          availableWidth={width}
          variant="caption"
          color="textSecondary"
        />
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
  summary: { marginTop: 4, padding: PADDING, borderRadius: RADIUS.button },
});
