import { defineTranslations } from '../translations';

export const notificationProblemStrings = defineTranslations(
  {
    undetermined: {
      title: '還沒允許通知',
      message: '允許之後，時間到了手機才會響。',
      action: '允許通知',
    },
    denied: {
      title: '手機沒有開通知',
      message: '提醒都還在，但時間到了不會響。',
      action: '去設定打開',
    },
    failed: {
      title: '有些提醒沒排好',
      message: '提醒都還在，請再試一次。',
      action: '再試一次',
    },
    inexact: {
      title: '提醒可能會晚到',
      message: '手機沒有開「鬧鐘與提醒」，最多會晚一個小時才響。',
      action: '去打開「鬧鐘與提醒」',
    },
  },
  {
    undetermined: {
      title: 'Not allowed yet',
      message: 'Allow notifications so that your phone can remind you.',
      action: 'Allow notifications',
    },
    denied: {
      title: 'Notifications are off',
      message: 'Your reminders are kept, but your phone will not show them.',
      action: 'Open phone settings',
    },
    failed: {
      title: 'Some reminders are not set',
      message: 'Your reminders are kept. Please try again.',
      action: 'Try again',
    },
    inexact: {
      title: 'Reminders may be late',
      message: '“Alarms & reminders” is off for this app, so they can be up to an hour late.',
      action: 'Turn on Alarms & reminders',
    },
  },
);
