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

type EditorScreenProps = StackScreenProps<'FamilyDateEditor'>;

export function FamilyDateEditorScreen(props: EditorScreenProps): ReactNode {
  // A notification tap can change the parameter while the screen is open.
  return <EditorLoader key={props.route.params.familyDateId} {...props} />;
}

/** Reads the stores once, so that a save or a delete does not change the screen as it closes. */
function EditorLoader({ navigation, route }: EditorScreenProps): ReactNode {
  const { familyDateId } = route.params;
  const strings = useStrings(familyDateEditorStrings);
  const { title, formatLimitNotice } = useStrings(familyDateStrings);
  const { persistent } = useStores();
  const [familyDates] = useState(() => Object.values(persistent.familyDates.getState().records));
  const [rules] = useState(() => Object.values(persistent.reminderRules.getState().records));

  const familyDate = familyDates.find(({ id }) => id === familyDateId);
  const isNew = familyDateId === undefined;
  if (familyDate || (isNew && familyDates.length < MAX_FAMILY_DATE_COUNT)) {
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
          title={isNew ? strings.limitTitle : strings.missingTitle}
          message={isNew ? formatLimitNotice(MAX_FAMILY_DATE_COUNT) : strings.missingMessage}
          action={{ label: strings.openList, onPress: () => navigation.popTo('FamilyDates') }}
        />
      </ScrollBody>
    </Screen>
  );
}
