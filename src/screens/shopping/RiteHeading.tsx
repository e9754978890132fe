import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rite } from './rites';
import { ShoppingText } from './ShoppingText';
import { getGuide } from '../../content/guides';
import { getWeekday } from '../../domain/calendar/isoDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { commonStrings } from '../../i18n/strings/common';
import { shoppingStrings } from '../../i18n/strings/shopping';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { IconButton } from '../../ui/IconButton';
import { useContentWidth } from '../../ui/useContentWidth';
import { useLanguage, useStrings } from '../../ui/useLanguage';

interface RiteHeadingProps extends Rite {
  isEmpty: boolean;
}

const BUTTON_GAP = 8;

export function RiteHeading({ guideId, date, isEmpty }: RiteHeadingProps): ReactNode {
  const navigation = useNavigation();
  const strings = useStrings(shoppingStrings);
  const format = useStrings(dateFormats);
  const { joinFacts } = useStrings(commonStrings);
  const title = getGuide(guideId).title[useLanguage()];
  const textWidth = useContentWidth() - MIN_TARGET_SIZE - BUTTON_GAP;
  const details = [
    date && joinFacts([format.formatMonthDay(date), format.formatShortWeekday(getWeekday(date))]),
    isEmpty && strings.emptySection,
  ].filter((detail) => typeof detail === 'string');
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <ShoppingText
          text={title}
          availableWidth={textWidth}
          variant="screenTitle"
          color="accent"
          role="heading"
        />
        {details.map((detail) => (
          <ShoppingText
            key={detail}
            text={detail}
            availableWidth={textWidth}
            color="textSecondary"
          />
        ))}
      </View>
      <IconButton
        label={strings.formatEditGuide(title)}
        icon={Pencil}
        onPress={() => navigation.navigate('OfferingEditor', { guideId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: BUTTON_GAP, paddingTop: 8 },
  texts: { flex: 1 },
});
