import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RuleItem } from './useRuleSections';
import { isEventRule } from '../../domain/reminders/reminderRule';
import { commonStrings } from '../../i18n/strings/common';
import { reminderStrings } from '../../i18n/strings/reminders';
import { useSaveReminderRule } from '../../store/useSaveReminderRule';
import { RADIUS } from '../../theme/metrics';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useIsRowStacked } from '../../ui/useIsRowStacked';
import { useStrings } from '../../ui/useLanguage';
import { useReminderFormat } from '../../ui/useReminderFormat';
import { useTone } from '../../ui/useTone';

/** A rule's switch, above a button that shows its next reminder and opens its editor. */
export function RuleRow({ rule, title, nextReminder }: RuleItem): ReactNode {
  const navigation = useNavigation();
  const strings = useStrings(reminderStrings);
  const { joinPhrases } = useStrings(commonStrings);
  const { formatTiming, formatFireDate } = useReminderFormat();
  const isStacked = useIsRowStacked();
  const { tintStyle } = useTone('ink');
  const saveRule = useSaveReminderRule();

  function formatStatus(): string {
    if (!rule.enabled) return strings.ruleIsOff;
    return nextReminder
      ? strings.formatNextReminder(formatFireDate(nextReminder))
      : strings.noNextReminder;
  }

  function openEditor(): void {
    if (isEventRule(rule)) navigation.navigate('ReminderEditor', { ruleId: rule.id });
    else navigation.navigate('FamilyDateEditor', { familyDateId: rule.targetId ?? undefined });
  }

  return (
    <View style={styles.row}>
      <SwitchRow
        title={title}
        hint={formatTiming(rule)}
        value={rule.enabled}
        onChange={(enabled) => saveRule({ ...rule, enabled })}
      />
      <Pressable
        label={joinPhrases([strings.edit, title, formatStatus()])}
        onPress={openEditor}
        style={[styles.status, tintStyle]}
      >
        {!isStacked && (
          <Icon source={rule.enabled ? Bell : BellOff} color="textSecondary" size={18} />
        )}
        <View style={styles.statusTexts}>
          <Text variant="caption">{formatStatus()}</Text>
          <Text variant="label">{strings.edit}</Text>
        </View>
        <Icon source={ChevronRight} color="textSecondary" size={18} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 16 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 8,
    borderRadius: RADIUS.chip,
  },
  statusTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
