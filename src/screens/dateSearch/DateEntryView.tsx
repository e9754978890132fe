import { useState, type ReactNode } from 'react';

import { formatFullDate } from './searchTexts';
import { createDateInput, parseDateInput } from '../../domain/calendar/dateInput';
import type { IsoDate } from '../../domain/calendar/isoDate';
import { toLunarDate } from '../../domain/calendar/lunarDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DateInputFields } from '../../ui/DateInputFields';
import { StackHeader } from '../../ui/Header';
import { Note } from '../../ui/Note';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useLanguage, useStrings } from '../../ui/useLanguage';

interface DateEntryViewProps {
  title: string;
  initialDate: IsoDate;
  onSubmit: (date: IsoDate) => void;
  onCancel: () => void;
}

/** Typed entry of one end of the range, in either calendar. */
export function DateEntryView(props: DateEntryViewProps): ReactNode {
  const { title, initialDate, onSubmit, onCancel } = props;
  const language = useLanguage();
  const strings = useStrings(dateSearchStrings).range;
  const format = useStrings(dateFormats);
  const [input, setInput] = useState(() => createDateInput(initialDate, 'gregorian'));
  const { date } = parseDateInput(input);
  useDiscardConfirmation(date !== initialDate);

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <Button label={strings.applyDate} disabled={!date} onPress={() => date && onSubmit(date)} />
      }
    >
      <ScrollBody>
        <Card>
          <DateInputFields input={input} onChange={setInput} />
        </Card>
        {date && (
          <Note
            text={`${formatFullDate(date, language)}\n${format.formatLabelledLunarDate(toLunarDate(date))}`}
          />
        )}
        <Button variant="outlined" label={strings.returnToCalendar} onPress={onCancel} />
      </ScrollBody>
    </Screen>
  );
}
