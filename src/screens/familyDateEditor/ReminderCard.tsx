import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FamilyDateForm } from './familyDateForm';
import { familyDateEditorStrings } from '../../i18n/strings/familyDateEditor';
import { ListCard } from '../../ui/Card';
import { ReminderTimingFields } from '../../ui/ReminderTimingFields';
import { SwitchRow } from '../../ui/SwitchRow';
import { useStrings } from '../../ui/useLanguage';

interface ReminderCardProps {
  form: FamilyDateForm;
  onChange: (changes: Partial<FamilyDateForm>) => void;
}

export function ReminderCard({ form, onChange }: ReminderCardProps): ReactNode {
  const strings = useStrings(familyDateEditorStrings);
  return (
    <ListCard>
      <SwitchRow
        title={strings.reminderSwitch}
        value={form.isReminderEnabled}
        onChange={(isReminderEnabled) => onChange({ isReminderEnabled })}
      />
      {form.isReminderEnabled && (
        <View style={{ paddingVertical: 12 }}>
          <ReminderTimingFields timing={form.timing} onChange={(timing) => onChange({ timing })} />
        </View>
      )}
    </ListCard>
  );
}
