import { defineTranslations } from '../translations';

export const familyDateStrings = defineTranslations(
  {
    title: '家人的日子',
    kinds: { lunarBirthday: '生日', deathAnniversary: '忌日', householdWorship: '自家拜拜' },
    firstDeathAnniversary: '對年',
    noNextDate: '2100 年以後的日子查不到',
    formatAnimal: (animal: string) => `屬${animal}`,
    formatNominalAge: (age: number) => `虛歲 ${age}`,
    taiSuiYears: { current: '今年犯太歲', next: '明年犯太歲' },
  },
  {
    title: 'Family dates',
    kinds: {
      lunarBirthday: 'Birthday',
      deathAnniversary: 'Memorial day',
      householdWorship: 'Worship day',
    },
    firstDeathAnniversary: 'First anniversary',
    noNextDate: 'Dates after 2100 are not covered',
    formatAnimal: (animal) => animal,
    formatNominalAge: (age) => `Lunar age ${age}`,
    taiSuiYears: { current: 'Tai Sui clash this year', next: 'Tai Sui clash next year' },
  },
);
