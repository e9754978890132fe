import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';

import { DateEntryView } from './DateEntryView';
import { EndpointSelector } from './EndpointSelector';
import { RangeDayCell } from './RangeDayCell';
import { RangePresets } from './RangePresets';
import { useFormUpdate } from './searchForm';
import { findRangeError, type SearchRange } from '../../domain/almanac/searchRange';
import type { IsoDate } from '../../domain/calendar/isoDate';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import type { StackScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { StackHeader } from '../../ui/Header';
import { MonthCard } from '../../ui/MonthCard';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { useStrings } from '../../ui/useLanguage';

/** Accepts an invalid range, because the two dates change one at a time. */
export function SearchRangeScreen(props: StackScreenProps<'SearchRange'>): ReactNode {
  const { navigation, route } = props;
  const { range: strings, done } = useStrings(dateSearchStrings);
  const updateForm = useFormUpdate(route.params.formAddress);
  const [range, setRange] = useState(route.params.range);
  const [endpoint, setEndpoint] = useState<keyof SearchRange>('startDate');
  const [displayedDate, setDisplayedDate] = useState(range.startDate);
  const [isTyping, setIsTyping] = useState(false);

  function changeRange(newRange: SearchRange): void {
    setRange(newRange);
    updateForm({ range: newRange });
  }

  function selectEndpoint(newEndpoint: keyof SearchRange): void {
    setEndpoint(newEndpoint);
    setDisplayedDate(range[newEndpoint]);
  }

  function selectDate(date: IsoDate): void {
    changeRange({ ...range, [endpoint]: date });
    setDisplayedDate(date);
    setEndpoint('endDate');
    setIsTyping(false);
  }

  if (isTyping) {
    return (
      <DateEntryView
        title={strings.endpoints[endpoint]}
        initialDate={range[endpoint]}
        onSubmit={selectDate}
        onCancel={() => setIsTyping(false)}
      />
    );
  }

  const error = findRangeError(range);
  return (
    <Screen
      header={<StackHeader title={strings.title} />}
      footer={
        <>
          {error && <FieldError message={strings.errors[error].title} />}
          <Button label={done} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <ScrollBody>
        <RangePresets range={range} onChange={changeRange} />
        <EndpointSelector range={range} endpoint={endpoint} onChange={selectEndpoint} />
        <MonthCard
          date={displayedDate}
          subtitle={strings.prompts[endpoint]}
          onChangeMonth={setDisplayedDate}
          renderDay={(date, width) => (
            <RangeDayCell
              date={date}
              range={range}
              width={width}
              onPress={() => selectDate(date)}
            />
          )}
        />
        <Button
          variant="outlined"
          label={strings.typeDate}
          icon={Keyboard}
          onPress={() => setIsTyping(true)}
        />
      </ScrollBody>
    </Screen>
  );
}
