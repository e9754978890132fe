import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useEffect, type ReactNode } from 'react';

import { DayView } from './DayView';
import type { IsoDate } from '../../domain/calendar/isoDate';
import { clampToSupportedRange, isSupportedDate } from '../../domain/calendar/supportedRange';
import { commonStrings } from '../../i18n/strings/common';
import { todayStrings } from '../../i18n/strings/today';
import type { TabScreenProps } from '../../navigation/routes';
import { useDayChange } from '../../store/useDayChange';
import { useToday } from '../../store/useDevice';
import { EmptyState } from '../../ui/EmptyState';
import { TabHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { useStrings } from '../../ui/useLanguage';

export function TodayScreen({ navigation, route }: TabScreenProps<'Today'>): ReactNode {
  const strings = useStrings(todayStrings);
  const { tabs } = useStrings(commonStrings);
  const today = useToday();
  const date = route.params?.date ?? today;

  useDayChange(() => navigation.setParams({ date: undefined }));
  useEffect(
    () => navigation.addListener('tabPress', () => navigation.setParams({ date: undefined })),
    [navigation],
  );

  if (isSupportedDate(date)) {
    const selectDate = (newDate: IsoDate): void => navigation.setParams({ date: newDate });
    return <DayView date={date} onSelectDate={selectDate} />;
  }
  return (
    <Screen header={<TabHeader title={tabs.Today} />}>
      <ScrollBody>
        <EmptyState
          icon={CalendarX}
          title={strings.clockErrorTitle}
          message={strings.clockErrorMessage}
          action={{
            label: strings.chooseDate,
            onPress: () => navigation.navigate('GoToDate', { date: clampToSupportedRange(today) }),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
