import { getItemAt, wrapIndex } from '../arrays';
import { BRANCHES, getOppositeBranchIndex, type Branch, type Ganzhi } from '../calendar/ganzhi';
import type { SolarTermId } from '../calendar/solarTermIds';

/** In display order. */
export const MARKER_IDS = [
  'heavenly-pardon',
  'month-breaker',
  'shou-si',
  'four-separations',
  'four-endings',
  'year-breaker',
  'four-wastes',
  'red-sand',
] as const;

export type MarkerId = (typeof MARKER_IDS)[number];

interface MarkerInput {
  ganzhiDay: Ganzhi;
  dayBranchIndex: number;
  monthBranchIndex: number;
  yearBranchIndex: number;
  /** The solar term that starts on the next day. */
  nextDaySolarTerm: SolarTermId | null;
}

/** Day branch of 受死, for the solar months 寅 to 丑. */
// prettier-ignore
const SHOU_SI_BRANCHES: readonly Branch[] = ['戌', '辰', '亥', '巳', '子', '午', '丑', '未', '寅', '申', '卯', '酉'];

/** From spring to winter. */
const SEASONS: readonly { pardonDay: Ganzhi; wasteDays: readonly Ganzhi[] }[] = [
  { pardonDay: '戊寅', wasteDays: ['庚申', '辛酉'] },
  { pardonDay: '甲午', wasteDays: ['壬子', '癸亥'] },
  { pardonDay: '戊申', wasteDays: ['甲寅', '乙卯'] },
  { pardonDay: '甲子', wasteDays: ['丙午', '丁巳'] },
];

const EQUINOXES_AND_SOLSTICES: readonly SolarTermId[] = ['chunfen', 'xiazhi', 'qiufen', 'dongzhi'];
const SEASON_STARTS: readonly SolarTermId[] = ['lichun', 'lixia', 'liqiu', 'lidong'];

export function getMarkers(input: MarkerInput): MarkerId[] {
  const { ganzhiDay, dayBranchIndex, monthBranchIndex, yearBranchIndex, nextDaySolarTerm } = input;
  const dayBranch = getItemAt(BRANCHES, dayBranchIndex);
  const monthsSinceSpringStart = wrapIndex(monthBranchIndex - BRANCHES.indexOf('寅'), 12);
  const season = getItemAt(SEASONS, Math.floor(monthsSinceSpringStart / 3));
  const isLastMonthOfSeason = monthsSinceSpringStart % 3 === 2;

  const isPresent: Record<MarkerId, boolean> = {
    'heavenly-pardon': ganzhiDay === season.pardonDay,
    'month-breaker': dayBranchIndex === getOppositeBranchIndex(monthBranchIndex),
    'shou-si': dayBranch === SHOU_SI_BRANCHES[monthsSinceSpringStart],
    'four-separations': EQUINOXES_AND_SOLSTICES.some((id) => id === nextDaySolarTerm),
    'four-endings': SEASON_STARTS.some((id) => id === nextDaySolarTerm),
    'year-breaker': dayBranchIndex === getOppositeBranchIndex(yearBranchIndex),
    'four-wastes': season.wasteDays.includes(ganzhiDay),
    'red-sand': isLastMonthOfSeason && dayBranch === '丑',
  };
  return MARKER_IDS.filter((id) => isPresent[id]);
}

export function isAuspiciousMarker(id: MarkerId): boolean {
  return id === 'heavenly-pardon';
}
