import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactNode } from 'react';

import { addDays, countDaysBetween } from '../../domain/calendar/isoDate';
import { listHouseholdOccurrences } from '../../domain/reminders/anniversary';
import { YEARLY_WINDOW_DAYS } from '../../domain/reminders/reminders';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { insertWordBreaks } from '../../i18n/insertWordBreaks';
import { commonStrings } from '../../i18n/strings/common';
import { familyDateStrings } from '../../i18n/strings/familyDates';
import { useStores } from '../../store/appContext';
import { useToday } from '../../store/useDevice';
import { useRecordList } from '../../store/useRecordList';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useStrings } from '../../ui/useLanguage';

/** Links to the family dates, naming the next one after today, and to the reminders. */
export function FamilySection(): ReactNode {
  const navigation = useNavigation();
  const strings = useStrings(familyDateStrings);
  const { joinFacts } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const today = useToday();
  const familyDates = useRecordList(useStores().persistent.familyDates);
  const [nextOccurrence] = useMemo(
    () =>
      listHouseholdOccurrences(familyDates, addDays(today, 1), addDays(today, YEARLY_WINDOW_DAYS)),
    [familyDates, today],
  );

  const familySubtitle = nextOccurrence
    ? joinFacts([
        insertWordBreaks(strings.formatNamedOccasion(nextOccurrence)),
        format.formatCountdown(countDaysBetween(today, nextOccurrence.date)),
      ])
    : strings.familyDatesHint;
  return (
    <ListCard>
      <ListRow
        title={strings.title}
        subtitle={familySubtitle}
        leading={<Icon source={Users} size={26} />}
        onPress={() => navigation.navigate('FamilyDates')}
      />
      <ListRow
        title={strings.reminders}
        subtitle={strings.remindersHint}
        leading={<Icon source={Bell} size={26} />}
        onPress={() => navigation.navigate('Reminders')}
      />
    </ListCard>
  );
}
