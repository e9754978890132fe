import type { FamilyDateOccurrence } from '../../domain/reminders/anniversary';
import type { FamilyDateKind } from '../../domain/reminders/familyDate';
import { defineTranslations } from '../translations';

const ZH_KINDS: Record<FamilyDateKind, string> = {
  lunarBirthday: '生日',
  deathAnniversary: '忌日',
  householdWorship: '自家拜拜',
};

const EN_KINDS: Record<FamilyDateKind, string> = {
  lunarBirthday: 'Birthday',
  deathAnniversary: 'Memorial day',
  householdWorship: 'Worship day',
};

function formatZhOccasion({ familyDate, isFirstDeathAnniversary }: FamilyDateOccurrence): string {
  return isFirstDeathAnniversary ? '對年' : ZH_KINDS[familyDate.kind];
}

function formatEnOccasion({ familyDate, isFirstDeathAnniversary }: FamilyDateOccurrence): string {
  return isFirstDeathAnniversary ? 'First memorial day' : EN_KINDS[familyDate.kind];
}

export const familyDateStrings = defineTranslations(
  {
    title: '家人的日子',
    kinds: ZH_KINDS,
    formatOccasion: formatZhOccasion,
    formatNamedOccasion: (occurrence: FamilyDateOccurrence) =>
      `${occurrence.familyDate.name}（${formatZhOccasion(occurrence)}）`,
    formatOccasionToday: (occasion: string) => `今天${occasion}`,
    celebrationsTitle: '生日和拜拜',
    deathAnniversariesTitle: '先人的忌日',
    add: '新增日子',
    emptyTitle: '把家人的日子記下來',
    emptyMessage: '農曆生日、忌日、村裡的廟會，記一次就好，每年幫您算出國曆是哪一天。',
    formatLimitNotice: (maxCount: number) => `最多可以記 ${maxCount} 筆。要再新增，請先刪掉一筆。`,
    noNextDate: '只能查到 2100 年',
    day29Note: '這次以廿九代替',
    regularMonthNote: '這次不逢閏月',
    reminderOff: '不提醒',
    formatAnimal: (animal: string) => `屬${animal}`,
    formatNominalAge: (age: number) => `虛歲 ${age}`,
    taiSuiYears: { current: '今年犯太歲', next: '明年犯太歲' },
    formatShowMore: (count: number) => `再看 ${count} 筆`,
    formatClashTitle: (animal: string) => `沖到家裡屬${animal}的人`,
    formatDirectClash: (name: string) => `${name}（正沖）`,
    clashAdvice: '辦大事換一天就好，平常生活照舊。',
    familyDatesHint: '記下農曆生日和忌日',
    reminders: '提醒',
    remindersHint: '拜拜的日子，事先通知您',
  },
  {
    title: 'Family dates',
    kinds: EN_KINDS,
    formatOccasion: formatEnOccasion,
    formatNamedOccasion: (occurrence) =>
      `${occurrence.familyDate.name} (${formatEnOccasion(occurrence).toLowerCase()})`,
    formatOccasionToday: (occasion) => `${occasion} today`,
    celebrationsTitle: 'Birthdays and worship',
    deathAnniversariesTitle: 'Memorial days',
    add: 'Add a date',
    emptyTitle: 'Keep your family’s dates',
    emptyMessage:
      'Enter a lunar birthday, a memorial day or your temple’s feast once, and see its Gregorian date every year.',
    formatLimitNotice: (maxCount) => `The limit is ${maxCount} dates. Delete one to add another.`,
    noNextDate: 'Dates after 2100 are not covered',
    day29Note: 'On the 29th this time',
    regularMonthNote: 'In the regular month this time',
    reminderOff: 'No reminder',
    formatAnimal: (animal) => animal,
    formatNominalAge: (age) => `Nominal age ${age}`,
    taiSuiYears: { current: 'Offends Tai Sui this year', next: 'Offends Tai Sui next year' },
    formatShowMore: (count) => `Show ${count} more`,
    formatClashTitle: (animal) => `${animal} clash in your family`,
    formatDirectClash: (name) => `${name} (most of all)`,
    clashAdvice: 'Pick another day for big events. Daily life is unaffected.',
    familyDatesHint: 'Lunar birthdays and memorial days',
    reminders: 'Reminders',
    remindersHint: 'Hear about worship days in advance',
  },
);
