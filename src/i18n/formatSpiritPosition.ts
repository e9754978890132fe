import type { DaySpirits, SpiritId } from '../domain/almanac/daySpirits';
import type { Language } from '../domain/language';
import { almanacStrings } from './strings/almanac';

export function formatSpiritPosition(
  spiritId: SpiritId,
  spirits: DaySpirits,
  language: Language,
): string {
  const { formatFetusSpirit, formatCompassPoint } = almanacStrings[language];
  switch (spiritId) {
    case 'fetus-spirit':
      return formatFetusSpirit(spirits.fetusSpirit);
    case 'joy-spirit':
      return formatCompassPoint(spirits.joyDirection);
    case 'wealth-spirit':
      return formatCompassPoint(spirits.wealthDirection);
  }
}
