import { defineTranslations } from '../translations';

export const aboutStrings = defineTranslations(
  {
    title: '關於',
    audience: '給顧神桌的人',
    tagline: '不用網路，不用註冊',
    disclaimerTitle: '使用前請先知道',
    authorship: '說明文字由 AI 模型依公開資料撰寫，沒有經過民俗專家或廟方審訂。',
    sources:
      '農曆、節氣和宜忌的表格取自開放原始碼的 tyme4ts，農曆和節氣的日期與香港天文台的對照表核對過。各家農民曆的宜忌和吉時不完全相同。',
    privacyTitle: '您的資料',
    localData: '您填的名字、日期、筆記和提醒都存在這支手機，App 不會把它們上傳。',
    crashReports:
      'App 出錯時，可能會透過 Sentry 服務送一份報告給開發者，內容是 App 版本、出錯的頁面和程式位置、手機的型號和系統資訊，不會附上您填的內容。沒有網路時，報告會先留在手機，之後再送。',
    appVersion: 'App 版本',
    contentVersion: '內容版本',
    licenses: '開放原始碼授權',
  },
  {
    title: 'About',
    audience: 'For the family altar',
    tagline: 'No network, no account',
    disclaimerTitle: 'Please note',
    authorship:
      'The explanations were written by an AI model from public sources. No folklorist or temple has reviewed them.',
    sources:
      'The lunar, solar-term and activity tables come from the open-source tyme4ts. Lunar and solar-term dates were checked against the Hong Kong Observatory’s tables. Almanacs differ somewhat in their activities and hours.',
    privacyTitle: 'Your data',
    localData:
      'The names, dates, notes and reminders that you enter are kept on this phone. The app does not upload them.',
    crashReports:
      'When something goes wrong, the app may send its developers a report through the Sentry service. It holds the app version, the page and the line of code that failed, and your phone’s model and system details. What you entered is left out. Without a network, the report waits on the phone.',
    appVersion: 'App version',
    contentVersion: 'Content version',
    licenses: 'Open-source licences',
  },
);
