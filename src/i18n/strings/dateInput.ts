import { defineTranslations } from '../translations';

export const dateInputStrings = defineTranslations(
  {
    title: '查日期',
    calendarSystemLabel: '曆法',
    calendarSystems: { gregorian: '國曆', lunar: '農曆' },
    year: '年',
    month: '月',
    day: '日',
    yearHint: '年份填西元或民國都可以。',
    leapMonth: '這是閏月',
    leapMonthHint: '這一年的這個月有兩個，第二個是閏月。',
    errors: {
      year: '年份請填 1900 到 2100，或民國 1 到 189。',
      month: '月份請填 1 到 12。',
      date: '只能查國曆 1900 年到 2100 年之間的日子。',
    },
    formatDayError: (maxDay: number) => `這個月有 ${maxDay} 天，請填 1 到 ${maxDay}。`,
    openDay: '看這一天',
    openMonth: '看這個月的月曆',
  },
  {
    title: 'Go to date',
    calendarSystemLabel: 'Calendar',
    calendarSystems: { gregorian: 'Gregorian', lunar: 'Lunar' },
    year: 'Year',
    month: 'Month',
    day: 'Day',
    yearHint: 'A Western or an ROC year works.',
    leapMonth: 'Leap month',
    leapMonthHint: 'This month comes twice in this year. The second is the leap month.',
    errors: {
      year: 'Enter a year from 1900 to 2100, or ROC 1 to 189.',
      month: 'Enter a month from 1 to 12.',
      date: 'Only dates in the Gregorian years 1900 to 2100 are covered.',
    },
    formatDayError: (maxDay) => `This month has ${maxDay} days. Enter 1 to ${maxDay}.`,
    openDay: 'Open this day',
    openMonth: 'Show in the calendar',
  },
);
