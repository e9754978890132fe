import { defineTranslations } from '../translations';

export const guidesStrings = defineTranslations(
  {
    title: '拜拜指南',
    glossary: '名詞解釋',
    searchLabel: '搜尋拜拜指南',
    searchPlaceholder: '搬家、好兄弟…',
    upcomingTitle: '最近要拜',
    occasions: {
      routine: '平日拜拜',
      homeAndBusiness: '搬家與開業',
      newYear: '從尾牙到元宵',
      festival: '年中節日',
      deity: '拜神明',
    },
    formatResultCount: (guideCount: number) => `找到 ${guideCount} 篇`,
    noResultsTitle: '找不到這篇指南',
    noResultsMessage: '換個說法試試，像是「搬家」或「掃墓」。想查一個詞的意思，請看名詞解釋。',
    clearSearch: '看全部指南',
    newYearListSeal: '年',
    newYearListTitle: '過年採買清單',
    newYearListSummary: '除夕到初五，趁休市前買齊',
  },
  {
    title: 'Guides',
    glossary: 'Glossary',
    searchLabel: 'Search the guides',
    searchPlaceholder: 'Moving, exams…',
    upcomingTitle: 'Coming up',
    occasions: {
      routine: 'All year round',
      homeAndBusiness: 'Home and business',
      newYear: 'Around New Year',
      festival: 'Festivals',
      deity: 'Deities',
    },
    formatResultCount: (guideCount) =>
      `${guideCount} ${guideCount === 1 ? 'guide' : 'guides'} found`,
    noResultsTitle: 'No guide found',
    noResultsMessage:
      'Try another word, such as “moving” or “tomb”. The glossary explains single terms.',
    clearSearch: 'Show all guides',
    newYearListSeal: '年',
    newYearListTitle: 'New Year shopping',
    newYearListSummary: 'One list, from the Eve to day 5',
  },
);
