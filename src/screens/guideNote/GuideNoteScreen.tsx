import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { getGuide } from '../../content/guides';
import { countCharacters } from '../../domain/userText';
import { commonStrings } from '../../i18n/strings/common';
import { guideNoteStrings } from '../../i18n/strings/guideNote';
import type { StackScreenProps } from '../../navigation/routes';
import { useStores } from '../../store/appContext';
import { MAX_GUIDE_NOTE_LENGTH } from '../../store/guideNotes';
import { Button } from '../../ui/Button';
import { CardText } from '../../ui/CardText';
import { FieldError } from '../../ui/FieldError';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useLanguage, useStrings } from '../../ui/useLanguage';

export function GuideNoteScreen({ route }: StackScreenProps<'GuideNote'>): ReactNode {
  const { guideId } = route.params;
  const language = useLanguage();
  const strings = useStrings(guideNoteStrings);
  const { save } = useStrings(commonStrings);
  const { records, updateRecords } = useStore(useStores().persistent.guideNotes);
  const savedNote = records[guideId] ?? '';
  const [text, setText] = useState(savedNote);

  const note = text.trim();
  const noteLength = countCharacters(note);
  const excessLength = noteLength - MAX_GUIDE_NOTE_LENGTH;
  const isTooLong = excessLength > 0;
  const leaveScreen = useDiscardConfirmation(note !== savedNote);

  function saveNote(): void {
    void updateRecords({ [guideId]: note === '' ? undefined : note });
    leaveScreen();
  }

  return (
    <Screen
      header={<StackHeader title={strings.title} />}
      footer={
        <>
          {isTooLong && <FieldError message={strings.formatTooLong(excessLength)} />}
          <Button label={save} onPress={saveNote} disabled={isTooLong} />
        </>
      }
    >
      <ScrollBody>
        <CardText text={getGuide(guideId).title[language]} isBold />
        <TextField
          label={strings.title}
          placeholder={strings.placeholder}
          value={text}
          onChangeText={setText}
          isInvalid={isTooLong}
          multiline
          numberOfLines={6}
          textAlignVertical="top"
          autoFocus={savedNote === ''}
        />
        <Text variant="caption" color="textSecondary" style={{ textAlign: 'right' }}>
          {strings.formatLength(noteLength, MAX_GUIDE_NOTE_LENGTH)}
        </Text>
        {savedNote !== '' && (
          <Text variant="caption" color="textSecondary">
            {strings.deletionHint}
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}
