import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AlmanacDay } from '../../domain/almanac/almanacDay';
import { findHourBranch } from '../../domain/almanac/hours';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { almanacStrings } from '../../i18n/strings/almanac';
import { commonStrings } from '../../i18n/strings/common';
import { todayStrings } from '../../i18n/strings/today';
import { useDevice } from '../../store/useDevice';
import { RADIUS } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { Pressable } from '../../ui/Pressable';
import { RoundBadge } from '../../ui/RoundBadge';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useOpenTerm } from '../../ui/useOpenTerm';
import { useTheme } from '../../ui/useTheme';
import { useTone } from '../../ui/useTone';

interface HoursSectionProps {
  day: AlmanacDay;
  isToday: boolean;
}

export function HoursSection({ day, isToday }: HoursSectionProps): ReactNode {
  const language = useLanguage();
  const strings = useStrings(todayStrings);
  const almanac = useStrings(almanacStrings);
  const { joinPhrases } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const { textScale } = useTheme();
  const { tintStyle } = useTone('accent');
  const openTerm = useOpenTerm(day.gregorianDate);
  const currentBranch = useDevice((state) => (isToday ? findHourBranch(state.taiwanHour) : null));

  return (
    <>
      <SectionTitle text={strings.hoursTitle} />
      <Card style={styles.card}>
        {day.hours.map(({ branch, auspicious }, branchIndex) => {
          const name = almanac.formatHourName(branch);
          const clockTimes = format.formatDoubleHour(branchIndex);
          const ratingKey = auspicious ? 'auspicious' : 'inauspicious';
          const isCurrent = branch === currentBranch;
          return (
            <Pressable
              key={branch}
              label={joinPhrases([
                name,
                clockTimes,
                almanac[ratingKey],
                ...(isCurrent ? [strings.now] : []),
              ])}
              onPress={() => openTerm('hours')}
              style={[styles.row, isCurrent && tintStyle]}
            >
              <View style={styles.texts}>
                <Text variant="sectionTitle">{name}</Text>
                <Text color="textSecondary" maxFontSize={28}>
                  {clockTimes}
                </Text>
                {isCurrent && (
                  <Text variant="label" color="accent">
                    {strings.now}
                  </Text>
                )}
              </View>
              {language === 'en' ? (
                <Text variant="caption" color={auspicious ? 'accent' : 'text'} isBold={auspicious}>
                  {almanac[ratingKey]}
                </Text>
              ) : (
                <RoundBadge
                  character={almanac[ratingKey]}
                  variant={auspicious ? 'accent' : 'outlined'}
                  diameter={Math.round(16 + 18 * textScale)}
                />
              )}
            </Pressable>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.chip,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
});
