import { ACTIVITY_IDS, ACTIVITY_NOTE_IDS } from './activityIds';
import { DAY_OFFICER_IDS } from './dayOfficers';
import { SPIRIT_IDS } from './daySpirits';
import { MARKER_IDS } from './markers';
import { SOLAR_TERM_IDS } from '../calendar/solarTermIds';
import { PAPER_IDS } from '../worship/papers';

// prettier-ignore
export const CONCEPT_IDS = [
  'favourable', 'unfavourable', 'clash', 'direction', 'hours', 'day-officer', 'solar-term',
  'ganzhi', 'nominal-age', 'leap-month', ...SPIRIT_IDS, 'tai-sui',
] as const;

// prettier-ignore
const WORSHIP_TERM_IDS = [
  // Rites and the altar
  'zuo-ya', 'tou-ya', 'wei-ya', 'kao-jiang', 'bai-men-kou', 'qing-tun', 'an-tai-sui', 'xie-tai-sui',
  'kai-zheng', 'zhi-jiao', 'sheng-jiao', 'xiao-jiao', 'yin-jiao', 'bing-gao', 'di-zi-xin-nu',
  'shu-wen', 'san-xun', 'dian-jiu', 'guo-lu', 'huan-yuan', 'hui-xiang', 'san-gui-jiu-kou',
  'rao-jing', 'xiang-an', 'long-bian-hu-bian', 'tian-gong-lu', 'pai-wei',
  // Deities and spirits
  'tian-gong', 'san-jie-gong', 'tu-di-gong', 'di-ji-zhu', 'hao-xiong-di', 'pu-du-gong', 'zao-shen',
  'hou-tu', 'chuang-mu', 'qi-niang-ma',
  // Food and paper offerings
  'san-sheng', 'wu-sheng', 'su-san-sheng', 'wu-guo', 'cai-wan', 'liu-zhai', 'wu-xin',
  'ding-zhuo-xia-zhuo', 'deng-zuo', 'hong-gui-guo', 'fa-gao', 'shou-tao', 'jin-zhi', 'si-se-jin',
  'ji-zhong-shao', 'yi-mi-dai-jin', 'yi-gong-dai-jin',
  // Mourning, moving house and weddings
  'ji-ri', 'bai-ri', 'dui-nian', 'he-lu', 'zong-ji', 'gua-zhi', 'pei-mu', 'fu-lu', 'qi-bao',
  'wen-gong-chi', 'san-niang-sha',
] as const;

/** Everything that has an explanation. Ids are unique across the groups. */
export const TERM_IDS = [
  ...ACTIVITY_IDS,
  ...ACTIVITY_NOTE_IDS,
  ...DAY_OFFICER_IDS,
  ...SOLAR_TERM_IDS,
  ...MARKER_IDS,
  ...CONCEPT_IDS,
  ...WORSHIP_TERM_IDS,
  ...PAPER_IDS,
] as const;

export type ConceptId = (typeof CONCEPT_IDS)[number];
export type TermId = (typeof TERM_IDS)[number];
