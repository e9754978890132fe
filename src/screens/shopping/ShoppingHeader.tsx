import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RemainingCounter } from './RemainingCounter';
import type { ShoppingList } from './useShoppingList';
import { commonStrings } from '../../i18n/strings/common';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useIsRowStacked } from '../../ui/useIsRowStacked';
import { useStrings } from '../../ui/useLanguage';

export function ShoppingHeader({ list }: { list: ShoppingList }): ReactNode {
  const navigation = useNavigation();
  const { close } = useStrings(commonStrings);
  const isStacked = useIsRowStacked();
  const closeProps = { label: close, icon: X, onPress: () => navigation.goBack() };
  return (
    <>
      <View style={styles.titleRow}>
        <Text variant="sectionTitle" role="heading" maxFontSize={30} style={styles.title}>
          {list.title}
        </Text>
        {isStacked ? <IconButton {...closeProps} /> : <Button variant="pill" {...closeProps} />}
      </View>
      {list.items.length > 0 && <RemainingCounter items={list.items} />}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
