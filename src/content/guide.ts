import type { Language } from '../domain/language';
import type { PaperId, Region } from '../domain/worship/papers';

export type LocalizedText = Record<Language, string>;

/** In library order. */
export const GUIDE_OCCASIONS = [
  'routine',
  'homeAndBusiness',
  'newYear',
  'festival',
  'deity',
] as const;

export type GuideOccasion = (typeof GUIDE_OCCASIONS)[number];

/** Each kind has its own drawing in the table diagram. */
// prettier-ignore
export const TABLE_ITEM_KINDS = [
  'censer', 'candle', 'lantern', 'flowers', 'paper', 'document',
  'tea', 'wine', 'water', 'drinks', 'chopsticks',
  'meat', 'chicken', 'pork', 'fish', 'eggs', 'dish', 'rice', 'bento', 'noodles', 'zongzi',
  'cake', 'slicedCake', 'turtleCake', 'mooncake', 'buns', 'peachBuns', 'tangyuan', 'sweets',
  'fruit', 'pomelo', 'driedFruit', 'peanuts', 'sugarcane',
  'vegetables', 'radish', 'springOnion', 'celery',
  'goods', 'basin', 'cosmetics', 'mirror', 'comb', 'thread', 'coins',
] as const;

export type TableItemKind = (typeof TABLE_ITEM_KINDS)[number];

export interface TableItem {
  kind: TableItemKind;
  label: LocalizedText;
  /** For `fruit`, the number of kinds. */
  count?: number;
}

export interface OfferingTable {
  title?: LocalizedText;
  /** What the far edge of the table points at. */
  facing: LocalizedText;
  /** From the far edge to the worshipper; each row from the worshipper's left to right. */
  rows: TableItem[][];
}

export interface GuideStep {
  title: LocalizedText;
  detail: LocalizedText;
}

export interface TimelineEntry extends GuideStep {
  time: LocalizedText;
  guideId?: string;
}

/** Each region's papers are in burning order. */
export interface PaperSet extends Record<Region, PaperId[]> {
  id: string;
  recipient: LocalizedText;
}

export interface Prayer {
  /** Set when the prayer names an occasion. Its date is then that event's next date. */
  eventId?: string;
  /** Set when the rite belongs to a season. In any other lunar month, the date is a blank. */
  lunarMonths?: number[];
  recipient: LocalizedText;
  /** The step at which it is said, counted from 1. */
  stepNumber: number;
  /** Holds `{lunarDate}`, and blanks in square brackets that the speaker fills in. */
  text: LocalizedText;
}

export interface Offering {
  /** Unique within the guide. Stored ticks refer to it, so it never changes. */
  id: string;
  name: LocalizedText;
  quantity: LocalizedText;
  /** Set on a row that stands for the region's papers of that set. */
  paperSetId?: string;
}

export interface Guide {
  id: string;
  occasion: GuideOccasion;
  /** One Chinese character. */
  seal: string;
  title: LocalizedText;
  summary: LocalizedText;
  aliases: Record<Language, string[]>;
  introduction: LocalizedText;
  specialistNote?: LocalizedText;
  time: LocalizedText;
  location: LocalizedText;
  facing: LocalizedText;
  incense: LocalizedText;
  timeline?: TimelineEntry[];
  tables: OfferingTable[];
  steps: GuideStep[];
  paperSets: PaperSet[];
  paperNote?: LocalizedText;
  prayers: Prayer[];
  taboos: LocalizedText[];
  variations: LocalizedText[];
  flatAdvice: LocalizedText[];
  offerings: Offering[];
}
