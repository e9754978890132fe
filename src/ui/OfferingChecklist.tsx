import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { ListCard } from './Card';
import { EmptyOfferings } from './EmptyOfferings';
import { OfferingChecklistRow } from './OfferingChecklistRow';
import { SectionTitle } from './SectionTitle';
import { StaleTicksPrompt } from './StaleTicksPrompt';
import { TickResetButton } from './TickResetButton';
import { useLanguage, useStrings } from './useLanguage';
import { useTickReset } from './useTickReset';
import { offeringStrings } from '../i18n/strings/offerings';
import { useOfferingItems } from '../store/offeringItems';
import { SECTION_GAP } from '../theme/metrics';

/** The titled checklist section of a guide. */
export function OfferingChecklist({ guideId }: { guideId: string }): ReactNode {
  const navigation = useNavigation();
  const strings = useStrings(offeringStrings);
  const guideIds = useMemo(() => [guideId], [guideId]);
  const items = useOfferingItems(guideIds, useLanguage());
  const tickReset = useTickReset(items);
  return (
    <View style={styles.section}>
      <SectionTitle text={strings.checklistTitle} />
      <StaleTicksPrompt tickReset={tickReset} />
      {items.length === 0 ? (
        <EmptyOfferings guideId={guideId} />
      ) : (
        <>
          <ListCard>
            {items.map((item) => (
              <OfferingChecklistRow key={item.itemId} item={item} />
            ))}
          </ListCard>
          <View style={styles.actions}>
            <TickResetButton guideIds={guideIds} tickReset={tickReset} style={styles.action} />
            <Button
              variant="outlined"
              label={strings.editList}
              icon={Pencil}
              onPress={() => navigation.navigate('OfferingEditor', { guideId })}
              style={styles.action}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SECTION_GAP },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
