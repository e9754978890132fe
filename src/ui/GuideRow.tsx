import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import { ListRow } from './ListRow';
import { Seal } from './Seal';
import { useLanguage } from './useLanguage';
import { getGuide } from '../content/guides';
import type { IsoDate } from '../domain/calendar/isoDate';

interface GuideRowProps extends Pick<ComponentProps<typeof ListRow>, 'subtitle' | 'pill'> {
  guideId: string;
  /** The day of the rite, for the prayer. */
  date?: IsoDate;
}

/** A ListRow that opens a guide. `subtitle` defaults to the guide's summary. */
export function GuideRow({ guideId, date, subtitle, pill }: GuideRowProps): ReactNode {
  const navigation = useNavigation();
  const language = useLanguage();
  const { seal, title, summary } = getGuide(guideId);
  return (
    <ListRow
      leading={<Seal character={seal} />}
      title={title[language]}
      subtitle={subtitle ?? summary[language]}
      pill={pill}
      onPress={() => navigation.navigate('Guide', { guideId, date })}
    />
  );
}
