import { defineTranslations } from '../translations';

export const commonStrings = defineTranslations(
  {
    appName: '拜拜農民曆',
    back: '返回',
    close: '關閉',
    clearText: '清除文字',
    disclaimer: '內容取自公開的曆法和民俗資料，僅供參考。各地習俗不同，請以家中與在地的做法為準。',
    save: '儲存',
    regions: { north: '北部', central: '中部', south: '南部' },
    discardConfirmation: {
      title: '還沒儲存',
      message: '現在離開，剛才填的內容會不見。',
      confirmLabel: '不存，離開',
      cancelLabel: '繼續填',
    },
    tabs: { Today: '今日', Calendar: '月曆', Guides: '拜拜', DateSearch: '擇日', Settings: '設定' },
    joinItems: (items: readonly string[]) => items.join('、'),
    joinPhrases: (phrases: readonly string[]) => phrases.join('，'),
    joinFacts: (facts: readonly string[]) => facts.join('・'),
  },
  {
    appName: 'Baibai Almanac',
    back: 'Back',
    close: 'Close',
    clearText: 'Clear text',
    disclaimer:
      'The content comes from open calendar algorithms and public folk sources, and is for reference only. Customs vary by place, so family and local practice take precedence.',
    save: 'Save',
    regions: { north: 'North', central: 'Centre', south: 'South' },
    discardConfirmation: {
      title: 'Not saved yet',
      message: 'If you leave now, what you entered is lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    },
    tabs: {
      Today: 'Today',
      Calendar: 'Calendar',
      Guides: 'Guides',
      DateSearch: 'Date Search',
      Settings: 'Settings',
    },
    joinItems: (items) => items.join(', '),
    joinPhrases: (phrases) => phrases.join(', '),
    joinFacts: (facts) => facts.join(' · '),
  },
);
