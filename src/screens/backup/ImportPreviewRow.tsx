import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { backupStrings } from '../../i18n/strings/backup';
import type { StoreName } from '../../store/backup/userData';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';

interface ImportPreviewRowProps {
  storeName: StoreName;
  fileCount: number;
  changeCount: number;
  /** Omitted when empty. */
  detail: string;
}

export function ImportPreviewRow(props: ImportPreviewRowProps): ReactNode {
  const { storeName, fileCount, changeCount, detail } = props;
  const strings = useStrings(backupStrings);
  const isUpdate = storeName === 'settings' || storeName === 'offeringChecks';
  const formatChange = isUpdate ? strings.formatUpdateCount : strings.formatAdditionCount;
  return (
    <View accessible style={styles.row}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text isBold>{strings.storeNames[storeName]}</Text>
          <Text variant="caption" color="textSecondary">
            {changeCount > fileCount
              ? strings.defaultRulesNote
              : strings.formatFileCount(fileCount)}
          </Text>
        </View>
        {changeCount > 0 ? (
          <Pill text={formatChange(changeCount)} />
        ) : (
          <Pill text={strings.unchanged} tone="ink" />
        )}
      </View>
      {detail !== '' && <Text>{detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingVertical: 8 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  texts: { maxWidth: '100%' },
});
