import { useState, type ReactNode } from 'react';

import { ConversionCard } from './ConversionCard';
import { createDateInput, parseDateInput } from '../../domain/calendar/dateInput';
import { dateInputStrings } from '../../i18n/strings/dateInput';
import type { StackScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DateInputFields } from '../../ui/DateInputFields';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { useStrings } from '../../ui/useLanguage';

export function GoToDateScreen({ navigation, route }: StackScreenProps<'GoToDate'>): ReactNode {
  const strings = useStrings(dateInputStrings);
  const [input, setInput] = useState(() => createDateInput(route.params.date, 'gregorian'));
  const date = parseDateInput(input).date ?? undefined;
  return (
    <Screen
      header={<StackHeader title={strings.title} />}
      footer={
        <Button
          label={strings.openDay}
          disabled={!date}
          onPress={() => navigation.popTo('Tabs', { screen: 'Today', params: { date } })}
        />
      }
    >
      <ScrollBody>
        <Card>
          <DateInputFields input={input} onChange={setInput} />
        </Card>
        {date && (
          <>
            <ConversionCard date={date} inputSystem={input.calendarSystem} />
            <Button
              variant="outlined"
              label={strings.openMonth}
              onPress={() =>
                navigation.popTo('Tabs', { screen: 'Calendar', params: { date, view: 'month' } })
              }
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
