import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { ListCard } from './Card';
import { GuideRow } from './GuideRow';
import { SectionTitle } from './SectionTitle';
import { useStrings } from './useLanguage';
import type { IsoDate } from '../domain/calendar/isoDate';
import { dateFormats } from '../i18n/dates/dateFormats';
import { worshipStrings } from '../i18n/strings/worship';

interface RiteLinksProps {
  guideIds: readonly string[];
  /** Undefined when the rite has no further date in the supported range. */
  date: IsoDate | undefined;
}

/** A section of links to guides and to the shopping list of `date`. */
export function RiteLinks({ guideIds, date }: RiteLinksProps): ReactNode {
  const navigation = useNavigation();
  const strings = useStrings(worshipStrings);
  const format = useStrings(dateFormats);
  return (
    <>
      <SectionTitle text={strings.howToWorship} />
      <ListCard>
        {guideIds.map((guideId) => (
          <GuideRow key={guideId} guideId={guideId} date={date} />
        ))}
      </ListCard>
      {date !== undefined && (
        <Button
          icon={ShoppingBasket}
          label={strings.formatShoppingList(format.formatMonthDay(date))}
          onPress={() => navigation.navigate('Shopping', { date })}
        />
      )}
    </>
  );
}
