import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { guideStepsStrings } from '../../i18n/strings/guideSteps';
import { Card } from '../../ui/Card';
import { CardText } from '../../ui/CardText';
import { Censer } from '../../ui/Censer';
import { useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

/** The fire-safety advice comes first, so that it is visible without scrolling. */
export function FinishedView(): ReactNode {
  const strings = useStrings(guideStepsStrings);
  const { isLargeText } = useTheme();
  return (
    <>
      <Card>
        <CardText text={strings.finishedAdvice} variant="rowTitle" />
      </Card>
      <Card tone="primary" style={styles.card}>
        {!isLargeText && <Censer size={144} />}
        <CardText
          text={strings.finishedTitle}
          variant="display"
          color="onPrimary"
          role="heading"
          isCentered
        />
        <CardText text={strings.finishedWish} variant="sectionTitle" color="secondary" isCentered />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: 4, paddingVertical: 32 } });
