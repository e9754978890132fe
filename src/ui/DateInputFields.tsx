import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DatePartFields } from './DatePartFields';
import { FieldError } from './FieldError';
import { SegmentedControl } from './SegmentedControl';
import { SwitchRow } from './SwitchRow';
import { Text } from './Text';
import { useStrings } from './useLanguage';
import {
  convertDateInput,
  hasLeapMonth,
  parseDateInput,
  type DateInput,
  type DateInputError,
} from '../domain/calendar/dateInput';
import { dateInputStrings } from '../i18n/strings/dateInput';

interface DateInputFieldsProps {
  input: DateInput;
  onChange: (input: DateInput) => void;
}

/** Year, month and day fields in either calendar. Switching calendars converts a valid date. */
export function DateInputFields({ input, onChange }: DateInputFieldsProps): ReactNode {
  const strings = useStrings(dateInputStrings);
  const { error } = parseDateInput(input);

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
        onChange={(calendarSystem) => onChange(convertDateInput(input, calendarSystem))}
      />
      <DatePartFields input={input} invalidField={error?.field} onChange={onChange} />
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
});
