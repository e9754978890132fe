import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { TestNotificationButton } from './TestNotificationButton';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { familyDateStrings } from '../../i18n/strings/familyDates';
import { notificationProblemStrings } from '../../i18n/strings/notificationProblems';
import { reminderStrings } from '../../i18n/strings/reminders';
import { reminderSettingsStrings } from '../../i18n/strings/reminderSettings';
import { useServices, useStores } from '../../store/appContext';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { NotificationPermissionBanner } from '../../ui/NotificationPermissionBanner';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';
import { ValueRow } from '../../ui/ValueRow';

export function ReminderSettings(): ReactNode {
  const navigation = useNavigation();
  const strings = useStrings(reminderSettingsStrings);
  const { title: remindersTitle, familyDatesHint } = useStrings(reminderStrings);
  const { title: familyDatesTitle } = useStrings(familyDateStrings);
  const problemStrings = useStrings(notificationProblemStrings);
  const { formatDate } = useStrings(dateFormats);
  const { notifications } = useServices();
  const { notificationStatus, notificationSchedule } = useStores();
  const { permission, hasFailed, requestPermission } = useStore(notificationStatus);
  const { lastScheduledThrough } = useStore(notificationSchedule, (state) => state.records);
  const isGranted = permission === 'granted';

  return (
    <>
      <SectionTitle text={strings.title} />
      <ListCard>
        <ListRow
          title={remindersTitle}
          subtitle={strings.remindersHint}
          onPress={() => navigation.navigate('Reminders')}
        />
        <ListRow
          title={familyDatesTitle}
          subtitle={familyDatesHint}
          onPress={() => navigation.navigate('FamilyDates')}
        />
      </ListCard>
      {isGranted && <NotificationPermissionBanner />}
      <ListCard>
        {permission !== null && (
          <ValueRow name={strings.permission} value={strings.permissions[permission]} />
        )}
        {isGranted && !hasFailed && lastScheduledThrough !== null && (
          <View>
            <ValueRow name={strings.scheduledThrough} value={formatDate(lastScheduledThrough)} />
            <Text
              variant="caption"
              color="textSecondary"
              style={{ marginTop: -8, marginBottom: 12 }}
            >
              {strings.scheduledThroughHint}
            </Text>
          </View>
        )}
        <View style={styles.actions}>
          {/* iOS lists an app's notification settings only after its first prompt. */}
          {permission === 'undetermined' ? (
            <Button label={problemStrings.undetermined.action} onPress={requestPermission} />
          ) : (
            <Button
              label={strings.openSettings}
              variant={permission === 'denied' ? 'filled' : 'outlined'}
              onPress={notifications.openSettings}
            />
          )}
          <TestNotificationButton />
        </View>
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 12, paddingVertical: 12 },
});
