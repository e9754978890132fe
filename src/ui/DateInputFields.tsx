import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './FieldError';
import { SegmentedControl } from './SegmentedControl';
import { SwitchRow } from './SwitchRow';
import { Text } from './Text';
import { TextField } from './TextField';
import { useStrings } from './useLanguage';
import {
  createDateInput,
  hasLeapMonth,
  parseDateInput,
  type CalendarSystem,
  type DateInput,
  type DateInputError,
} from '../domain/calendar/dateInput';
import { dateInputStrings } from '../i18n/strings/dateInput';

interface DateInputFieldsProps {
  input: DateInput;
  onChange: (input: DateInput) => void;
}

const FIELD_NAMES = ['year', 'month', 'day'] as const;

/** Year, month and day fields in either calendar. Switching calendars converts a valid date. */
export function DateInputFields({ input, onChange }: DateInputFieldsProps): ReactNode {
  const strings = useStrings(dateInputStrings);
  const { date, error } = parseDateInput(input);

  function changeCalendarSystem(calendarSystem: CalendarSystem): void {
    onChange(date === null ? { ...input, calendarSystem } : createDateInput(date, calendarSystem));
  }

  function formatError(inputError: DateInputError): string {
    if (inputError.field === 'day') return strings.formatDayError(inputError.maxDay);
    return strings.errors[inputError.field];
  }

  return (
    <View style={styles.form}>
      <SegmentedControl
        label={strings.calendarSystemLabel}
        options={strings.calendarSystems}
        value={input.calendarSystem}
        onChange={changeCalendarSystem}
      />
      <View style={styles.fields}>
        {FIELD_NAMES.map((name) => (
          <View key={name} style={name === 'year' ? styles.yearField : styles.field}>
            <Text variant="label" maxFontSize={22} aria-hidden>
              {strings[name]}
            </Text>
            <TextField
              label={strings[name]}
              value={input[name]}
              onChangeText={(text) => onChange({ ...input, [name]: text })}
              isInvalid={error?.field === name}
              inputMode="numeric"
              selectTextOnFocus
            />
          </View>
        ))}
      </View>
      {error ? (
        <FieldError message={formatError(error)} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {strings.yearHint}
        </Text>
      )}
      {hasLeapMonth(input) && (
        <SwitchRow
          title={strings.leapMonth}
          hint={strings.leapMonthHint}
          value={input.isLeapMonth}
          onChange={(isLeapMonth) => onChange({ ...input, isLeapMonth })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
  fields: { flexDirection: 'row', gap: 8 },
  yearField: { flex: 3, gap: 4 },
  field: { flex: 2, gap: 4 },
});
