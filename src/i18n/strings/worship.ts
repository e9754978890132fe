import { defineTranslations } from '../translations';

export const worshipStrings = defineTranslations(
  {
    todayHeading: '今天拜什麼',
    formatDateHeading: (date: string) => `${date}拜什麼`,
    upcomingHeading: '接下來要拜',
    formatUpcomingHeading: (date: string) => `${date}之後要拜`,
    next: '接下來',
    formatDaysAfter: (dayCount: number) => (dayCount === 1 ? '隔天' : `${dayCount} 天後`),
    formatNextSentence: (lunarDate: string, name: string, dayCount: number) =>
      `接下來：${name}，${lunarDate}，還有 ${dayCount} 天`,
    formatSameDay: (names: string) => `同一天：${names}`,
    formatSecondaryEvents: (names: string, isToday: boolean) =>
      `${isToday ? '今天' : '這天'}是${names}`,
    formatEveNote: (note: string, isToday: boolean) =>
      `${isToday ? '就在今晚' : '這天晚上'}：${note}`,
    feastBeforeTouyaNote: '不少人從二月初二頭牙才開始作牙。',
    noUpcomingDays: '農民曆收錄到 2100 年底，後面沒有拜拜的日子了。',
    openEvent: '看由來和日期',
    dayEventsTitle: '這天的拜拜',
    howToWorship: '怎麼拜',
    whatToBuy: '要買什麼',
    formatShoppingList: (date: string) => `${date}的採買清單`,
    originsTitle: '由來和日期',
  },
  {
    todayHeading: 'What to worship today',
    formatDateHeading: (date) => `What to worship on ${date}`,
    upcomingHeading: 'Coming up',
    formatUpcomingHeading: (date) => `Counting from ${date}`,
    next: 'Next',
    formatDaysAfter: (dayCount) => `in ${dayCount} ${dayCount === 1 ? 'day' : 'days'}`,
    formatNextSentence: (lunarDate, name, dayCount) =>
      `Next: ${lunarDate} (${name}) in ${dayCount} ${dayCount === 1 ? 'day' : 'days'}`,
    formatSameDay: (names) => `Same day: ${names}`,
    formatSecondaryEvents: (names, isToday) => `${isToday ? 'Today' : 'This day'}: ${names}`,
    formatEveNote: (note, isToday) => `${isToday ? 'Tonight' : 'That night'}: ${note}`,
    feastBeforeTouyaNote: 'Many start these feasts only in the 2nd lunar month.',
    noUpcomingDays: 'The almanac ends with 2100, and has no later worship day.',
    openEvent: 'About this day',
    dayEventsTitle: "This day's worship",
    howToWorship: 'What to do',
    whatToBuy: 'What to buy',
    formatShoppingList: (date) => `Shopping list for ${date}`,
    originsTitle: 'Origins and dates',
  },
);
