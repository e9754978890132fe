import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { coversEvent, isEventRule } from '../../domain/reminders/reminderRule';
import type { WorshipEvent } from '../../domain/worship/worshipEvents';
import { reminderStrings } from '../../i18n/strings/reminders';
import { useStores } from '../../store/appContext';
import { useRecordList } from '../../store/useRecordList';
import { useSaveReminderRule } from '../../store/useSaveReminderRule';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { NotificationPermissionBanner } from '../../ui/NotificationPermissionBanner';
import { SwitchRow } from '../../ui/SwitchRow';
import { useStrings } from '../../ui/useLanguage';
import { useReminderFormat } from '../../ui/useReminderFormat';

/** Switches the rules that target `event` alone. A broader rule that covers it is only named. */
export function ReminderToggle({ event }: { event: WorshipEvent }): ReactNode {
  const navigation = useNavigation();
  const strings = useStrings(reminderStrings);
  const { formatScope, formatTiming } = useReminderFormat();
  const saveRule = useSaveReminderRule();
  const coveringRules = useRecordList(useStores().persistent.reminderRules)
    .filter(isEventRule)
    .filter((rule) => coversEvent(rule, event));
  const ownRules = coveringRules.filter(({ targetId }) => targetId === event.id);
  const enabledOwnRules = ownRules.filter(({ enabled }) => enabled);
  const broaderRule = coveringRules.find((rule) => rule.enabled && rule.targetId !== event.id);
  const isOn = enabledOwnRules.length > 0;

  function openEditor(ruleId?: string): void {
    navigation.navigate('ReminderEditor', { ruleId, type: event.kind, targetId: event.id });
  }

  function disableOwnRules(): void {
    for (const rule of enabledOwnRules) void saveRule({ ...rule, enabled: false });
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          title={strings.remindMe}
          hint={
            broaderRule ? strings.formatCoveredHint(formatScope(broaderRule)) : strings.remindMeHint
          }
          value={isOn}
          onChange={isOn ? disableOwnRules : () => openEditor(ownRules[0]?.id)}
        />
        {enabledOwnRules.map((rule) => (
          <ListRow
            key={rule.id}
            title={formatTiming(rule)}
            isSecondary
            onPress={() => openEditor(rule.id)}
          />
        ))}
        {isOn && (
          <ListRow
            title={strings.addAnotherRule}
            isSecondary
            trailingIcon={Plus}
            onPress={() => openEditor()}
          />
        )}
      </ListCard>
      {(isOn || broaderRule) && <NotificationPermissionBanner />}
    </>
  );
}
