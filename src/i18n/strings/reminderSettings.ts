import { defineTranslations } from '../translations';

export const reminderSettingsStrings = defineTranslations(
  {
    title: '提醒與通知',
    remindersHint: '初一十五、作牙、神明和節日',
    permission: '手機通知',
    permissions: { granted: '已經打開', undetermined: '還沒允許', denied: '沒有打開' },
    scheduledThrough: '提醒排到哪一天',
    scheduledThroughHint: '打開 App 就會往後排',
    openSettings: '手機通知設定',
    sendTest: '傳通知試試',
    testResults: {
      sent: '傳出去了。沒看到的話，看看手機是不是開了勿擾模式。',
      denied: '手機沒有開通知，請先到手機通知設定打開。',
      failed: '沒有傳成功，請再試一次。',
    },
  },
  {
    title: 'Reminders and notifications',
    remindersHint: 'The 1st and 15th, feasts, deities and festivals',
    permission: 'Notifications',
    permissions: { granted: 'On', undetermined: 'Not allowed yet', denied: 'Off' },
    scheduledThrough: 'Scheduled through',
    scheduledThroughHint: 'Opening the app extends it',
    openSettings: 'Open phone settings',
    sendTest: 'Send a test notification',
    testResults: {
      sent: 'Sent. If you did not see it, check whether Do Not Disturb is on.',
      denied: 'Notifications are off. Turn them on in the phone’s settings first.',
      failed: 'It could not be sent. Please try again.',
    },
  },
);
