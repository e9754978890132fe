import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';

import { sortByNextOccurrence } from '../../domain/reminders/anniversary';
import { MAX_FAMILY_DATE_COUNT } from '../../domain/reminders/familyDate';
import { familyDateStrings } from '../../i18n/strings/familyDates';
import type { StackScreenProps } from '../../navigation/routes';
import { useStores } from '../../store/appContext';
import { useToday } from '../../store/useDevice';
import { useRecordList } from '../../store/useRecordList';
import { Button } from '../../ui/Button';
import { FamilyDateRow } from '../../ui/FamilyDateRow';
import { FamilyDatesEmptyState } from '../../ui/FamilyDatesEmptyState';
import { StackHeader } from '../../ui/Header';
import { ListBody } from '../../ui/ListBody';
import { Note } from '../../ui/Note';
import { NotificationPermissionBanner } from '../../ui/NotificationPermissionBanner';
import { Screen } from '../../ui/Screen';
import { useStrings } from '../../ui/useLanguage';

export function FamilyDatesScreen({ navigation }: StackScreenProps<'FamilyDates'>): ReactNode {
  const strings = useStrings(familyDateStrings);
  const today = useToday();
  const familyDates = useRecordList(useStores().persistent.familyDates);
  const sortedDates = useMemo(() => sortByNextOccurrence(familyDates, today), [familyDates, today]);
  const isEmpty = familyDates.length === 0;
  const isFull = familyDates.length >= MAX_FAMILY_DATE_COUNT;

  return (
    <Screen
      header={<StackHeader title={strings.title} />}
      footer={
        !isEmpty &&
        !isFull && (
          <Button
            label={strings.add}
            icon={Plus}
            onPress={() => navigation.navigate('FamilyDateEditor', {})}
          />
        )
      }
    >
      <ListBody
        header={
          <>
            {!isEmpty && <NotificationPermissionBanner />}
            {isFull && <Note text={strings.formatLimitNotice(MAX_FAMILY_DATE_COUNT)} />}
          </>
        }
        sections={[
          {
            title: strings.celebrationsTitle,
            items: sortedDates.filter(({ kind }) => kind !== 'deathAnniversary'),
          },
          {
            title: strings.deathAnniversariesTitle,
            items: sortedDates.filter(({ kind }) => kind === 'deathAnniversary'),
          },
        ]}
        getItemKey={({ id }) => id}
        renderItem={(familyDate) => <FamilyDateRow familyDate={familyDate} />}
        emptyState={<FamilyDatesEmptyState />}
      />
    </Screen>
  );
}
