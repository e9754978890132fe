import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState, type ReactNode } from 'react';

import { DateCard } from './DateCard';
import {
  changeFormKind,
  createForm,
  findNameError,
  parseSchedule,
  type FamilyDateForm,
} from './familyDateForm';
import { NameCard } from './NameCard';
import { NextDateCard } from './NextDateCard';
import { ReminderCard } from './ReminderCard';
import { useFamilyDateActions } from './useFamilyDateActions';
import type { FamilyDate } from '../../domain/reminders/familyDate';
import type { ReminderRule } from '../../domain/reminders/reminderRule';
import { commonStrings } from '../../i18n/strings/common';
import { familyDateEditorStrings } from '../../i18n/strings/familyDateEditor';
import { useServices } from '../../store/appContext';
import { useToday } from '../../store/useDevice';
import { Button } from '../../ui/Button';
import { StackHeader } from '../../ui/Header';
import { Note } from '../../ui/Note';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useStrings } from '../../ui/useLanguage';

interface FamilyDateEditorProps {
  /** Undefined for a new family date. */
  familyDate: FamilyDate | undefined;
  rule: ReminderRule | undefined;
  otherDates: FamilyDate[];
}

export function FamilyDateEditor(props: FamilyDateEditorProps): ReactNode {
  const { familyDate, rule, otherDates } = props;
  const strings = useStrings(familyDateEditorStrings);
  const common = useStrings(commonStrings);
  const { alerts, ids } = useServices();
  const { saveFamilyDate, deleteFamilyDate } = useFamilyDateActions();
  const today = useToday();
  const initialForm = createForm(familyDate, rule);
  const [form, setForm] = useState(initialForm);
  const [rejectedSaveCount, setRejectedSaveCount] = useState(0);
  const closeEditor = useDiscardConfirmation(JSON.stringify(form) !== JSON.stringify(initialForm));
  /** A second tap can arrive during the closing transition. */
  const isClosingRef = useRef(false);

  const name = form.name.trim();
  const { schedule, error: scheduleError } = parseSchedule(form, today);
  const nameError = findNameError(name, schedule, otherDates);
  const isValid = schedule !== null && nameError === null;
  const isSubmitted = rejectedSaveCount > 0;

  function updateForm(changes: Partial<FamilyDateForm>): void {
    setForm((currentForm) => ({ ...currentForm, ...changes }));
  }

  function commitAndClose(commitChange: () => void): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    commitChange();
    closeEditor();
  }

  function submitForm(): void {
    if (!isValid) {
      setRejectedSaveCount(rejectedSaveCount + 1);
      return;
    }
    const record = { id: familyDate?.id ?? ids.createId(), name, ...schedule };
    commitAndClose(() =>
      saveFamilyDate(record, { ...form.timing, enabled: form.isReminderEnabled }),
    );
  }

  async function confirmDeletion(record: FamilyDate): Promise<void> {
    if (await alerts.confirmDestructiveAction(strings.formatDeleteConfirmation(record.name))) {
      commitAndClose(() => deleteFamilyDate(record.id));
    }
  }

  return (
    <Screen
      header={<StackHeader title={familyDate ? strings.editTitle : strings.addTitle} />}
      footer={<Button label={common.save} onPress={submitForm} />}
    >
      <ScrollBody scrollResetKey={`${rejectedSaveCount}`}>
        {isSubmitted && !isValid && <Note text={strings.invalidFormNotice} tone="accent" />}
        <NameCard
          form={form}
          error={isSubmitted || name !== '' ? nameError : null}
          onChangeKind={(kind) => setForm(changeFormKind(form, kind, initialForm))}
          onChangeName={(newName) => updateForm({ name: newName })}
        />
        <DateCard
          form={form}
          schedule={schedule}
          error={scheduleError}
          isSubmitted={isSubmitted}
          onChange={(dateInput) => updateForm({ dateInput })}
        />
        {schedule && <NextDateCard schedule={schedule} />}
        <ReminderCard form={form} onChange={updateForm} />
        {familyDate && (
          <Button
            variant="outlined"
            label={strings.delete}
            icon={Trash2}
            onPress={() => confirmDeletion(familyDate)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
