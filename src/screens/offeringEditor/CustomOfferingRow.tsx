import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { offeringEditorStrings } from '../../i18n/strings/offeringEditor';
import { useServices, useStores } from '../../store/appContext';
import { getOfferingKey, type CustomOffering } from '../../store/offerings';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';

export function CustomOfferingRow({ id, guideId, name }: CustomOffering): ReactNode {
  const strings = useStrings(offeringEditorStrings);
  const { alerts } = useServices();
  const { customOfferings, offeringChecks } = useStores().persistent;
  const removeLabel = strings.formatRemove(name);

  async function removeOffering(): Promise<void> {
    const confirmation = { title: removeLabel, ...strings.removeConfirmation };
    if (!(await alerts.confirmDestructiveAction(confirmation))) return;
    const checkKey = getOfferingKey({ guideId, itemId: id });
    void customOfferings.getState().updateRecords({ [id]: undefined });
    void offeringChecks.getState().updateRecords({ [checkKey]: undefined });
  }

  return (
    <View style={styles.row}>
      <Text isBold style={styles.name}>
        {name}
      </Text>
      <IconButton label={removeLabel} icon={Trash2} onPress={removeOffering} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  name: { flex: 1 },
});
