import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSharedList } from './formatSharedList';
import type { ShoppingList } from './useShoppingList';
import { offeringStrings } from '../../i18n/strings/offerings';
import { shoppingStrings } from '../../i18n/strings/shopping';
import { useServices, useStores } from '../../store/appContext';
import { listRemainingItems, useOfferingChecks } from '../../store/offeringChecks';
import { getFontSize, getLineFittingFontSize } from '../../theme/typography';
import { Button } from '../../ui/Button';
import { TickResetButton } from '../../ui/TickResetButton';
import { useContentWidth } from '../../ui/useContentWidth';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';
import type { TickReset } from '../../ui/useTickReset';

interface ShoppingActionsProps {
  list: ShoppingList;
  tickReset: TickReset;
}

const BUTTON_GAP = 8;
/** A Button's padding, border and icon. */
const BUTTON_CHROME_WIDTH = 52;

/** Two buttons that always fit on one line, so that the footer's height never changes. */
export function ShoppingActions({ list, tickReset }: ShoppingActionsProps): ReactNode {
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { offeringChecks } = useStores().persistent;
  const language = useLanguage();
  const { share, done } = useStrings(shoppingStrings);
  const { reset } = useStrings(offeringStrings);
  const { textScale } = useTheme();
  const labelWidth = (useContentWidth() - BUTTON_GAP) / 2 - BUTTON_CHROME_WIDTH;
  const isCompact =
    getLineFittingFontSize(reset.label, labelWidth) < getFontSize('body', textScale);
  const isFinished = useOfferingChecks(
    (checks) => listRemainingItems(checks, list.items).length === 0,
  );

  function shareRemainingItems(): void {
    const remainingItems = listRemainingItems(offeringChecks.getState().records, list.items);
    sharing.shareText(formatSharedList(list, remainingItems, language));
  }

  const mainAction = isFinished
    ? { ...done, icon: Check, onPress: () => navigation.goBack() }
    : { ...share, icon: Share2, onPress: shareRemainingItems };
  return (
    <View style={styles.row}>
      <TickResetButton
        guideIds={list.guideIds}
        tickReset={tickReset}
        isCompact={isCompact}
        style={styles.button}
      />
      <Button
        label={isCompact ? mainAction.shortLabel : mainAction.label}
        icon={isCompact ? undefined : mainAction.icon}
        onPress={mainAction.onPress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: BUTTON_GAP },
  button: { flex: 1 },
});
