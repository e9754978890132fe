import { defineTranslations } from '../translations';

export const commonStrings = defineTranslations(
  {
    appName: '拜拜農民曆',
    back: '返回',
    close: '關閉',
    clearText: '清除文字',
    disclaimer: '內容取自公開的曆法和民俗資料，僅供參考。各地習俗不同，請以家中與在地的做法為準。',
    tabs: { Today: '今日', Calendar: '月曆', Settings: '設定' },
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
    tabs: { Today: 'Today', Calendar: 'Calendar', Settings: 'Settings' },
    joinItems: (items) => items.join(', '),
    joinPhrases: (phrases) => phrases.join(', '),
    joinFacts: (facts) => facts.join(' · '),
  },
);
