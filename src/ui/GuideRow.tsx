import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import { ListRow } from './ListRow';
import { Seal } from './Seal';
import { useLanguage } from './useLanguage';
import { getGuide } from '../content/guides';
import type { IsoDate } from '../domain/calendar/isoDate';

interface GuideRowProps extends Pick<ComponentProps<typeof ListRow>, 'subtitle' | 'pill'> {
  guideId: string;
  title?: string;
  /** The day of the rite, for the prayer. */
  date?: IsoDate;
}

/** A ListRow that opens a guide. `title` and `subtitle` default to the guide's own. */
export function GuideRow({ guideId, date, title, subtitle, pill }: GuideRowProps): ReactNode {
  const navigation = useNavigation();
  const language = useLanguage();
  const guide = getGuide(guideId);
  return (
    <ListRow
      leading={<Seal character={guide.seal} />}
      title={title ?? guide.title[language]}
      subtitle={subtitle ?? guide.summary[language]}
      pill={pill}
      onPress={() => navigation.navigate('Guide', { guideId, date })}
    />
  );
}
