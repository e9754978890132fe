import type { ReactNode } from 'react';

import { getTermText } from '../../content/terms';
import type { AlmanacDay } from '../../domain/almanac/almanacDay';
import { SPIRIT_IDS } from '../../domain/almanac/daySpirits';
import { formatSpiritPosition } from '../../i18n/formatSpiritPosition';
import { todayStrings } from '../../i18n/strings/today';
import { ListCard } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useOpenTerm } from '../../ui/useOpenTerm';
import { ValueRow } from '../../ui/ValueRow';

export function SpiritsSection({ day }: { day: AlmanacDay }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(todayStrings);
  const openTerm = useOpenTerm(day.gregorianDate);
  return (
    <>
      <SectionTitle text={strings.spiritsTitle} />
      <ListCard>
        {SPIRIT_IDS.map((spiritId) => (
          <ValueRow
            key={spiritId}
            name={getTermText(spiritId, language).label}
            gloss={getTermText(spiritId, language).gloss}
            value={formatSpiritPosition(spiritId, day, language)}
            onPress={() => openTerm(spiritId)}
          />
        ))}
      </ListCard>
    </>
  );
}
