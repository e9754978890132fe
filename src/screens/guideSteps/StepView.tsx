import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Guide } from '../../content/guide';
import { getItemAt } from '../../domain/arrays';
import type { IsoDate } from '../../domain/calendar/isoDate';
import { guideStrings } from '../../i18n/strings/guide';
import { guideStepsStrings } from '../../i18n/strings/guideSteps';
import { RADIUS } from '../../theme/metrics';
import { getFittingFontSize, getFontStyle, getLineFittingFontSize } from '../../theme/typography';
import { Card } from '../../ui/Card';
import { CardText } from '../../ui/CardText';
import { PrayerCard } from '../../ui/PrayerCard';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useCardContentWidth, useContentWidth } from '../../ui/useContentWidth';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

interface StepViewProps {
  guide: Guide;
  stepIndex: number;
  date: IsoDate;
}

/** The text scale that makes body text readable at arm's length: 26 points. */
const MIN_TEXT_SCALE = 1.45;

/** One step in large type, with the prayers that are said during it. */
export function StepView({ guide, stepIndex, date }: StepViewProps): ReactNode {
  const language = useLanguage();
  const strings = useStrings(guideStepsStrings);
  const { prayersTitle, anyLanguage } = useStrings(guideStrings);
  const { colors, textScale } = useTheme();
  const { title, detail } = getItemAt(guide.steps, stepIndex);
  const prayers = guide.prayers.filter(({ stepNumber }) => stepNumber === stepIndex + 1);
  const cardWidth = useCardContentWidth();
  const progressText = strings.formatProgress(stepIndex + 1, guide.steps.length);
  const magnification = Math.max(MIN_TEXT_SCALE / textScale, 1.2);
  const detailStyle = getFontStyle('body', textScale * magnification, {
    maxFontSize: getFittingFontSize(detail[language], useContentWidth() - 8),
  });
  return (
    <>
      <Card tone="primary" style={styles.card}>
        <View aria-hidden style={styles.progress}>
          {guide.steps.map((_step, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                { backgroundColor: colors.secondary },
                index > stepIndex && styles.laterSegment,
              ]}
            />
          ))}
        </View>
        <Text
          color="secondary"
          isBold
          maxFontSize={getLineFittingFontSize(progressText, cardWidth)}
        >
          {progressText}
        </Text>
        <CardText
          text={title[language]}
          variant={language === 'en' ? 'screenTitle' : 'display'}
          color="onPrimary"
          role="heading"
        />
      </Card>
      <Text style={[detailStyle, styles.detail]}>{detail[language]}</Text>
      {prayers.length > 0 && (
        <>
          <SectionTitle text={prayersTitle} />
          {prayers.map((prayer, index) => (
            <PrayerCard key={index} prayer={prayer} date={date} magnification={magnification} />
          ))}
          <Text color="textSecondary">{anyLanguage}</Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 20 },
  progress: { flexDirection: 'row', gap: 4, marginBottom: 12 },
  segment: { flex: 1, height: 8, borderRadius: RADIUS.round },
  laterSegment: { opacity: 0.25 },
  detail: { paddingHorizontal: 4 },
});
