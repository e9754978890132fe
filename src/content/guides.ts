import { searchEventIds } from './events';
import type { Guide } from './guide';
import { normalizeSearchText } from '../domain/textSearch';
import { getWorshipEventById } from '../domain/worship/worshipEvents';

/** In library order. */
const GUIDE_LOADERS: Record<string, () => Guide> = {
  'chuyi-shiwu': () => require('./guides/chuyi-shiwu.json'),
  tudigong: () => require('./guides/tudigong.json'),
  dijizhu: () => require('./guides/dijizhu.json'),
  ancestors: () => require('./guides/ancestors.json'),
  'move-in': () => require('./guides/move-in.json'),
  'install-altar': () => require('./guides/install-altar.json'),
  kaigong: () => require('./guides/kaigong.json'),
  weiya: () => require('./guides/weiya.json'),
  songshen: () => require('./guides/songshen.json'),
  chuxi: () => require('./guides/chuxi.json'),
  chunjie: () => require('./guides/chunjie.json'),
  jieshen: () => require('./guides/jieshen.json'),
  tiangong: () => require('./guides/tiangong.json'),
  yuanxiao: () => require('./guides/yuanxiao.json'),
  taisui: () => require('./guides/taisui.json'),
  qingming: () => require('./guides/qingming.json'),
  duanwu: () => require('./guides/duanwu.json'),
  qixi: () => require('./guides/qixi.json'),
  pudu: () => require('./guides/pudu.json'),
  zhongqiu: () => require('./guides/zhongqiu.json'),
  chongyang: () => require('./guides/chongyang.json'),
  dongzhi: () => require('./guides/dongzhi.json'),
  mazu: () => require('./guides/mazu.json'),
  guansheng: () => require('./guides/guansheng.json'),
  guanyin: () => require('./guides/guanyin.json'),
  wenchang: () => require('./guides/wenchang.json'),
  caishen: () => require('./guides/caishen.json'),
  yuelao: () => require('./guides/yuelao.json'),
  'deity-birthday': () => require('./guides/deity-birthday.json'),
  buddhist: () => require('./guides/buddhist.json'),
};

export const GUIDE_IDS = Object.keys(GUIDE_LOADERS);

export function getGuide(guideId: string): Guide {
  const loadGuide = GUIDE_LOADERS[guideId];
  if (!loadGuide) throw new RangeError(`guideId must be one of GUIDE_IDS, received ${guideId}`);
  return loadGuide();
}

function listSearchTexts({ title, summary, aliases }: Guide): string[] {
  return [title, summary, aliases]
    .flatMap((texts) => Object.values(texts).flat())
    .map(normalizeSearchText);
}

/**
 * Returns the guides whose title, summary or alias, in either language, equals `query`, then those
 * that contain it, then the main guide of each matching event. If there are none, `query` is read as
 * a sentence (搬家要拜什麼), and the result is the guides with such a text inside it.
 */
export function searchGuideIds(query: string): string[] {
  const normalizedQuery = normalizeSearchText(query);
  const filterGuideIds = (isMatch: (text: string) => boolean): string[] =>
    GUIDE_IDS.filter((guideId) => listSearchTexts(getGuide(guideId)).some(isMatch));

  const guideIds = new Set([
    ...filterGuideIds((text) => text === normalizedQuery),
    ...filterGuideIds((text) => text.includes(normalizedQuery)),
    ...[...searchEventIds(query)].flatMap((eventId) =>
      getWorshipEventById(eventId).guideIds.slice(0, 1),
    ),
  ]);
  return guideIds.size > 0
    ? [...guideIds]
    : filterGuideIds((text) => normalizedQuery.includes(text));
}
