import type { FetusSpirit, FetusSpiritFixture } from '../../domain/almanac/daySpirits';
import type { Direction } from '../../domain/almanac/directions';
import type { Animal, Branch, Ganzhi } from '../../domain/calendar/ganzhi';
import { defineTranslations } from '../translations';

// prettier-ignore
const ZH_ANIMALS: Record<Animal, string> = {
  rat: '鼠', ox: '牛', tiger: '虎', rabbit: '兔', dragon: '龍', snake: '蛇',
  horse: '馬', goat: '羊', monkey: '猴', rooster: '雞', dog: '狗', pig: '豬',
};

// prettier-ignore
const EN_ANIMALS: Record<Animal, string> = {
  rat: 'Rat', ox: 'Ox', tiger: 'Tiger', rabbit: 'Rabbit', dragon: 'Dragon', snake: 'Snake',
  horse: 'Horse', goat: 'Goat', monkey: 'Monkey', rooster: 'Rooster', dog: 'Dog', pig: 'Pig',
};

// prettier-ignore
const ZH_DIRECTIONS: Record<Direction, string> = {
  N: '北', NE: '東北', E: '東', SE: '東南', S: '南', SW: '西南', W: '西', NW: '西北', center: '中',
};

// prettier-ignore
const EN_DIRECTIONS: Record<Direction, string> = {
  N: 'North', NE: 'Northeast', E: 'East', SE: 'Southeast',
  S: 'South', SW: 'Southwest', W: 'West', NW: 'Northwest', center: 'Centre',
};

// prettier-ignore
const ZH_FIXTURES: Record<FetusSpiritFixture, string> = {
  door: '門', mill: '碓磨', kitchen: '廚灶', storeroom: '倉庫', bedroom: '房床',
  mortar: '碓', toilet: '廁', stove: '爐', coop: '棲', bed: '床',
};

// prettier-ignore
const EN_FIXTURES: Record<FetusSpiritFixture, string> = {
  door: 'door', mill: 'mill', kitchen: 'kitchen', storeroom: 'storeroom', bedroom: 'bedroom',
  mortar: 'mortar', toilet: 'toilet', stove: 'stove', coop: 'hen coop', bed: 'bed',
};

/** The printed forms of fixture pairs that would repeat a character. */
const ZH_FIXTURE_CONTRACTIONS: Record<string, string> = {
  門門: '占大門',
  碓磨碓: '占碓磨',
  房床床: '占房床',
};

function formatZhCompassPoint(direction: Direction): string {
  const name = ZH_DIRECTIONS[direction];
  return name.length === 1 ? `正${name}` : name;
}

function formatZhFetusSpirit(spirit: FetusSpirit): string {
  const { stemFixture, branchFixture, isIndoors, direction } = spirit;
  const pair = ZH_FIXTURES[stemFixture] + ZH_FIXTURES[branchFixture];
  const fixtures = ZH_FIXTURE_CONTRACTIONS[pair] ?? (stemFixture === 'door' ? `占${pair}` : pair);
  const side = isIndoors
    ? `房內${ZH_DIRECTIONS[direction]}`
    : `外${formatZhCompassPoint(direction)}`;
  return `${fixtures} ${side}`;
}

function formatEnFetusSpirit(spirit: FetusSpirit): string {
  const { stemFixture, branchFixture, isIndoors, direction } = spirit;
  const fixtures = new Set([EN_FIXTURES[stemFixture], EN_FIXTURES[branchFixture]]);
  const side = isIndoors ? 'indoors' : 'outdoors';
  return `${EN_DIRECTIONS[direction]}, ${side}: ${[...fixtures].join(' and ')}`;
}

export const almanacStrings = defineTranslations(
  {
    animals: ZH_ANIMALS,
    directions: ZH_DIRECTIONS,
    formatCompassPoint: formatZhCompassPoint,
    formatFetusSpirit: formatZhFetusSpirit,
    formatYearName: (ganzhi: Ganzhi, animal: Animal) => `${ganzhi}${ZH_ANIMALS[animal]}年`,
    formatDayName: (ganzhi: Ganzhi) => `${ganzhi}日`,
    formatHourName: (branch: Branch) => `${branch}時`,
    formatClash: (animal: Animal) => `沖${ZH_ANIMALS[animal]}`,
    formatClashAges: (ages: number[]) => `${ages.join('、')}歲`,
    formatOfficer: (officer: string) => officer,
    formatClashDirection: (direction: Direction) => `煞${ZH_DIRECTIONS[direction]}`,
    favourable: '宜',
    unfavourable: '忌',
    auspicious: '吉',
    inauspicious: '凶',
    emptyList: '無',
    routineWorshipGloss: '例行照拜',
    everythingElseGloss: '其餘不宜',
  },
  {
    animals: EN_ANIMALS,
    directions: EN_DIRECTIONS,
    formatCompassPoint: (direction) => EN_DIRECTIONS[direction],
    formatFetusSpirit: formatEnFetusSpirit,
    formatYearName: (_ganzhi, animal) => `${EN_ANIMALS[animal]} year`,
    formatDayName: (ganzhi) => `${ganzhi} day`,
    formatHourName: (branch) => branch,
    formatClash: (animal) => `${EN_ANIMALS[animal]} clash`,
    formatClashAges: (ages) => `Age ${ages.join(', ')}`,
    formatOfficer: (officer) => `${officer} day`,
    formatClashDirection: (direction) => `Avoid ${EN_DIRECTIONS[direction].toLowerCase()}`,
    favourable: 'Good',
    unfavourable: 'Avoid',
    auspicious: 'Good',
    inauspicious: 'Avoid',
    emptyList: 'None',
    routineWorshipGloss: 'Usual rites go on',
    everythingElseGloss: 'Everything else',
  },
);
