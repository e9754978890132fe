import { ACTIVITY_NOTE_IDS } from '../domain/almanac/activityIds';
import { DAY_OFFICER_IDS } from '../domain/almanac/dayOfficers';
import { MARKER_IDS } from '../domain/almanac/markers';
import { CONCEPT_IDS, type TermId } from '../domain/almanac/termIds';
import { SOLAR_TERM_IDS } from '../domain/calendar/solarTermIds';
import { PAPER_IDS } from '../domain/worship/papers';

/** Every term is in exactly one subject. Subjects and terms are in display order. */
// prettier-ignore
export const TERM_IDS_BY_SUBJECT = {
  calendar: [...CONCEPT_IDS, ...ACTIVITY_NOTE_IDS, ...DAY_OFFICER_IDS, ...MARKER_IDS],
  worship: [
    'worship', 'pray-for-blessing', 'thank-deities', 'pray-for-children', 'feed-spirits',
    'taoist-rite', 'consecrate-statue', 'make-deity-image', 'ritual-bath', 'cleanse', 'zuo-ya',
    'tou-ya', 'wei-ya', 'kao-jiang', 'bai-men-kou', 'qing-tun', 'an-tai-sui', 'xie-tai-sui',
    'kai-zheng', 'zhi-jiao', 'sheng-jiao', 'xiao-jiao', 'yin-jiao', 'bing-gao', 'di-zi-xin-nu',
    'shu-wen', 'san-xun', 'dian-jiu', 'guo-lu', 'huan-yuan', 'hui-xiang', 'san-gui-jiu-kou',
    'rao-jing', 'xiang-an', 'long-bian-hu-bian', 'tian-gong-lu', 'pai-wei', 'tian-gong',
    'san-jie-gong', 'tu-di-gong', 'di-ji-zhu', 'hao-xiong-di', 'pu-du-gong', 'zao-shen', 'hou-tu',
    'chuang-mu', 'qi-niang-ma',
  ],
  offerings: [
    'san-sheng', 'wu-sheng', 'su-san-sheng', 'wu-guo', 'cai-wan', 'liu-zhai', 'wu-xin',
    'ding-zhuo-xia-zhuo', 'deng-zuo', 'hong-gui-guo', 'fa-gao', 'shou-tao',
  ],
  paper: [
    'jin-zhi', 'si-se-jin', ...PAPER_IDS, 'ji-zhong-shao', 'yi-mi-dai-jin', 'yi-gong-dai-jin',
  ],
  marriage: [
    'wedding', 'exchange-birth-details', 'betrothal-gifts', 'engagement', 'tailor-clothes',
    'place-bed', 'make-bed-curtains', 'take-in-son-in-law', 'visit-brides-family', 'san-niang-sha',
  ],
  building: [
    'move-in', 'relocate', 'qi-bao', 'move-altar', 'install-altar', 'fu-lu', 'wen-gong-chi',
    'break-ground', 'renovate', 'build-stove', 'dismantle', 'install-door', 'repair-door',
    'decorate-walls', 'build-house', 'lay-foundation', 'raise-beam', 'raise-pillar',
    'thank-earth-god', 'demolish-house', 'demolish-wall', 'repair-wall', 'block-holes',
    'remove-ants', 'build-toilet', 'repair-road', 'set-pillar-base', 'make-beam', 'erect-scaffold',
    'cut-mortise', 'close-roof-ridge', 'build-storehouse', 'build-temple', 'build-bridge',
    'build-boat', 'build-dike',
  ],
  business: [
    'open-business', 'sign-contract', 'trade', 'receive-money', 'buy-property', 'hang-signboard',
    'install-machinery', 'build-vehicle', 'hire', 'open-storehouse', 'ship-goods', 'carve',
  ],
  dailyLife: [
    'travel', 'travel-by-boat', 'meet-friends', 'clean-house', 'start-job', 'start-school',
    'learn-craft', 'see-doctor', 'treat-illness', 'acupuncture', 'visit-patient', 'haircut',
    'trim-nails', 'coming-of-age', 'adopt', 'divide-household', 'lawsuit',
  ],
  solarTerms: SOLAR_TERM_IDS,
  farming: [
    'plant', 'dig-well', 'dig-pond', 'dig-channel', 'release-water', 'fell-trees',
    'acquire-livestock', 'herd-livestock', 'build-pen', 'train-animals', 'catch-pests', 'hunt',
    'fish', 'make-nets', 'harvest-honey', 'set-up-loom', 'install-mill', 'gui-xiu',
  ],
  funerals: [
    'ji-ri', 'bai-ri', 'dui-nian', 'he-lu', 'zong-ji', 'gua-zhi', 'pei-mu', 'burial', 'dig-grave',
    'encoffin', 'move-coffin', 'funeral-rites', 'start-mourning', 'end-mourning', 'exhume',
    'repair-grave', 'erect-gravestone', 'prepare-grave', 'prepare-coffin',
  ],
} satisfies Record<string, readonly TermId[]>;

export type Subject = keyof typeof TERM_IDS_BY_SUBJECT;

export const SUBJECTS = Object.keys(TERM_IDS_BY_SUBJECT) as Subject[];
