import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { findNameError, normalizeName, type NameError } from './customOfferingName';
import { getGuide } from '../../content/guides';
import { MAX_NAME_LENGTH } from '../../domain/userText';
import { offeringEditorStrings } from '../../i18n/strings/offeringEditor';
import { useServices, useStores } from '../../store/appContext';
import { MAX_CUSTOM_OFFERINGS_PER_GUIDE } from '../../store/offerings';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useStrings } from '../../ui/useLanguage';

export function AddOfferingForm({ guideId }: { guideId: string }): ReactNode {
  const strings = useStrings(offeringEditorStrings);
  const { accessibility, ids } = useServices();
  const { customOfferings, hiddenOfferings } = useStores().persistent;
  const [text, setText] = useState('');
  const [error, setError] = useState<NameError | null>(null);
  const name = normalizeName(text);
  const errorMessages = strings.formatErrors(MAX_NAME_LENGTH, MAX_CUSTOM_OFFERINGS_PER_GUIDE);
  useDiscardConfirmation(name !== '');

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  function addOffering(): void {
    const { records, updateRecords } = customOfferings.getState();
    const nameError = findNameError(name, {
      guide: getGuide(guideId),
      customOfferings: Object.values(records).filter((offering) => offering.guideId === guideId),
      hiddenOfferings: hiddenOfferings.getState().records,
    });
    setError(nameError);
    if (nameError) return;
    const id = ids.createId();
    void updateRecords({ [id]: { id, guideId, name } });
    setText('');
    accessibility.announceText(strings.formatAdded(name));
  }

  return (
    <Card style={styles.form}>
      <Text isBold aria-hidden>
        {strings.nameLabel}
      </Text>
      <TextField
        label={strings.nameLabel}
        placeholder={strings.namePlaceholder}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={addOffering}
        submitBehavior="submit"
        enterKeyHint="done"
        isInvalid={error !== null}
      />
      {error && <FieldError message={errorMessages[error]} />}
      <Button label={strings.add} icon={Plus} onPress={addOffering} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  form: { gap: 8 },
  button: { marginTop: 4 },
});
