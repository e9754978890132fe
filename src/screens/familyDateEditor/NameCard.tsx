import type { ReactNode } from 'react';

import type { FamilyDateForm, NameError } from './familyDateForm';
import type { FamilyDateKind } from '../../domain/reminders/familyDate';
import { countCharacters, MAX_NAME_LENGTH } from '../../domain/userText';
import { familyDateEditorStrings } from '../../i18n/strings/familyDateEditor';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useStrings } from '../../ui/useLanguage';

interface NameCardProps {
  form: FamilyDateForm;
  error: NameError | null;
  onChangeKind: (kind: FamilyDateKind) => void;
  onChangeName: (name: string) => void;
}

/** The kind and the name. */
export function NameCard({ form, error, onChangeKind, onChangeName }: NameCardProps): ReactNode {
  const strings = useStrings(familyDateEditorStrings);

  function formatError(nameError: NameError): string {
    if (nameError !== 'tooLong') return strings.nameErrors[nameError];
    return strings.formatNameLengthError(MAX_NAME_LENGTH, countCharacters(form.name.trim()));
  }

  return (
    <Card style={{ gap: 8 }}>
      <SegmentedControl
        label={strings.kindLabel}
        options={strings.kinds}
        value={form.kind}
        onChange={onChangeKind}
      />
      <Text isBold aria-hidden style={{ marginTop: 4 }}>
        {strings.nameLabels[form.kind]}
      </Text>
      <TextField
        label={strings.nameLabels[form.kind]}
        placeholder={strings.namePlaceholders[form.kind]}
        value={form.name}
        onChangeText={onChangeName}
        isInvalid={error !== null}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {error && <FieldError message={formatError(error)} />}
    </Card>
  );
}
