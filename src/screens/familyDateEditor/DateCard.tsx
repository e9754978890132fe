import type { ReactNode } from 'react';

import type { FamilyDateForm, ScheduleError } from './familyDateForm';
import { OriginSummary } from './OriginSummary';
import { convertDateInput, type DateInput } from '../../domain/calendar/dateInput';
import type { FamilyDateSchedule } from '../../domain/reminders/anniversary';
import { dateInputStrings } from '../../i18n/strings/dateInput';
import { familyDateEditorStrings } from '../../i18n/strings/familyDateEditor';
import { Card } from '../../ui/Card';
import { DatePartFields } from '../../ui/DatePartFields';
import { Divider } from '../../ui/Divider';
import { FieldError } from '../../ui/FieldError';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useStrings } from '../../ui/useLanguage';

interface DateCardProps {
  form: FamilyDateForm;
  schedule: FamilyDateSchedule | null;
  error: ScheduleError | null;
  /** An empty field is reported only after an attempt to save. */
  isSubmitted: boolean;
  onChange: (input: DateInput) => void;
}

/** The lunar month and day with an optional year, or else a whole Gregorian date. */
export function DateCard(props: DateCardProps): ReactNode {
  const { form, schedule, error, isSubmitted, onChange } = props;
  const { kind, dateInput: input } = form;
  const strings = useStrings(familyDateEditorStrings);
  const inputStrings = useStrings(dateInputStrings);

  function formatError(scheduleError: ScheduleError): string {
    if ('reason' in scheduleError) return strings.dateErrors[scheduleError.reason];
    if (scheduleError.field === 'day') return inputStrings.formatDayError(scheduleError.maxDay);
    return inputStrings.errors[scheduleError.field];
  }

  const isLunar = input.calendarSystem === 'lunar';
  const isFieldEmpty = error !== null && error.field !== 'date' && input[error.field] === '';
  const visibleError = isSubmitted || !isFieldEmpty ? error : null;
  const errorMessage = visibleError && <FieldError message={formatError(visibleError)} />;
  const isLunarYearInvalid = isLunar && visibleError?.field === 'year';

  return (
    <Card style={{ gap: 8 }}>
      <Text isBold role="heading">
        {strings.dateTitles[kind]}
      </Text>
      {kind !== 'householdWorship' && (
        <>
          <SegmentedControl
            label={inputStrings.calendarSystemLabel}
            options={strings.calendarSystems}
            value={input.calendarSystem}
            onChange={(calendarSystem) => onChange(convertDateInput(input, calendarSystem))}
          />
          <Text variant="caption" color="textSecondary">
            {isLunar ? strings.lunarHint : strings.gregorianHint}
          </Text>
        </>
      )}
      <DatePartFields
        input={input}
        partNames={isLunar ? ['month', 'day'] : undefined}
        invalidField={visibleError?.field}
        onChange={onChange}
      />
      {!isLunarYearInvalid && errorMessage}
      {isLunar && (
        <SwitchRow
          title={inputStrings.leapMonth}
          hint={input.isLeapMonth ? strings.leapMonthHint : undefined}
          value={input.isLeapMonth}
          onChange={(isLeapMonth) => onChange({ ...input, isLeapMonth })}
        />
      )}
      {isLunar && kind !== 'householdWorship' && (
        <>
          <Divider />
          <Text isBold aria-hidden style={{ marginTop: 4 }}>
            {strings.yearLabels[kind]}
          </Text>
          <TextField
            label={strings.yearLabels[kind]}
            value={input.year}
            onChangeText={(year) => onChange({ ...input, year })}
            isInvalid={isLunarYearInvalid}
            inputMode="numeric"
          />
          {isLunarYearInvalid && errorMessage}
          <Text variant="caption" color="textSecondary">
            {strings.yearHints[kind]}
          </Text>
        </>
      )}
      {schedule && <OriginSummary schedule={schedule} />}
    </Card>
  );
}
