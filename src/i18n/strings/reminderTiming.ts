import { defineTranslations } from '../translations';

export const reminderTimingStrings = defineTranslations(
  {
    daysAheadTitle: '哪一天提醒？',
    formatDaysAhead: (dayCount: number) => (dayCount === 0 ? '當天' : `前 ${dayCount} 天`),
    dayStepper: { decrementLabel: '少提前一天', incrementLabel: '多提前一天' },
    timeTitle: '幾點提醒？',
    dayPeriods: { morning: '早上', afternoon: '下午', evening: '晚上' },
    formatHour: (hour: number) => `${hour > 12 ? hour - 12 : hour} 點`,
    hourStepper: { decrementLabel: '早一小時', incrementLabel: '晚一小時' },
    formatMinute: (minute: number) => `${minute} 分`,
    minuteStepper: { decrementLabel: '早五分鐘', incrementLabel: '晚五分鐘' },
  },
  {
    daysAheadTitle: 'Which day?',
    formatDaysAhead: (dayCount) =>
      ['On the day', '1 day before'][dayCount] ?? `${dayCount} days before`,
    dayStepper: { decrementLabel: 'One day less ahead', incrementLabel: 'One day more ahead' },
    timeTitle: 'What time?',
    dayPeriods: { morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' },
    formatHour: (hour) => `${hour % 12 || 12} ${hour < 12 ? 'am' : 'pm'}`,
    hourStepper: { decrementLabel: 'An hour earlier', incrementLabel: 'An hour later' },
    formatMinute: (minute) => `${minute} min`,
    minuteStepper: { decrementLabel: 'Five minutes earlier', incrementLabel: 'Five minutes later' },
  },
);
