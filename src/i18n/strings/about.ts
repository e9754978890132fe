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
    appVersion: 'App version',
    contentVersion: 'Content version',
    licenses: 'Open-source licences',
  },
);
