import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShoppingText } from './ShoppingText';
import { getGuide } from '../../content/guides';
import { shoppingStrings } from '../../i18n/strings/shopping';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { useCardContentWidth } from '../../ui/useContentWidth';
import { useLanguage, useStrings } from '../../ui/useLanguage';

/** Includes the gap to the text. */
const CHEVRON_WIDTH = 40;

/** Links to the own shopping list of each of `guideIds`. */
export function RelatedRites({ guideIds }: { guideIds: string[] }): ReactNode {
  const navigation = useNavigation();
  const strings = useStrings(shoppingStrings);
  const language = useLanguage();
  const textWidth = useCardContentWidth() - CHEVRON_WIDTH;
  return (
    <View style={styles.section}>
      <ShoppingText
        text={strings.relatedTitle}
        availableWidth={textWidth}
        variant="screenTitle"
        role="heading"
      />
      <ListCard>
        {guideIds.map((guideId) => {
          const title = getGuide(guideId).title[language];
          return (
            <Pressable
              key={guideId}
              label={title}
              onPress={() => navigation.dispatch(StackActions.push('Shopping', { guideId }))}
              style={styles.row}
            >
              <ShoppingText text={title} availableWidth={textWidth} />
              <Icon source={ChevronRight} color="textSecondary" size={24} />
            </Pressable>
          );
        })}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingTop: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingVertical: 12,
  },
});
