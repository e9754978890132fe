/** Gold papers from large to small, then silver papers, then papers without foil. */
// prettier-ignore
export const PAPER_IDS = [
  'tiangong-jin', 'dingji-jin', 'da-shou-jin', 'taiji-jin', 'tian-jin', 'chi-jin', 'pen-jin',
  'shou-jin', 'gua-jin', 'sifang-jin', 'jiu-jin', 'da-fu-jin', 'fu-jin', 'caishen-jin',
  'yinyuan-jin', 'lianhua-jin',
  'da-yin', 'xiao-yin', 'jiu-yin',
  'jing-yi', 'chuangmu-yi', 'jia-ma', 'yun-ma', 'jin-bai-qian', 'gao-qian', 'mu-zhi',
  'wangsheng-qian',
] as const;

export type PaperId = (typeof PAPER_IDS)[number];

/** The part of Taiwan whose paper offerings a household uses. */
export type Region = 'north' | 'central' | 'south';
