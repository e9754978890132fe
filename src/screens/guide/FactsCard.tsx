import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import Flame from 'lucide-react-native/icons/flame';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Guide } from '../../content/guide';
import { guideStrings } from '../../i18n/strings/guide';
import { ListCard } from '../../ui/Card';
import { CardText } from '../../ui/CardText';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useIsRowStacked } from '../../ui/useIsRowStacked';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

export const FACT_NAMES = ['time', 'location', 'facing', 'incense'] as const;

const FACT_ICONS = { time: Clock, location: MapPin, facing: Compass, incense: Flame };
/** Aligns the values, whose labels differ in width in English. At text scale 1. */
const MIN_LABEL_WIDTHS = { 'zh-TW': 0, en: 100 };

export function FactsCard({ guide }: { guide: Guide }): ReactNode {
  const language = useLanguage();
  const { facts } = useStrings(guideStrings);
  const { textScale } = useTheme();
  const isStacked = useIsRowStacked();
  return (
    <ListCard>
      {FACT_NAMES.map((name) => (
        <View key={name} accessible style={[styles.fact, !isStacked && styles.inlineFact]}>
          <View style={[styles.label, { minWidth: MIN_LABEL_WIDTHS[language] * textScale }]}>
            <Icon source={FACT_ICONS[name]} color="accent" />
            <Text color="textSecondary">{facts[name]}</Text>
          </View>
          <CardText text={guide[name][language]} isBold />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: 10 },
  inlineFact: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
