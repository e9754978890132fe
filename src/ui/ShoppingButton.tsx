import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useMemo, type ReactNode } from 'react';

import { Button } from './Button';
import { useCardContentWidth } from './useContentWidth';
import { useLanguage, useStrings } from './useLanguage';
import { useTheme } from './useTheme';
import { commonStrings } from '../i18n/strings/common';
import { offeringStrings } from '../i18n/strings/offerings';
import { useRemainingCount } from '../store/offeringChecks';
import { useOfferingItems } from '../store/offeringItems';
import { getFontSize, getLineFittingFontSize } from '../theme/typography';

const ICON_WIDTH = 28;

/** Opens a guide's list in shopping mode. The count is omitted where large text cannot fit it. */
export function ShoppingButton({ guideId }: { guideId: string }): ReactNode {
  const navigation = useNavigation();
  const strings = useStrings(offeringStrings);
  const { joinFacts } = useStrings(commonStrings);
  const { isLargeText, textScale } = useTheme();
  const labelWidth = useCardContentWidth() - ICON_WIDTH;
  const guideIds = useMemo(() => [guideId], [guideId]);
  const items = useOfferingItems(guideIds, useLanguage());
  const remainingCount = useRemainingCount(items);

  const longestLabel = joinFacts([strings.shoppingMode, strings.formatRemaining(items.length)]);
  const hasRoomForCount =
    !isLargeText ||
    getLineFittingFontSize(longestLabel, labelWidth) >= getFontSize('body', textScale);
  const status = remainingCount === 0 ? strings.finished : strings.formatRemaining(remainingCount);
  const showsStatus = items.length > 0 && hasRoomForCount;
  return (
    <Button
      label={showsStatus ? joinFacts([strings.shoppingMode, status]) : strings.shoppingMode}
      icon={ShoppingBasket}
      onPress={() => navigation.navigate('Shopping', { guideId })}
    />
  );
}
