import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { RelatedRites } from './RelatedRites';
import { RepeatedCounter } from './RemainingCounter';
import type { ShoppingList } from './useShoppingList';
import { commonStrings } from '../../i18n/strings/common';
import { offeringStrings } from '../../i18n/strings/offerings';
import { shoppingStrings } from '../../i18n/strings/shopping';
import { Button } from '../../ui/Button';
import { EmptyOfferings } from '../../ui/EmptyOfferings';
import { EmptyState } from '../../ui/EmptyState';
import { useStrings } from '../../ui/useLanguage';
import { useScrollingHeader } from '../../ui/useScrollingHeader';

/**
 * What follows the rows: the counter again if it scrolls away with the header, an empty state or
 * the edit button, then the related rites.
 */
export function ShoppingListFooter({ list }: { list: ShoppingList }): ReactNode {
  const { guideIds, items, sections, relatedGuideIds } = list;
  const navigation = useNavigation();
  const strings = useStrings(shoppingStrings);
  const { editList } = useStrings(offeringStrings);
  const { back } = useStrings(commonStrings);
  const isHeaderScrolling = Boolean(useScrollingHeader());
  const [firstGuideId] = guideIds;

  if (firstGuideId === undefined) {
    return (
      <EmptyState
        icon={CalendarCheck}
        title={strings.noRitesTitle}
        message={strings.noRitesMessage}
        action={{ label: back, onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <>
      {items.length > 0 && isHeaderScrolling && <RepeatedCounter items={items} />}
      {items.length === 0 && <EmptyOfferings guideId={firstGuideId} />}
      {items.length > 0 && sections.length === 0 && (
        <Button
          variant="outlined"
          label={editList}
          icon={Pencil}
          onPress={() => navigation.navigate('OfferingEditor', { guideId: firstGuideId })}
        />
      )}
      {relatedGuideIds.length > 0 && <RelatedRites guideIds={relatedGuideIds} />}
    </>
  );
}
