import type { Language } from '../domain/language';
import type { PaperId, Region } from '../domain/worship/papers';

export type LocalizedText = Record<Language, string>;

export type GuideOccasion = 'routine' | 'homeAndBusiness' | 'newYear' | 'festival' | 'deity';

// prettier-ignore
export type TableItemKind =
  | 'censer' | 'candle' | 'flowers' | 'tea' | 'wine' | 'water' | 'fruit' | 'meat' | 'dish' | 'rice'
  | 'bento' | 'cake' | 'tangyuan' | 'sweets' | 'noodles' | 'zongzi' | 'chopsticks' | 'paper'
  | 'basin' | 'goods' | 'lantern' | 'sugarcane' | 'vegetables' | 'document' | 'cosmetics';

export interface TableItem {
  kind: TableItemKind;
  label: LocalizedText;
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
  recipient: LocalizedText;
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
