import BellRing from 'lucide-react-native/icons/bell-ring';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { mergeReminders } from '../../domain/reminders/notificationPlan';
import type { EventRule } from '../../domain/reminders/reminderRule';
import { listReminders, YEARLY_WINDOW_DAYS } from '../../domain/reminders/reminders';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { commonStrings } from '../../i18n/strings/common';
import { reminderStrings } from '../../i18n/strings/reminders';
import { useReminderClock } from '../../store/useReminderClock';
import { composeNotificationText } from '../../sync/composeNotificationText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Note } from '../../ui/Note';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useReminderFormat } from '../../ui/useReminderFormat';

/** The next notification of `rule`, as the phone would show it. */
export function NotificationPreview({ rule }: { rule: EventRule }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(reminderStrings);
  const { joinFacts } = useStrings(commonStrings);
  const { formatTime } = useStrings(dateFormats);
  const { formatFireDate } = useReminderFormat();
  const clock = useReminderClock();
  const [notification] = useMemo(
    () =>
      mergeReminders(
        listReminders({ rules: [rule], familyDatesById: {} }, clock, YEARLY_WINDOW_DAYS),
      ),
    [rule, clock],
  );
  if (!notification) return <Note text={strings.noNextReminder} />;

  const { title, body } = composeNotificationText(notification, { language, familyDatesById: {} });
  return (
    <Card tone="primary" style={styles.card}>
      <View style={styles.timeRow}>
        <Icon source={BellRing} color="secondary" size={20} />
        <Text variant="label" color="secondary">
          {joinFacts([formatFireDate(notification.reminders[0]), formatTime(rule.time)])}
        </Text>
      </View>
      <Text variant="rowTitle" color="onPrimary">
        {title}
      </Text>
      <Text variant="caption" color="onPrimary">
        {body}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  timeRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
