import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '../../i18n/strings/common';
import { offeringStrings } from '../../i18n/strings/offerings';
import { shoppingStrings } from '../../i18n/strings/shopping';
import { useRemainingCount } from '../../store/offeringChecks';
import type { OfferingItem } from '../../store/offeringItems';
import { RADIUS } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { Censer } from '../../ui/Censer';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

/** The same in both states, so that the last tick does not move the rows. */
const COUNTER_HEIGHT = 88;
const MAX_WORD_FONT_SIZE = 32;

interface CountProps {
  remainingCount: number;
  itemCount: number;
}

function Progress(props: CountProps): ReactNode {
  const { remainingCount, itemCount } = props;
  const { prefix, suffix } = useStrings(shoppingStrings).counter;
  const { colors, isHighContrast, tintBorderWidth } = useTheme();
  const tickedPercent = (100 * (itemCount - remainingCount)) / itemCount;
  return (
    <>
      <View style={styles.countRow}>
        {prefix !== '' && (
          <Text variant="screenTitle" maxFontSize={MAX_WORD_FONT_SIZE}>
            {prefix}
          </Text>
        )}
        <Text variant="dayNumber" color="accent" maxFontSize={58}>
          {remainingCount}
        </Text>
        <Text variant="screenTitle" maxFontSize={MAX_WORD_FONT_SIZE}>
          {suffix}
        </Text>
      </View>
      <View
        style={[
          styles.track,
          { backgroundColor: isHighContrast ? colors.background : colors.border },
          { borderColor: colors.border, borderWidth: tintBorderWidth },
        ]}
      >
        <View
          style={[styles.fill, { width: `${tickedPercent}%`, backgroundColor: colors.accent }]}
        />
      </View>
    </>
  );
}

function FinishedCard(): ReactNode {
  const { finished } = useStrings(offeringStrings);
  const { finishedMessage } = useStrings(shoppingStrings);
  return (
    <Card tone="primary" style={styles.finishedCard}>
      <View style={styles.finishedTexts}>
        <Text variant="screenTitle" color="secondary" maxFontSize={30}>
          {finished}
        </Text>
        <Text color="onPrimary" maxFontSize={20}>
          {finishedMessage}
        </Text>
      </View>
      <Censer size={68} />
    </Card>
  );
}

function CounterContent(props: CountProps): ReactNode {
  return props.remainingCount === 0 ? <FinishedCard /> : <Progress {...props} />;
}

/** A copy of the RemainingCounter that a screen reader skips. `items` must not be empty. */
export function RepeatedCounter({ items }: { items: OfferingItem[] }): ReactNode {
  const remainingCount = useRemainingCount(items);
  return (
    <View aria-hidden style={styles.counter}>
      <CounterContent remainingCount={remainingCount} itemCount={items.length} />
    </View>
  );
}

/** Displays and announces how many of `items` are not ticked. `items` must not be empty. */
export function RemainingCounter({ items }: { items: OfferingItem[] }): ReactNode {
  const { finished, formatRemaining } = useStrings(offeringStrings);
  const { finishedMessage } = useStrings(shoppingStrings);
  const { joinPhrases } = useStrings(commonStrings);
  const remainingCount = useRemainingCount(items);
  const label =
    remainingCount === 0
      ? joinPhrases([finished, finishedMessage])
      : formatRemaining(remainingCount);
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={items.length}
      aria-valuenow={items.length - remainingCount}
      style={styles.counter}
    >
      <CounterContent remainingCount={remainingCount} itemCount={items.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { height: COUNTER_HEIGHT, justifyContent: 'space-between' },
  countRow: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  track: { height: 12, marginBottom: 4, borderRadius: RADIUS.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.round },
  finishedCard: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  finishedTexts: { flex: 1 },
});
