import { defineTranslations } from '../translations';

export const recoveryStrings = defineTranslations(
  {
    header: '不好意思',
    title: '這一頁出了問題',
    message: '不是您按錯，存好的資料都還在。',
    retry: '重新打開',
    hint: '還是不行的話，請把 App 關掉再開。',
  },
  {
    header: 'Sorry',
    title: 'This page did not open',
    message: 'It is not your fault. Your data is safe.',
    retry: 'Open it again',
    hint: 'If that does not help, close and reopen the app.',
  },
);
