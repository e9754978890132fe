import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GuideStep } from '../../content/guide';
import { guideStrings } from '../../i18n/strings/guide';
import { ListCard } from '../../ui/Card';
import { CardText } from '../../ui/CardText';
import { RoundBadge } from '../../ui/RoundBadge';
import { SectionTitle } from '../../ui/SectionTitle';
import { useIsRowStacked } from '../../ui/useIsRowStacked';
import { useLanguage, useStrings } from '../../ui/useLanguage';

interface StepsSectionProps {
  steps: GuideStep[];
}

const BADGE_DIAMETER = 34;
const BADGE_GAP = 12;
const TITLE_INDENT = BADGE_DIAMETER + BADGE_GAP;

export function StepsSection({ steps }: StepsSectionProps): ReactNode {
  const language = useLanguage();
  const strings = useStrings(guideStrings);
  const isStacked = useIsRowStacked();
  const detailIndent = isStacked ? 0 : TITLE_INDENT;
  return (
    <>
      <SectionTitle text={strings.stepsTitle} />
      <ListCard>
        {steps.map(({ title, detail }, index) => (
          <View key={index} accessible style={styles.step}>
            <View style={styles.titleRow}>
              <RoundBadge
                character={String(index + 1)}
                variant="accent"
                diameter={BADGE_DIAMETER}
              />
              <CardText text={title[language]} indent={TITLE_INDENT} variant="rowTitle" />
            </View>
            <CardText
              text={detail[language]}
              indent={detailIndent}
              color="textSecondary"
              style={{ marginLeft: detailIndent }}
            />
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: BADGE_GAP },
});
