import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { changeDraftType } from './ruleDraft';
import type { EventRule } from '../../domain/reminders/reminderRule';
import { reminderEditorStrings } from '../../i18n/strings/reminderEditor';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';
import { useReminderFormat } from '../../ui/useReminderFormat';

interface ScopeFieldsProps {
  draft: EventRule;
  onChange: (draft: EventRule) => void;
  onOpenPicker: () => void;
}

/** The rule's type, and the event or events that it covers. */
export function ScopeFields({ draft, onChange, onOpenPicker }: ScopeFieldsProps): ReactNode {
  const strings = useStrings(reminderEditorStrings);
  const { formatScope } = useReminderFormat();
  return (
    <ListCard>
      <View style={styles.typeField}>
        <Text isBold>{strings.typeTitle}</Text>
        <SegmentedControl
          label={strings.typeTitle}
          options={strings.types}
          value={draft.type}
          onChange={(type) => onChange(changeDraftType(draft, type))}
        />
      </View>
      <ListRow
        title={formatScope(draft)}
        pill={{ text: strings.targetTitles[draft.type] }}
        onPress={onOpenPicker}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  typeField: { gap: 8, paddingVertical: 12 },
});
