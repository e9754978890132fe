import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Banner } from './Banner';
import { useStrings } from './useLanguage';
import { notificationProblemStrings } from '../i18n/strings/notificationProblems';
import { useServices, useStores } from '../store/appContext';
import { useNotificationProblem } from '../store/useNotificationProblem';
import { useRecordList } from '../store/useRecordList';

/** Explains why the enabled reminders would not fire on time, and renders nothing otherwise. */
export function NotificationPermissionBanner(): ReactNode {
  const strings = useStrings(notificationProblemStrings);
  const { notifications } = useServices();
  const { persistent, notificationStatus } = useStores();
  const hasEnabledRule = useRecordList(persistent.reminderRules).some((rule) => rule.enabled);
  const problem = useNotificationProblem();
  if (problem === null || !hasEnabledRule) return null;

  const { requestPermission, requestSync } = notificationStatus.getState();
  const { icon, onPress } = {
    undetermined: { icon: Bell, onPress: requestPermission },
    denied: { icon: BellOff, onPress: notifications.openSettings },
    failed: { icon: TriangleAlert, onPress: requestSync },
    inexact: { icon: AlarmClockOff, onPress: notifications.openExactAlarmSettings },
  }[problem];
  const { title, message, action } = strings[problem];
  return <Banner icon={icon} title={title} message={message} action={{ label: action, onPress }} />;
}
