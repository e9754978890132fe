import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { RuleRow } from './RuleRow';
import { useRuleSections, type RuleItem } from './useRuleSections';
import { getDefaultTiming } from '../../domain/reminders/reminderRule';
import { familyDateStrings } from '../../i18n/strings/familyDates';
import { reminderStrings } from '../../i18n/strings/reminders';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../store/appContext';
import { useSaveReminderRule } from '../../store/useSaveReminderRule';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { ListBody } from '../../ui/ListBody';
import { ListRow } from '../../ui/ListRow';
import { NotificationPermissionBanner } from '../../ui/NotificationPermissionBanner';
import { Screen } from '../../ui/Screen';
import { useStrings } from '../../ui/useLanguage';

const FAMILY_DATES_LINK = 'familyDatesLink';

export function RemindersScreen({ navigation }: StackScreenProps<'Reminders'>): ReactNode {
  const strings = useStrings(reminderStrings);
  const { title: familyDatesTitle } = useStrings(familyDateStrings);
  const { ids } = useServices();
  const saveRule = useSaveReminderRule();
  const { eventItems, familyItems, deathAnniversaryItems } = useRuleSections();
  const hasEventRules = eventItems.length > 0;

  function addFirst15Rule(): void {
    const type = 'first15';
    void saveRule({
      id: ids.createId(),
      type,
      targetId: null,
      enabled: true,
      ...getDefaultTiming(type),
    });
  }

  return (
    <Screen
      header={<StackHeader title={strings.title} />}
      footer={
        <Button
          label={strings.addRule}
          icon={Plus}
          variant={hasEventRules ? 'filled' : 'outlined'}
          onPress={() => navigation.navigate('ReminderEditor', {})}
        />
      }
    >
      <ListBody<RuleItem | typeof FAMILY_DATES_LINK>
        header={
          <>
            <NotificationPermissionBanner />
            {!hasEventRules && (
              <EmptyState
                icon={BellRing}
                title={strings.emptyTitle}
                message={strings.emptyMessage}
                action={{ label: strings.emptyAction, onPress: addFirst15Rule }}
              />
            )}
          </>
        }
        sections={[
          { title: strings.eventSection, items: eventItems },
          { title: strings.familySection, items: [FAMILY_DATES_LINK, ...familyItems] },
          { title: strings.deathAnniversarySection, items: deathAnniversaryItems },
        ]}
        getItemKey={(item) => (item === FAMILY_DATES_LINK ? item : item.rule.id)}
        renderItem={(item) =>
          item === FAMILY_DATES_LINK ? (
            <ListRow
              title={familyDatesTitle}
              subtitle={strings.familyDatesHint}
              onPress={() => navigation.navigate('FamilyDates')}
            />
          ) : (
            <RuleRow {...item} />
          )
        }
      />
    </Screen>
  );
}
