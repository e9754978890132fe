import { defineTranslations } from '../translations';

export const eventDetailStrings = defineTranslations(
  {
    kinds: { first15: '初一十五', feastDay: '作牙', deityBirthday: '神明紀念日', festival: '節日' },
    formatMonthlyRule: (day: string) => `農曆每月${day}`,
    formatMonthEndRule: (month: string) => `農曆${month}最後一天`,
    formatSolarTermRule: (term: string) => `節氣${term}當天`,
    aboutTitle: '由來',
    datesTitle: '日期',
    relativeYears: ['今年', '明年'],
    nextTime: '下一次',
    variantsTitle: '也有人這天拜',
  },
  {
    kinds: {
      first15: 'Monthly worship',
      feastDay: 'Feast day',
      deityBirthday: 'Deity’s day',
      festival: 'Festival',
    },
    formatMonthlyRule: (day) => `The ${day} of every lunar month`,
    formatMonthEndRule: (month) => `Last day of the ${month}`,
    formatSolarTermRule: (term) => `Solar term: ${term}`,
    aboutTitle: 'About',
    datesTitle: 'Dates',
    relativeYears: ['This year', 'Next year'],
    nextTime: 'Next',
    variantsTitle: 'Also kept on',
  },
);
