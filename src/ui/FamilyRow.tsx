import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FactLine } from './FactLine';
import { FamilyDateBadge } from './FamilyDateBadge';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useCardContentWidth } from './useContentWidth';
import { useIsRowStacked } from './useIsRowStacked';
import { useStrings } from './useLanguage';
import type { Tone } from './useTone';
import type { FamilyDate } from '../domain/reminders/familyDate';
import { insertWordBreaks } from '../i18n/insertWordBreaks';
import { commonStrings } from '../i18n/strings/common';
import { getFittingFontSize } from '../theme/typography';

interface FamilyRowProps {
  familyDate: FamilyDate;
  /** Beside the name. It is never red for a death anniversary. */
  pill?: { text: string; tone: Tone };
  /** Below the name, in ink. */
  headline?: string;
  /** Each inner array is one line of facts. */
  factLines: string[][];
}

/** The width of the badge, the chevron and their gaps. */
const DECORATION_WIDTH = 96;

/** A family date's badge, name and details in a ListCard. Opens the editor. */
export function FamilyRow({ familyDate, pill, headline, factLines }: FamilyRowProps): ReactNode {
  const navigation = useNavigation();
  const { joinPhrases } = useStrings(commonStrings);
  const isStacked = useIsRowStacked();
  const cardWidth = useCardContentWidth();

  const { id, kind, name, lunarYear } = familyDate;
  const title = insertWordBreaks(name);
  const titleWidth = cardWidth - DECORATION_WIDTH;
  const detailsWidth = isStacked ? cardWidth : titleWidth;
  const phrases = [name, pill?.text, headline, ...factLines.flat()];
  const details = (
    <View>
      {headline !== undefined && <FactLine facts={[headline]} availableWidth={detailsWidth} />}
      {factLines.map((facts, index) => (
        <FactLine
          key={index}
          facts={facts}
          availableWidth={detailsWidth}
          variant="caption"
          color="textSecondary"
        />
      ))}
    </View>
  );

  return (
    <Pressable
      label={joinPhrases(phrases.filter((phrase) => phrase !== undefined))}
      onPress={() => navigation.navigate('FamilyDateEditor', { familyDateId: id })}
      style={styles.row}
    >
      <View style={styles.columns}>
        <FamilyDateBadge kind={kind} lunarYear={lunarYear} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text variant="rowTitle" maxFontSize={getFittingFontSize(title, titleWidth)}>
              {title}
            </Text>
            {pill && (
              <Pill text={pill.text} tone={kind === 'deathAnniversary' ? 'ink' : pill.tone} />
            )}
          </View>
          {!isStacked && details}
        </View>
        <Icon source={ChevronRight} color="textSecondary" size={20} />
      </View>
      {isStacked && details}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingVertical: 12 },
  columns: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, marginLeft: 12, marginRight: 8 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
