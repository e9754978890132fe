import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countRecords, hasRecords, listNonEmptyStores } from './backupSummary';
import { ImportPreviewRow } from './ImportPreviewRow';
import type { PendingImport } from './useBackupFlow';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { backupStrings } from '../../i18n/strings/backup';
import { commonStrings } from '../../i18n/strings/common';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useStrings } from '../../ui/useLanguage';

interface ImportPreviewProps {
  pendingImport: PendingImport;
  onCancel: () => void;
}

const MAX_LISTED_NAME_COUNT = 5;

export function ImportPreview({ pendingImport, onCancel }: ImportPreviewProps): ReactNode {
  const { backup, changes, changeCounts } = pendingImport;
  const strings = useStrings(backupStrings);
  const { joinItems } = useStrings(commonStrings);
  const title = strings.formatPreviewTitle(useStrings(dateFormats).formatDate(backup.exportDate));
  useAnnouncement(title);

  const fileCounts = countRecords(backup.userData);
  const storeNames = listNonEmptyStores(fileCounts, changeCounts);
  const hasChanges = hasRecords(changeCounts);
  const names = Object.values(changes.familyDates).map(({ name }) => name);
  const nameList =
    joinItems(names.slice(0, MAX_LISTED_NAME_COUNT)) +
    (names.length > MAX_LISTED_NAME_COUNT ? '…' : '');

  return (
    <>
      <View style={styles.heading}>
        <Text variant="sectionTitle" color="accent" role="heading">
          {title}
        </Text>
        {hasChanges && <Text color="textSecondary">{strings.mergeExplanation}</Text>}
      </View>
      {!hasChanges && (
        <EmptyState
          icon={CircleCheck}
          title={strings.noChangesTitle}
          message={storeNames.length > 0 ? strings.noChangesMessage : strings.emptyFileMessage}
          action={{ label: strings.acknowledge, onPress: onCancel }}
        />
      )}
      {storeNames.length > 0 && (
        <ListCard>
          {storeNames.map((storeName) => (
            <ImportPreviewRow
              key={storeName}
              storeName={storeName}
              fileCount={fileCounts[storeName]}
              changeCount={changeCounts[storeName]}
              detail={storeName === 'familyDates' ? nameList : ''}
            />
          ))}
        </ListCard>
      )}
      {hasChanges && <Button variant="outlined" label={strings.cancel} onPress={onCancel} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, marginTop: 4 },
});
