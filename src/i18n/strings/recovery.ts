import { defineTranslations } from '../translations';

export const recoveryStrings = defineTranslations(
  {
    header: '不好意思',
    title: '這一頁出了問題',
    message: '不是您按錯，存好的資料都還在。',
    retry: '重新打開',
    hint: '還是打不開的話，請把 App 關掉再開，或更新到最新版。',
  },
  {
    header: 'Sorry',
    title: 'This page ran into a problem',
    message: 'It was nothing you did, and everything you saved is still here.',
    retry: 'Open it again',
    hint: 'If it still will not open, close and reopen the app, or update it.',
  },
);
