import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';
import { useLanguage, useStrings } from './useLanguage';
import { useTheme } from './useTheme';
import type { TickReset } from './useTickReset';
import { getGuide } from '../content/guides';
import { commonStrings } from '../i18n/strings/common';
import { offeringStrings } from '../i18n/strings/offerings';

/** Offers to start again when ticks are over 7 days old, and renders nothing otherwise. */
export function StaleTicksPrompt({ tickReset }: { tickReset: TickReset }): ReactNode {
  const { staleGuideIds, keepStaleTicks, resetTicks } = tickReset;
  const strings = useStrings(offeringStrings);
  const { joinItems } = useStrings(commonStrings);
  const language = useLanguage();
  const { colors } = useTheme();
  if (staleGuideIds.length === 0) return null;

  const guideTitles = staleGuideIds.map((guideId) => getGuide(guideId).title[language]);
  return (
    <Card style={{ backgroundColor: colors.surfaceWarning }}>
      <Text variant="rowTitle" role="heading">
        {strings.staleTitle}
      </Text>
      <Text>{strings.formatStaleMessage(joinItems(guideTitles))}</Text>
      <View style={styles.actions}>
        <Button
          variant="outlined"
          label={strings.keepTicks}
          onPress={keepStaleTicks}
          style={styles.action}
        />
        <Button
          variant="ink"
          label={strings.startAgain}
          onPress={() => resetTicks(staleGuideIds)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
