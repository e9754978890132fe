import { Side, SixtyCycle, SolarDay, Taboo } from 'tyme4ts';

import { ACTIVITY_IDS_BY_NAME } from './activityIdsByName';
import {
  formatStringArray,
  GENERATED_HEADER,
  listIntegers,
  type GeneratedFile,
} from './generatedFile';
import { ACTIVITY_IDS, ACTIVITY_NOTE_IDS } from '../../src/domain/almanac/activityIds';
import type { FetusSpiritFixture } from '../../src/domain/almanac/daySpirits';
import type { Direction } from '../../src/domain/almanac/directions';
import { BRANCHES, CYCLE_LENGTH } from '../../src/domain/calendar/ganzhi';

const DAYS = listIntegers(0, CYCLE_LENGTH - 1).map((index) => SixtyCycle.fromIndex(index));
/** tyme4ts gives 胎神 only for a date, so the generator counts from a 甲子 day. */
const JIAZI_DAY = SolarDay.fromYmd(2000, 1, 7);
const DISPLAY_ORDER = [...ACTIVITY_IDS, ...ACTIVITY_NOTE_IDS];

// prettier-ignore
const DIRECTIONS_BY_NAME: Record<string, Direction> = {
  北: 'N', 东北: 'NE', 东: 'E', 东南: 'SE', 南: 'S', 西南: 'SW', 西: 'W', 西北: 'NW', 中: 'center',
};

// prettier-ignore
const FIXTURES_BY_NAME: Record<string, FetusSpiritFixture> = {
  门: 'door', 碓磨: 'mill', 厨灶: 'kitchen', 仓库: 'storeroom', 房床: 'bedroom',
  碓: 'mortar', 厕: 'toilet', 炉: 'stove', 栖: 'coop', 床: 'bed',
};

function getIdByName<Id>(idsByName: Record<string, Id>, item: { getName(): string }): Id {
  const id = idsByName[item.getName()];
  if (id === undefined) throw new Error(`idsByName has no key ${item.getName()}`);
  return id;
}

function formatActivities(taboos: Taboo[]): string {
  const ids = taboos.map((taboo) => getIdByName(ACTIVITY_IDS_BY_NAME, taboo));
  return formatStringArray(DISPLAY_ORDER.filter((id) => ids.includes(id)));
}

function formatMonthRows(branch: string, branchIndex: number): string {
  const month = SixtyCycle.fromIndex(branchIndex);
  const rows = DAYS.map((day) => {
    const favourable = formatActivities(Taboo.getDayRecommends(month, day));
    const unfavourable = formatActivities(Taboo.getDayAvoids(month, day));
    return `    /* ${branch}月 ${day.getName()} */ [${favourable}, ${unfavourable}],`;
  });
  return `  [\n${rows.join('\n')}\n  ],`;
}

export function generateActivityTable(): GeneratedFile {
  return {
    path: 'src/domain/almanac/activityTable.generated.ts',
    content: `${GENERATED_HEADER}import type { ActivityTermId } from './activityIds';

type ActivityRow = readonly [favourable: readonly ActivityTermId[], unfavourable: readonly ActivityTermId[]];

/** Indexed by solar-month branch (子 = 0), then by day cycle index (甲子 = 0). */
export const ACTIVITY_TABLE: readonly (readonly ActivityRow[])[] = [
${BRANCHES.map(formatMonthRows).join('\n')}
];
`,
  };
}

function formatDaySpiritRow(day: SixtyCycle): string {
  const fetusDay = JIAZI_DAY.next(day.getIndex()).getLunarDay().getFetusDay();
  const fetusFields = [
    `stemFixture: '${getIdByName(FIXTURES_BY_NAME, fetusDay.getFetusHeavenStem())}'`,
    `branchFixture: '${getIdByName(FIXTURES_BY_NAME, fetusDay.getFetusEarthBranch())}'`,
    `isIndoors: ${fetusDay.getSide() === Side.IN}`,
    `direction: '${getIdByName(DIRECTIONS_BY_NAME, fetusDay.getDirection())}'`,
  ];
  const fields = [
    `joyDirection: '${getIdByName(DIRECTIONS_BY_NAME, day.getHeavenStem().getJoyDirection())}'`,
    `wealthDirection: '${getIdByName(DIRECTIONS_BY_NAME, day.getHeavenStem().getWealthDirection())}'`,
    `fetusSpirit: { ${fetusFields.join(', ')} }`,
  ];
  return `  /* ${day.getName()} */ { ${fields.join(', ')} },`;
}

export function generateDaySpiritTable(): GeneratedFile {
  return {
    path: 'src/domain/almanac/daySpiritTable.generated.ts',
    content: `${GENERATED_HEADER}import type { DaySpirits } from './daySpirits';

/** Indexed by day cycle index (甲子 = 0). */
export const DAY_SPIRIT_TABLE: readonly DaySpirits[] = [
${DAYS.map(formatDaySpiritRow).join('\n')}
];
`,
  };
}
