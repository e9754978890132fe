import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';

import { FamilyDateEditor } from './FamilyDateEditor';
import { listFamilyDateRules, MAX_FAMILY_DATE_COUNT } from '../../domain/reminders/familyDate';
import { familyDateEditorStrings } from '../../i18n/strings/familyDateEditor';
import { familyDateStrings } from '../../i18n/strings/familyDates';
import type { StackScreenProps } from '../../navigation/routes';
import { useStores } from '../../store/appContext';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { useStrings } from '../../ui/useLanguage';

/** Reads the stores once, so that a save or a delete does not change the screen as it closes. */
export function FamilyDateEditorScreen(props: StackScreenProps<'FamilyDateEditor'>): ReactNode {
  const { navigation, route } = props;
  const strings = useStrings(familyDateEditorStrings);
  const { title, formatLimitNotice } = useStrings(familyDateStrings);
  const { persistent } = useStores();
  const [familyDates] = useState(() => Object.values(persistent.familyDates.getState().records));
  const [rules] = useState(() => Object.values(persistent.reminderRules.getState().records));

  const familyDate = familyDates.find(({ id }) => id === route.params.familyDateId);
  if (familyDate || familyDates.length < MAX_FAMILY_DATE_COUNT) {
    return (
      <FamilyDateEditor
        familyDate={familyDate}
        rule={familyDate && listFamilyDateRules(rules, familyDate.id)[0]}
        otherDates={familyDates.filter((other) => other !== familyDate)}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollBody>
        <EmptyState
          icon={CalendarX}
          title={strings.limitTitle}
          message={formatLimitNotice(MAX_FAMILY_DATE_COUNT)}
          action={{ label: strings.openList, onPress: () => navigation.popTo('FamilyDates') }}
        />
      </ScrollBody>
    </Screen>
  );
}
