import { defineTranslations } from '../translations';

export const welcomeStrings = defineTranslations(
  {
    title: '歡迎，需要這些嗎？',
    dismiss: '收起歡迎卡片',
    largerText: '字大一點',
    largerTextConfirmation: '字放大了。',
    reminder: '提醒我初一十五',
    formatReminderConfirmation: (daysAhead: string, time: string) =>
      `提醒設在${daysAhead}，${time}。`,
    settingsHint: '之後都可以到「設定」改。',
  },
  {
    title: 'Welcome! Need these?',
    dismiss: 'Hide the welcome card',
    largerText: 'Larger text',
    largerTextConfirmation: 'The text is larger.',
    reminder: 'Remind me of the 1st and 15th',
    formatReminderConfirmation: (daysAhead, time) =>
      `Reminder set for ${time}, ${daysAhead.toLowerCase()}.`,
    settingsHint: 'You can change this in Settings.',
  },
);
