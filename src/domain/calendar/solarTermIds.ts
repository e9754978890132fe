/** In Gregorian order. An even index is a 節, which starts a solar month. */
// prettier-ignore
export const SOLAR_TERM_IDS = [
  'xiaohan', 'dahan', 'lichun', 'yushui', 'jingzhe', 'chunfen',
  'qingming', 'guyu', 'lixia', 'xiaoman', 'mangzhong', 'xiazhi',
  'xiaoshu', 'dashu', 'liqiu', 'chushu', 'bailu', 'qiufen',
  'hanlu', 'shuangjiang', 'lidong', 'xiaoxue', 'daxue', 'dongzhi',
] as const;

export type SolarTermId = (typeof SOLAR_TERM_IDS)[number];
