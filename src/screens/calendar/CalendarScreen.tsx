import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactNode } from 'react';

import { MonthView } from './MonthView';
import { YearView } from './YearView';
import type { IsoDate } from '../../domain/calendar/isoDate';
import { clampToSupportedRange } from '../../domain/calendar/supportedRange';
import { calendarStrings } from '../../i18n/strings/calendar';
import type { TabScreenProps } from '../../navigation/routes';
import { useDayChange } from '../../store/useDayChange';
import { useToday } from '../../store/useDevice';
import { Button } from '../../ui/Button';
import { TabHeader } from '../../ui/Header';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useStrings } from '../../ui/useLanguage';

export function CalendarScreen({ navigation, route }: TabScreenProps<'Calendar'>): ReactNode {
  const strings = useStrings(calendarStrings);
  const today = useToday();
  const date = clampToSupportedRange(route.params?.date ?? today);
  const view = route.params?.view ?? 'month';

  useDayChange(() => navigation.setParams({ date: undefined }));

  const header = (
    <TabHeader title={strings.title}>
      <Button
        variant="pill"
        label={strings.goToDate}
        icon={CalendarSearch}
        onPress={() => navigation.navigate('GoToDate', { date })}
      />
      <SegmentedControl
        label={strings.viewLabel}
        options={strings.views}
        value={view}
        onChange={(newView) => navigation.setParams({ view: newView })}
        style={{ flexGrow: 1 }}
      />
    </TabHeader>
  );
  const selectDate = (newDate: IsoDate): void => navigation.setParams({ date: newDate });

  return view === 'month' ? (
    <MonthView date={date} header={header} onSelectDate={selectDate} />
  ) : (
    <YearView date={date} header={header} onSelectDate={selectDate} />
  );
}
