import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEventText } from '../../content/events';
import { listGuideIds } from '../../domain/worship/eventGuides';
import type { WorshipDay } from '../../domain/worship/worshipDays';
import { commonStrings } from '../../i18n/strings/common';
import { worshipStrings } from '../../i18n/strings/worship';
import { Button } from '../../ui/Button';
import { Headline } from '../../ui/Headline';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';

interface WorshipDayBlockProps {
  worshipDay: WorshipDay;
  heading: string;
  /** The names of the day's other events; empty when it has none. */
  sameDayNames: string;
  isFeastBeforeTouya: boolean;
  onOpenEvents: () => void;
}

/** The top of the WorshipCard on a worship day: the lead event, its guide and its shopping list. */
export function WorshipDayBlock(props: WorshipDayBlockProps): ReactNode {
  const { worshipDay, heading, sameDayNames, isFeastBeforeTouya, onOpenEvents } = props;
  const { date, primaryEvents } = worshipDay;
  const navigation = useNavigation();
  const strings = useStrings(worshipStrings);
  const { joinPhrases } = useStrings(commonStrings);
  const { shortName, action } = getEventText(primaryEvents[0].id, useLanguage());
  const linkText = sameDayNames === '' ? strings.openEvent : strings.formatSameDay(sameDayNames);

  /** Opens the guide when the day has only one, and the list of its guides otherwise. */
  function openGuides(): void {
    const [guideId, ...otherGuideIds] = listGuideIds(primaryEvents);
    if (guideId && otherGuideIds.length === 0) navigation.navigate('Guide', { guideId, date });
    else navigation.navigate('DayEvents', { date });
  }

  return (
    <View style={styles.block}>
      <Pressable label={joinPhrases([heading, shortName, action, linkText])} onPress={onOpenEvents}>
        <Headline heading={heading} title={shortName} subtitle={action} />
        <View style={styles.link}>
          <Text variant="caption" color="secondary">
            {linkText}
          </Text>
          <Icon source={ChevronRight} color="secondary" size={16} />
        </View>
      </Pressable>
      {isFeastBeforeTouya && (
        <Text variant="caption" color="onPrimary">
          {strings.feastBeforeTouyaNote}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          variant="gold"
          icon={BookOpen}
          label={strings.howToWorship}
          onPress={openGuides}
          style={styles.button}
        />
        <Button
          variant="goldOutlined"
          icon={ShoppingBasket}
          label={strings.whatToBuy}
          onPress={() => navigation.navigate('Shopping', { date })}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6, paddingBottom: 12 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  // The buttons stack when their labels do not fit side by side.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingHorizontal: 8 },
});
