import { defineTranslations } from '../translations';

export const termSheetStrings = defineTranslations(
  {
    today: '今天',
    formatFavourable: (day: string) => `${day}宜`,
    formatUnfavourable: (day: string) => `${day}忌`,
    routineWorship: '這天是例行的拜拜日，照常拜就好。「忌祭祀」只是說不另外挑這天辦祭典。',
    formatClash: (day: string, animal: string, ages: number[]) =>
      `${day}沖屬${animal}的人，正沖虛歲 ${ages.join('、')} 歲。`,
    formatDirection: (day: string, direction: string) => `${day}煞${direction}方。`,
    formatHours: (day: string, hours: string[]) => [`${day}的吉時：`, ...hours].join('\n'),
    formatPosition: (day: string, position: string) => `${day}的位置：${position}。`,
    formatGanzhi: (day: string, year: string, ganzhiDay: string) =>
      `${day}是${year}的${ganzhiDay}。`,
    formatSolarTermStart: (date: string, time: string | null) => `${date}${time ?? ''}交節。`,
    formatRelatedTerm: (label: string) => `什麼是${label}？`,
  },
  {
    today: 'Today',
    formatFavourable: (day) => `${day}: good`,
    formatUnfavourable: (day) => `${day}: avoid`,
    routineWorship:
      'This is a regular worship day, so worship as usual. The almanac only advises against choosing it for a special rite.',
    formatClash: (day, animal, ages) =>
      `${day} clashes with the ${animal}, most of all at nominal age ${ages.join(' or ')}.`,
    formatDirection: (day, direction) => `${day}: ${direction}.`,
    formatHours: (day, hours) => [`${day}’s good hours:`, ...hours].join('\n'),
    formatPosition: (day, position) => `${day}’s position: ${position}.`,
    formatGanzhi: (day, year, ganzhiDay) => `${day} is a ${ganzhiDay} in the ${year}.`,
    formatSolarTermStart: (date, time) =>
      time ? `Begins on ${date} at ${time}, Taiwan time.` : `Begins on ${date}.`,
    formatRelatedTerm: (label) => `See also: ${label}`,
  },
);
