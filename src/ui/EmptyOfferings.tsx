import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { useStrings } from './useLanguage';
import { offeringStrings } from '../i18n/strings/offerings';

/** Replaces the list of a guide whose items are all hidden. */
export function EmptyOfferings({ guideId }: { guideId: string }): ReactNode {
  const navigation = useNavigation();
  const strings = useStrings(offeringStrings);
  return (
    <EmptyState
      icon={ShoppingBasket}
      title={strings.emptyTitle}
      message={strings.emptyMessage}
      action={{
        label: strings.editList,
        onPress: () => navigation.navigate('OfferingEditor', { guideId }),
      }}
    />
  );
}
