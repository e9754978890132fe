import type { ReactNode } from 'react';

import type { AlmanacDay } from '../../domain/almanac/almanacDay';
import { listTaiSuiYears } from '../../domain/almanac/taiSui';
import { almanacStrings } from '../../i18n/strings/almanac';
import { todayStrings } from '../../i18n/strings/today';
import { ListCard } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';
import { useOpenTerm } from '../../ui/useOpenTerm';
import { ValueRow } from '../../ui/ValueRow';

export function TaiSuiSection({ day }: { day: AlmanacDay }): ReactNode {
  const strings = useStrings(todayStrings);
  const almanac = useStrings(almanacStrings);
  const openTerm = useOpenTerm();
  return (
    <>
      <SectionTitle text={strings.taiSuiTitle} />
      <ListCard>
        {listTaiSuiYears(day).map(({ lunarYear, ganzhiYear, animals }) => (
          <ValueRow
            key={lunarYear}
            name={almanac.formatYearName(ganzhiYear, animals[0])}
            gloss={lunarYear > day.lunarYear ? strings.comingLunarYear : undefined}
            value={strings.formatTaiSuiAnimals(animals.map((animal) => almanac.animals[animal]))}
            onPress={() => openTerm('tai-sui')}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary" isCentered>
        {strings.taiSuiNote}
      </Text>
    </>
  );
}
