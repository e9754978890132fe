import type { ActivityId } from '../../domain/almanac/activityIds';
import { defineTranslations } from '../translations';

/** Replace the glosses that are not what people call the occasion. */
const ZH_EVERYDAY_NAMES: Partial<Record<ActivityId, string>> = {
  'betrothal-gifts': '提親',
  'move-in': '入宅',
  'open-business': '開業',
  'break-ground': '動土',
  'place-bed': '安床',
};

interface ActivityTexts {
  id: ActivityId;
  label: string;
  gloss: string;
  chineseLabel: string;
}

function formatZhActivity({ id, label, gloss }: ActivityTexts): { name: string; term: string } {
  const name = ZH_EVERYDAY_NAMES[id] ?? gloss;
  return { name, term: name === label ? gloss : label };
}

export const dateSearchStrings = defineTranslations(
  {
    title: '挑好日子',
    search: '找好日子',
    done: '選好了',
    formatTermAction: (activity: string) => `找適合${activity}的日子`,
    activity: {
      title: '要做什麼事？',
      more: '更多',
      moreDetail: '其他事',
      formatActivity: formatZhActivity,
      searchLabel: '搜尋要做的事',
      searchPlaceholder: '例如：交車',
      noMatchTitle: '找不到這件事',
      noMatchMessage: '換個說法試試看，例如「搬家」或「買房」。',
      showAll: '看全部',
    },
    range: {
      title: '期間',
      presets: { 1: '一個月', 3: '三個月', 6: '半年', 12: '一年' },
      endpointLabel: '要改哪一天',
      endpoints: { startDate: '從這天', endDate: '到這天' },
      prompts: { startDate: '請點開始的那一天', endDate: '請點結束的那一天' },
      typeDate: '直接輸入日期',
      applyDate: '就用這一天',
      returnToCalendar: '回到月曆',
      errors: {
        'start-after-end': {
          title: '開始要在結束之前',
          message: '開始的日子比結束的還晚，請改其中一天。',
        },
        'too-long': {
          title: '一次最多找 366 天',
          message: '請把期間縮短到一年以內，分幾次來找。',
        },
      },
      edit: '改期間',
    },
    animals: {
      title: '不要沖到',
      none: '沒有指定',
      prompt: '點要避開的生肖，可以選好幾個',
      weddingHint: '建議避開新人和雙方父母的生肖。',
      familySection: '或是直接選家人',
      noFamilyMessage: '記下家人的生日和出生年，以後點名字就好，不用記生肖。',
      addFamily: '記下家人的生日',
      addAnotherMember: '再加一位家人',
      formatWithNames: (text: string, names: string, otherCount: number) =>
        `${text}（${names}${otherCount > 0 ? '等' : ''}）`,
    },
    filters: {
      weekendOnly: '只找週六、週日',
      unflaggedOnly: '避開有忌諱的日子',
    },
    ghostMonth: { label: '農曆七月', gloss: '鬼月' },
    results: {
      edit: '改條件',
      share: '分享',
      formatHeading: (activity: string) => `適合${activity}的日子`,
      formatCount: (dayCount: number) => `找到 ${dayCount} 天`,
      formatExclusion: (animals: string) => `不沖${animals}`,
      abbreviateMonth: (monthName: string) => monthName,
      caution: '留意',
      weekend: '週末',
      hours: '吉時',
      formatFlag: (label: string, gloss: string) => `${label}（${gloss}）`,
      disclaimer: '僅供參考，請以家中與在地的做法為準。',
    },
    noResults: {
      title: '這段期間沒有合適的日子',
      formatNextMatch: (date: string) => `再往後，最近的好日子是\n${date}`,
      widenRange: '把期間延長到那天',
      moveRange: '改從那天開始找',
      noLaterMatch: '往後也沒有符合的日子，請放寬條件再試試看。',
      relaxConditions: '放寬條件',
    },
  },
  {
    title: 'Pick a date',
    search: 'Search',
    done: 'Done',
    formatTermAction: () => 'Find a good date for this',
    activity: {
      title: 'What is the occasion?',
      more: 'More',
      moreDetail: 'All activities',
      formatActivity: ({ label, chineseLabel }) => ({ name: label, term: chineseLabel }),
      searchLabel: 'Search activities',
      searchPlaceholder: 'Try “car”',
      noMatchTitle: 'No such activity',
      noMatchMessage: 'Try another word, such as “moving” or “property”.',
      showAll: 'Show all',
    },
    range: {
      title: 'Dates',
      presets: { 1: '1 month', 3: '3 months', 6: '6 months', 12: '1 year' },
      endpointLabel: 'Date to change',
      endpoints: { startDate: 'From', endDate: 'To' },
      prompts: { startDate: 'Tap the first day', endDate: 'Tap the last day' },
      typeDate: 'Type a date',
      applyDate: 'Use this date',
      returnToCalendar: 'Back to the calendar',
      errors: {
        'start-after-end': {
          title: 'Start must be before end',
          message: 'The first day is later than the last day. Change one of them.',
        },
        'too-long': {
          title: 'Search at most 366 days',
          message: 'Shorten the range to a year or less, and search one year at a time.',
        },
      },
      edit: 'Change the dates',
    },
    animals: {
      title: 'Avoid clashes',
      none: 'None chosen',
      prompt: 'Tap one or more animals',
      weddingHint: 'Choose the animals of the couple and their parents.',
      familySection: 'Or pick family',
      noFamilyMessage:
        'Save a family birthday with its year, and you can pick the person instead of the animal.',
      addFamily: 'Add a birthday',
      addAnotherMember: 'Add someone else',
      formatWithNames: (text, names, otherCount) =>
        `${text} (${names}${otherCount > 0 ? ` and ${otherCount} more` : ''})`,
    },
    filters: {
      weekendOnly: 'Weekends only',
      unflaggedOnly: 'Skip flagged days',
    },
    ghostMonth: { label: 'Ghost Month', gloss: '7th lunar month' },
    results: {
      edit: 'Change',
      share: 'Share',
      formatHeading: (activity) => `Good for: ${activity}`,
      formatCount: (dayCount) => (dayCount === 1 ? '1 date' : `${dayCount} dates`),
      formatExclusion: (animals) => `No clash with ${animals}`,
      abbreviateMonth: (monthName) => monthName.slice(0, 3),
      caution: 'Caution',
      weekend: 'Weekend',
      hours: 'Good hours',
      formatFlag: (label, gloss) => `${label} (${gloss})`,
      disclaimer: 'For reference only. Family and local practice take precedence.',
    },
    noResults: {
      title: 'No suitable date in this range',
      formatNextMatch: (date) => `The nearest later one is ${date}.`,
      widenRange: 'Include that date',
      moveRange: 'Move the range to it',
      noLaterMatch: 'No later date fits either. Try fewer animals, or turn a filter off.',
      relaxConditions: 'Loosen the search',
    },
  },
);
