import { defineTranslations } from '../translations';

export const familyDateEditorStrings = defineTranslations(
  {
    addTitle: '新增日子',
    editTitle: '修改日子',
    kindLabel: '要記什麼日子',
    kinds: { lunarBirthday: '生日', deathAnniversary: '忌日', householdWorship: '自家拜拜' },
    nameLabels: { lunarBirthday: '稱呼', deathAnniversary: '稱呼', householdWorship: '名稱' },
    namePlaceholders: {
      lunarBirthday: '例如：阿嬤',
      deathAnniversary: '例如：阿祖',
      householdWorship: '例如：廟會',
    },
    dateTitles: {
      lunarBirthday: '哪一天出生',
      deathAnniversary: '哪一天過世',
      householdWorship: '農曆哪一天拜',
    },
    calendarSystems: { lunar: '農曆', gregorian: '國曆' },
    lunarHint: '照證件填，請選「國曆」。',
    gregorianHint: '照證件上的日期填，年份用民國或西元都可以，會幫您換成農曆。',
    leapMonthHint: '沒有這個閏月的年份，就用平常的那個月。',
    yearLabels: { lunarBirthday: '出生年（可不填）', deathAnniversary: '過世那年（可不填）' },
    yearHints: {
      lunarBirthday: '民國或西元都可以，填了就能看生肖和虛歲。過年前出生的，算前一年。',
      deathAnniversary: '民國或西元都可以，填了就能算出對年。過年前過世的，算前一年。',
    },
    formatGregorianOrigin: (date: string) => `國曆${date}`,
    formatBeforeNewYearNote: (yearName: string) => `那天還沒過農曆年，所以算${yearName}。`,
    nextDateTitle: '下一次',
    day29Note: '這個月沒有三十，改在廿九。',
    regularMonthNote: '這一年沒有這個閏月，改在平常的那個月。',
    firstDeathAnniversaryNote: '這次是對年：過世滿十二個農曆月，閏月也算一個月。',
    reminderSwitch: '提醒我',
    invalidFormNotice: '還不能儲存，請看下面的紅字。',
    nameErrors: { empty: '這一格還沒填。', duplicate: '這個日子已經記過了。' },
    formatNameLengthError: (maxLength: number, length: number) =>
      `最多 ${maxLength} 個字，現在有 ${length} 個。`,
    dateErrors: {
      lunarDay: '日期請填 1 到 30。',
      leapMonth: '那一年沒有這個閏月。請再確認，或把年份空著。',
      shortMonth: '那一年的這個月只有 29 天。請再確認，或把年份空著。',
      future: '這一天還沒到，請再確認年份。',
    },
    delete: '刪除這個日子',
    formatDeleteConfirmation: (name: string) => ({
      title: `要刪除「${name}」嗎？`,
      message: '這個日子和它的提醒都會刪掉，不能復原。',
      confirmLabel: '刪除',
      cancelLabel: '留著',
    }),
    limitTitle: '已經記滿了',
    openList: '看家人的日子',
  },
  {
    addTitle: 'Add a date',
    editTitle: 'Edit date',
    kindLabel: 'Kind of date',
    kinds: { lunarBirthday: 'Birthday', deathAnniversary: 'Memorial', householdWorship: 'Worship' },
    nameLabels: { lunarBirthday: 'Name', deathAnniversary: 'Name', householdWorship: 'Occasion' },
    namePlaceholders: {
      lunarBirthday: 'e.g. Grandma',
      deathAnniversary: 'e.g. Grandpa',
      householdWorship: 'e.g. Temple feast',
    },
    dateTitles: {
      lunarBirthday: 'Date of birth',
      deathAnniversary: 'Date of death',
      householdWorship: 'Lunar date',
    },
    calendarSystems: { lunar: 'Lunar', gregorian: 'Gregorian' },
    lunarHint: 'Only know the date on an ID card? Choose Gregorian.',
    gregorianHint:
      'Copy the date from the ID card, with an ROC or a Western year. It is converted to the lunar date.',
    leapMonthHint: 'A year without this leap month uses the regular month.',
    yearLabels: {
      lunarBirthday: 'Year of birth (optional)',
      deathAnniversary: 'Year of death (optional)',
    },
    yearHints: {
      lunarBirthday:
        'ROC or Western. It gives the animal and the age. A birth before Lunar New Year belongs to the previous year.',
      deathAnniversary:
        'ROC or Western. It gives the first memorial day. A death before Lunar New Year belongs to the previous year.',
    },
    formatGregorianOrigin: (date) => date,
    formatBeforeNewYearNote: (yearName) =>
      `That day was before Lunar New Year, so it belongs to the ${yearName}.`,
    nextDateTitle: 'Next date',
    day29Note: 'This time the lunar month has only 29 days, so the 29th is used.',
    regularMonthNote: 'That year does not have this leap month, so the regular month is used.',
    firstDeathAnniversaryNote:
      'This is the first memorial day: twelve lunar months after the death, counting a leap month.',
    reminderSwitch: 'Remind me',
    invalidFormNotice: 'Not saved yet. See the messages below.',
    nameErrors: { empty: 'Enter a name.', duplicate: 'This date is already in the list.' },
    formatNameLengthError: (maxLength, length) =>
      `Use at most ${maxLength} characters. This has ${length}.`,
    dateErrors: {
      lunarDay: 'Enter a day from 1 to 30.',
      leapMonth: 'That year did not have this leap month. Check it, or leave the year empty.',
      shortMonth: 'That year, this month had only 29 days. Check it, or leave the year empty.',
      future: 'That day has not come yet. Check the year.',
    },
    delete: 'Delete this date',
    formatDeleteConfirmation: (name) => ({
      title: `Delete “${name}”?`,
      message: 'The date and its reminder are deleted. This cannot be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
    }),
    limitTitle: 'The list is full',
    openList: 'Open family dates',
  },
);
