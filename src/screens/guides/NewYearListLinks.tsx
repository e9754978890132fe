import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '../../i18n/strings/common';
import { guidesStrings } from '../../i18n/strings/guides';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Pressable } from '../../ui/Pressable';
import { Seal } from '../../ui/Seal';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

interface NewYearListLinkProps {
  onPress: () => void;
}

export function NewYearListRow({ onPress }: NewYearListLinkProps): ReactNode {
  const strings = useStrings(guidesStrings);
  return (
    <ListRow
      leading={<Seal character={strings.newYearListSeal} />}
      title={strings.newYearListTitle}
      subtitle={strings.newYearListSummary}
      trailingIcon={ShoppingBasket}
      onPress={onPress}
    />
  );
}

/** The prominent form of NewYearListRow. */
export function NewYearListCard({ onPress }: NewYearListLinkProps): ReactNode {
  const { newYearListTitle, newYearListSummary } = useStrings(guidesStrings);
  const { joinPhrases } = useStrings(commonStrings);
  const { isLargeText } = useTheme();
  return (
    <Pressable label={joinPhrases([newYearListTitle, newYearListSummary])} onPress={onPress}>
      <Card tone="primary" style={styles.card}>
        {!isLargeText && <Icon source={ShoppingBasket} color="secondary" size={40} />}
        <View style={styles.texts}>
          <Text variant="sectionTitle" color="secondary" maxFontSize={34}>
            {newYearListTitle}
          </Text>
          <Text variant="caption" color="onPrimary">
            {newYearListSummary}
          </Text>
        </View>
        <Icon source={ChevronRight} color="onPrimary" size={20} />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: 12 },
  texts: { flex: 1 },
});
