import { defineTranslations } from '../translations';

export const reminderTimingStrings = defineTranslations(
  {
    daysAheadTitle: '哪一天提醒？',
    formatDaysAhead: (dayCount: number) => (dayCount === 0 ? '當天' : `前 ${dayCount} 天`),
    dayStepper: { decrementLabel: '少提前一天', incrementLabel: '多提前一天' },
    timeTitle: '幾點提醒？',
    dayPeriods: { morning: '早上', afternoon: '下午', evening: '晚上' },
    hour: '時',
    hourStepper: { decrementLabel: '早一小時', incrementLabel: '晚一小時' },
    minute: '分',
    minuteStepper: { decrementLabel: '早五分鐘', incrementLabel: '晚五分鐘' },
  },
  {
    daysAheadTitle: 'Which day?',
    formatDaysAhead: (dayCount) =>
      ['On the day', '1 day before'][dayCount] ?? `${dayCount} days before`,
    dayStepper: { decrementLabel: 'One day less ahead', incrementLabel: 'One day more ahead' },
    timeTitle: 'What time?',
    dayPeriods: { morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' },
    hour: 'Hour',
    hourStepper: { decrementLabel: 'An hour earlier', incrementLabel: 'An hour later' },
    minute: 'Min',
    minuteStepper: { decrementLabel: 'Five minutes earlier', incrementLabel: 'Five minutes later' },
  },
);
