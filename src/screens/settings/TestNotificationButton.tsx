import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactNode } from 'react';

import { notificationStrings } from '../../i18n/strings/notifications';
import { reminderSettingsStrings } from '../../i18n/strings/reminderSettings';
import { useServices, useStores } from '../../store/appContext';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { Note } from '../../ui/Note';
import { useStrings } from '../../ui/useLanguage';

type TestResult = 'sent' | 'denied' | 'failed';

/** Shows a notification at once, asking for the permission first if it is undetermined. */
export function TestNotificationButton(): ReactNode {
  const strings = useStrings(reminderSettingsStrings);
  const { test: text } = useStrings(notificationStrings);
  const { notifications } = useServices();
  const { notificationStatus } = useStores();
  const [result, setResult] = useState<TestResult | null>(null);

  async function sendNotification(): Promise<TestResult> {
    try {
      await notificationStatus.getState().requestPermission();
      if ((await notifications.getPermission()) !== 'granted') return 'denied';
      await notifications.showNotification(text);
      return 'sent';
    } catch {
      return 'failed';
    }
  }

  return (
    <>
      <Button
        label={strings.sendTest}
        icon={BellRing}
        variant="outlined"
        onPress={async () => setResult(await sendNotification())}
      />
      {result === 'sent' && <Note text={strings.testResults.sent} />}
      {result !== null && result !== 'sent' && <FieldError message={strings.testResults[result]} />}
    </>
  );
}
