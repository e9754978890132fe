import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { NotificationPreview } from './NotificationPreview';
import { changeDraftTarget, createDraft, isLimitedByMinDaysAhead } from './ruleDraft';
import { ScopeFields } from './ScopeFields';
import { TargetPicker } from './TargetPicker';
import { getMinDaysAhead, isEventRule, isSameReminder } from '../../domain/reminders/reminderRule';
import { commonStrings } from '../../i18n/strings/common';
import { reminderEditorStrings } from '../../i18n/strings/reminderEditor';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices, useStores } from '../../store/appContext';
import { useRecordList } from '../../store/useRecordList';
import { useSaveReminderRule } from '../../store/useSaveReminderRule';
import { Button } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { StackHeader } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Note } from '../../ui/Note';
import { ReminderTimingFields } from '../../ui/ReminderTimingFields';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SectionTitle } from '../../ui/SectionTitle';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useStrings } from '../../ui/useLanguage';

export function ReminderEditorScreen(props: StackScreenProps<'ReminderEditor'>): ReactNode {
  const { navigation, route } = props;
  const { ruleId, type, targetId } = route.params;
  const strings = useStrings(reminderEditorStrings);
  const { save } = useStrings(commonStrings);
  const { alerts, ids } = useServices();
  const { reminderRules } = useStores().persistent;
  const rules = useRecordList(reminderRules);
  const saveRule = useSaveReminderRule();

  const [storedRule] = useState(() => rules.filter(isEventRule).find(({ id }) => id === ruleId));
  const [initialDraft] = useState(() =>
    storedRule ? { ...storedRule, enabled: true } : createDraft(ids.createId(), type, targetId),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const leaveScreen = useDiscardConfirmation(!isPickerOpen && !isSameReminder(draft, initialDraft));

  function deleteRule(id: string): void {
    void reminderRules.getState().updateRecords({ [id]: undefined });
  }

  function saveDraft(): void {
    const duplicate = rules.find((rule) => rule.id !== draft.id && isSameReminder(rule, draft));
    void saveRule(draft);
    if (duplicate) deleteRule(duplicate.id);
    leaveScreen();
  }

  async function confirmDelete(): Promise<void> {
    if (!(await alerts.confirmDestructiveAction(strings.deleteConfirmation))) return;
    deleteRule(draft.id);
    leaveScreen();
  }

  function selectTarget(selectedTargetId: string | null): void {
    setDraft(changeDraftTarget(draft, selectedTargetId));
    setIsPickerOpen(false);
  }

  if (isPickerOpen) {
    return (
      <TargetPicker scope={draft} onSelect={selectTarget} onClose={() => setIsPickerOpen(false)} />
    );
  }

  const saveLabel = storedRule?.enabled === false ? strings.saveAndEnable : save;
  return (
    <Screen
      header={<StackHeader title={storedRule ? strings.editTitle : strings.newTitle} />}
      footer={<Button label={saveLabel} onPress={saveDraft} />}
    >
      <ScrollBody>
        <ScopeFields draft={draft} onChange={setDraft} onOpenPicker={() => setIsPickerOpen(true)} />
        <Card>
          <ReminderTimingFields
            timing={draft}
            minDaysAhead={getMinDaysAhead(draft.targetId)}
            onChange={(timing) => setDraft({ ...draft, ...timing })}
          />
        </Card>
        {isLimitedByMinDaysAhead(draft) && <Note text={strings.preDawnNote} />}
        <SectionTitle text={strings.previewTitle} />
        <NotificationPreview rule={draft} />
        {storedRule && (
          <Button
            label={strings.deleteRule}
            icon={Trash}
            variant="outlined"
            onPress={confirmDelete}
          />
        )}
        {!storedRule && type === undefined && (
          <ListCard>
            <ListRow
              title={strings.familyDate}
              isSecondary
              onPress={() => navigation.replace('FamilyDateEditor', {})}
            />
          </ListCard>
        )}
      </ScrollBody>
    </Screen>
  );
}
