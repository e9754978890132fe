import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { WidgetPreviews } from './WidgetPreviews';
import { settingsStrings } from '../../i18n/strings/settings';
import { widgetsStrings } from '../../i18n/strings/widgets';
import { ListCard } from '../../ui/Card';
import { StackHeader } from '../../ui/Header';
import { Note } from '../../ui/Note';
import { RoundBadge } from '../../ui/RoundBadge';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';

export function WidgetsScreen(): ReactNode {
  const strings = useStrings(widgetsStrings);
  const title = useStrings(settingsStrings).widgets;
  const steps = strings.steps[Platform.OS === 'android' ? 'android' : 'ios'];
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollBody>
        <Text>{strings.introduction}</Text>
        <WidgetPreviews />
        <SectionTitle text={strings.stepsTitle} />
        <ListCard>
          {steps.map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <RoundBadge character={String(index + 1)} variant="accent" diameter={36} />
              <Text>{step}</Text>
            </View>
          ))}
        </ListCard>
        <Note text={strings.note} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
});
