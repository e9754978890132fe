import { createCircles } from './svgPaths';
import type { PaperId } from '../domain/worship/papers';

/** The colours of the physical paper, which do not follow the theme. */
export const PAPER_COLORS = {
  straw: '#EFD58E',
  yellow: '#F6D443',
  white: '#F7F1E1',
  purple: '#A8386B',
  gold: '#E9A22B',
  silver: '#C9CDD3',
  red: '#A81F16',
  black: '#2B231C',
  edge: '#A9843A',
};

type PaperColorName = keyof typeof PAPER_COLORS;

/** Sizes and paths are in a box of 96 × 72 whose origin is the centre of the sheet. */
export interface PaperDesign {
  size: [width: number, height: number];
  /** One colour for each horizontal strip. Defaults to one of straw. */
  strips?: PaperColorName[];
  foil?: 'gold' | 'silver';
  /** Path data of the printing or the cuts. */
  print?: string;
  /** Defaults to red. */
  ink?: PaperColorName;
}

function createFigures(...centerXs: number[]): string {
  return centerXs
    .map((x) => `${createCircles(2.2, [x, -5])}M${x - 3.4} 8c0-13 6.8-13 6.8 0z`)
    .join('');
}

function createZigzag(startX: number, y: number, toothCount: number): string {
  return `M${startX} ${y}${'l4 -4l4 4'.repeat(toothCount)}`;
}

const THREE_FIGURES = createFigures(-9, 0, 9);
const BORDER = 'M-33-24h66v48h-66z';
const INSCRIPTION = 'M-29-13h6m-3-3v7M-29 11h6m-3-3v7M23-13h6m-3-3v7M23 11h6m-3-3v7';
const HORSE = 'M8 11l2-9c-2-6 2-6 12-6l4-8 8 5-1 3-4-1-1 9 2 7m-5 0l-1-7H14l-1 7M10-2c-4 0-5 3-5 6';
const CLOUD = 'M-31 7c-6 0-6-8 0-8 0-9 12-10 14-3 7-3 12 5 7 11zM-24 1c1-3 5-2 4 1';
const LOTUS =
  'M0 8C-6 2-4-5 0-9 4-5 6 2 0 8C-8 8-12 2-12-4-8-4-6-2-4 0M0 8C8 8 12 2 12-4 8-4 6-2 4 0';

const JADE_EMPEROR_GOLD: PaperDesign = {
  size: [84, 62],
  foil: 'gold',
  print: THREE_FIGURES + BORDER + INSCRIPTION,
};
const GREAT_LONGEVITY_GOLD: PaperDesign = {
  size: [80, 58],
  foil: 'gold',
  print: THREE_FIGURES + BORDER,
};

export const PAPER_DESIGNS: Record<PaperId, PaperDesign> = {
  'tiangong-jin': JADE_EMPEROR_GOLD,
  'dingji-jin': JADE_EMPEROR_GOLD,
  'da-shou-jin': GREAT_LONGEVITY_GOLD,
  'taiji-jin': GREAT_LONGEVITY_GOLD,
  'tian-jin': {
    size: [72, 54],
    foil: 'gold',
    print: 'M-11-9v18M11-9v18M-11-6h22M-11 6h22M-6-2h12M-6 2h12',
  },
  'chi-jin': {
    size: [72, 54],
    foil: 'gold',
    print: 'M-14-4h28v8h-28zM-9-4v3M-4.5-4v5M0-4v3M4.5-4v5M9-4v3',
  },
  'pen-jin': {
    size: [66, 62],
    foil: 'gold',
    print: createCircles(27, [0, 0]) + createCircles(23, [0, 0]) + THREE_FIGURES,
  },
  'shou-jin': { size: [70, 54], foil: 'gold', print: THREE_FIGURES },
  'gua-jin': { size: [68, 50], foil: 'gold' },
  'sifang-jin': { size: [58, 52], foil: 'gold' },
  'jiu-jin': { size: [58, 42], foil: 'gold', print: THREE_FIGURES },
  'da-fu-jin': { size: [58, 44], foil: 'gold' },
  'fu-jin': { size: [48, 36], foil: 'gold' },
  'caishen-jin': {
    size: [78, 54],
    foil: 'gold',
    print: createFigures(-16, -8, 0, 8, 16) + 'M-32-22h64v44h-64z',
  },
  'yinyuan-jin': { size: [66, 50], foil: 'gold', print: createCircles(6.5, [-4.5, 0], [4.5, 0]) },
  'lianhua-jin': { size: [62, 48], foil: 'gold', print: LOTUS },
  'da-yin': { size: [66, 50], foil: 'silver' },
  'xiao-yin': { size: [48, 36], foil: 'silver' },
  'jiu-yin': { size: [58, 42], foil: 'silver' },
  'jing-yi': {
    size: [84, 36],
    strips: ['yellow'],
    ink: 'black',
    print:
      'M-30-9l-7 5 3 4 3-2V10h12V-2l3 2 3-4-7-5q-5 5-10 0zM-7-9H7l2 19H3L0-2-3 10h-6zM16-9h18M16-9v6m4.5-6v6m4.5-6v6m4.5-6v6M34-9v6M16 3h18l-3 7H19z',
  },
  'chuangmu-yi': {
    size: [54, 44],
    strips: ['purple'],
    ink: 'white',
    print:
      createCircles(3.5, [-8, -9], [-8, 1], [-13, -4], [-3, -4]) +
      'M3 14c-4 0-4-6 0-6 0-6 9-7 10-2 7-1 8 8 2 8z',
  },
  'jia-ma': {
    size: [84, 42],
    strips: ['yellow'],
    print:
      HORSE +
      'M-33-12c12 5 12 19 0 24zM-36 0h17M-12-9l-4 3 2 4 2-1V11H-2V-3l2 1 2-4-4-3zM-12 2H-2M-12 6H-2',
  },
  'yun-ma': { size: [84, 42], print: HORSE + CLOUD },
  'jin-bai-qian': {
    size: [84, 40],
    strips: ['yellow', 'white'],
    ink: 'edge',
    print: createZigzag(-32, -8, 8) + createZigzag(-32, 12, 8),
  },
  'gao-qian': {
    size: [86, 32],
    strips: ['yellow'],
    ink: 'edge',
    print: [-6, 2, 10].map((y) => createZigzag(-36, y, 9)).join(''),
  },
  'mu-zhi': {
    size: [86, 42],
    strips: ['yellow', 'purple', 'white'],
    ink: 'edge',
    print: [-12, 2, 16].map((y) => createZigzag(-32, y, 8)).join(''),
  },
  'wangsheng-qian': {
    size: [58, 58],
    strips: ['yellow'],
    print: createCircles(24, [0, 0]) + createCircles(18, [0, 0]) + LOTUS,
  },
};
