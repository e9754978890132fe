import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { TextField } from './TextField';
import { useStrings } from './useLanguage';
import type { DateInput, DateInputError } from '../domain/calendar/dateInput';
import { dateInputStrings } from '../i18n/strings/dateInput';

type DatePartName = 'year' | 'month' | 'day';

interface DatePartFieldsProps {
  input: DateInput;
  onChange: (input: DateInput) => void;
  invalidField?: DateInputError['field'];
  partNames?: readonly DatePartName[];
}

/** A row of labelled numeric fields, by default for the year, the month and the day. */
export function DatePartFields(props: DatePartFieldsProps): ReactNode {
  const { input, onChange, invalidField, partNames = ['year', 'month', 'day'] } = props;
  const strings = useStrings(dateInputStrings);
  return (
    <View style={styles.fields}>
      {partNames.map((name) => (
        <View key={name} style={name === 'year' ? styles.yearField : styles.field}>
          <Text variant="label" maxFontSize={22} aria-hidden>
            {strings[name]}
          </Text>
          <TextField
            label={strings[name]}
            value={input[name]}
            onChangeText={(text) => onChange({ ...input, [name]: text })}
            isInvalid={invalidField === name}
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: 8 },
  yearField: { flex: 3, gap: 4 },
  field: { flex: 2, gap: 4 },
});
