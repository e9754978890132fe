import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsDayStacked } from './useIsDayStacked';
import { getTermText } from '../../content/terms';
import type { AlmanacDay } from '../../domain/almanac/almanacDay';
import { isAuspiciousMarker } from '../../domain/almanac/markers';
import type { TermId } from '../../domain/almanac/termIds';
import { almanacStrings } from '../../i18n/strings/almanac';
import { commonStrings } from '../../i18n/strings/common';
import { todayStrings } from '../../i18n/strings/today';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Pressable } from '../../ui/Pressable';
import { TermChip } from '../../ui/TermChip';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useOpenTerm } from '../../ui/useOpenTerm';

interface DayFact {
  termId: TermId;
  title: string;
  gloss: string;
}

/** The clash, its direction and the day officer, then the day's markers. */
export function DayFactsCard({ day }: { day: AlmanacDay }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(todayStrings);
  const almanac = useStrings(almanacStrings);
  const { joinPhrases } = useStrings(commonStrings);
  const openTerm = useOpenTerm(day.gregorianDate);
  const isStacked = useIsDayStacked() || language === 'en';

  const officer = getTermText(day.dayOfficer, language);
  const facts: DayFact[] = [
    {
      termId: 'clash',
      title: almanac.formatClash(day.clashAnimal),
      gloss: almanac.formatClashAges(day.clashAges),
    },
    {
      termId: 'direction',
      title: almanac.formatClashDirection(day.clashDirection),
      gloss: strings.formatDirectionGloss(almanac.directions[day.clashDirection]),
    },
    { termId: day.dayOfficer, title: almanac.formatOfficer(officer.label), gloss: officer.gloss },
  ];

  return (
    <Card style={[styles.card, isStacked && styles.stackedCard]}>
      <View style={!isStacked && styles.columns}>
        {facts.map(({ termId, title, gloss }, index) => (
          <Fragment key={termId}>
            {index > 0 && <Divider isVertical={!isStacked} />}
            <Pressable
              label={joinPhrases([title, gloss])}
              onPress={() => openTerm(termId)}
              style={isStacked ? styles.stackedFact : styles.fact}
            >
              <Text variant="sectionTitle">{title}</Text>
              <Text variant="caption" color="textSecondary">
                {gloss}
              </Text>
            </Pressable>
          </Fragment>
        ))}
      </View>
      {day.markers.length > 0 && (
        <View style={[styles.markers, isStacked && styles.stackedMarkers]}>
          {day.markers.map((markerId) => (
            <TermChip
              key={markerId}
              title={getTermText(markerId, language).label}
              gloss={getTermText(markerId, language).gloss}
              tone={isAuspiciousMarker(markerId) ? 'accent' : 'ink'}
              onPress={() => openTerm(markerId)}
              style={styles.marker}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 12 },
  stackedCard: { paddingVertical: 4 },
  columns: { flexDirection: 'row' },
  fact: { flex: 1, alignItems: 'center' },
  stackedFact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingVertical: 8,
  },
  markers: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  stackedMarkers: { paddingBottom: 12 },
  marker: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 8 },
});
