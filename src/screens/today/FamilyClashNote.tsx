import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AlmanacDay } from '../../domain/almanac/almanacDay';
import { listClashingMembers } from '../../domain/reminders/familyDate';
import { insertWordBreaks } from '../../i18n/insertWordBreaks';
import { almanacStrings } from '../../i18n/strings/almanac';
import { commonStrings } from '../../i18n/strings/common';
import { familyDateStrings } from '../../i18n/strings/familyDates';
import { useStores } from '../../store/appContext';
import { useRecordList } from '../../store/useRecordList';
import { CARD_PADDING, RADIUS } from '../../theme/metrics';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';
import { useOpenTerm } from '../../ui/useOpenTerm';
import { useTone } from '../../ui/useTone';

/** Names the family members whom `day` clashes with, and renders nothing when there are none. */
export function FamilyClashNote({ day }: { day: AlmanacDay }): ReactNode {
  const strings = useStrings(familyDateStrings);
  const { animals } = useStrings(almanacStrings);
  const { joinItems, joinPhrases } = useStrings(commonStrings);
  const { tintStyle } = useTone('ink');
  const openTerm = useOpenTerm(day.gregorianDate);
  const members = listClashingMembers(useRecordList(useStores().persistent.familyDates), day);
  if (members.length === 0) return null;

  const title = strings.formatClashTitle(animals[day.clashAnimal]);
  const names = joinItems(
    members.map(({ name, isDirectClash }) =>
      isDirectClash ? strings.formatDirectClash(name) : name,
    ),
  );
  return (
    <Pressable
      label={joinPhrases([title, names, strings.clashAdvice])}
      onPress={() => openTerm('clash')}
      style={[styles.note, tintStyle]}
    >
      <Text variant="label" color="textSecondary">
        {title}
      </Text>
      <Text isBold>{insertWordBreaks(names)}</Text>
      <Text variant="caption" color="textSecondary">
        {strings.clashAdvice}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: CARD_PADDING, paddingVertical: 12, borderRadius: RADIUS.card },
});
