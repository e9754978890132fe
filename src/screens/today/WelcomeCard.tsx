import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFirst15Reminder } from './useFirst15Reminder';
import { WelcomeOption } from './WelcomeOption';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { reminderTimingStrings } from '../../i18n/strings/reminderTiming';
import { welcomeStrings } from '../../i18n/strings/welcome';
import { useNotificationProblem } from '../../store/useNotificationProblem';
import { useSetting, useUpdateSettings } from '../../store/useSettings';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { NotificationPermissionBanner } from '../../ui/NotificationPermissionBanner';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';

/** Offers larger text and the reminder for the 1st and 15th, until the user dismisses it. */
export function WelcomeCard(): ReactNode {
  const strings = useStrings(welcomeStrings);
  const { formatDaysAhead } = useStrings(reminderTimingStrings);
  const { formatTime } = useStrings(dateFormats);
  const isDismissed = useSetting('isWelcomeDismissed');
  const hasLargerText = useSetting('textSize') === 'L';
  const updateSettings = useUpdateSettings();
  const { enabledRule, setEnabled } = useFirst15Reminder();
  const notificationProblem = useNotificationProblem();
  if (isDismissed) return null;

  const confirmedRule = notificationProblem === null ? enabledRule : undefined;
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <Text role="heading" isBold maxFontSize={28} style={styles.title}>
            {strings.title}
          </Text>
          <IconButton
            label={strings.dismiss}
            icon={X}
            variant="plain"
            onPress={() => updateSettings({ isWelcomeDismissed: true })}
          />
        </View>
        <View style={styles.options}>
          <WelcomeOption
            label={strings.largerText}
            icon={ZoomIn}
            value={hasLargerText}
            onChange={(isLarger) => updateSettings({ textSize: isLarger ? 'L' : 'M' })}
          />
          <WelcomeOption
            label={strings.reminder}
            icon={Bell}
            value={enabledRule !== undefined}
            onChange={setEnabled}
          />
        </View>
        {(hasLargerText || confirmedRule) && (
          <View style={styles.confirmations}>
            {hasLargerText && <Text>{strings.largerTextConfirmation}</Text>}
            {confirmedRule && (
              <Text>
                {strings.formatReminderConfirmation(
                  formatDaysAhead(confirmedRule.daysAhead),
                  formatTime(confirmedRule.time),
                )}
              </Text>
            )}
            <Text variant="caption" color="textSecondary">
              {strings.settingsHint}
            </Text>
          </View>
        )}
      </Card>
      {enabledRule && <NotificationPermissionBanner />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  title: { flex: 1, paddingVertical: 8 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  confirmations: { marginTop: 12 },
});
