import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countRecords, hasRecords } from './backupSummary';
import { RecordCountList } from './RecordCountList';
import { TransferDrawing } from './TransferDrawing';
import { backupStrings } from '../../i18n/strings/backup';
import { useUserData } from '../../store/backup/useUserData';
import { Button } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { Note } from '../../ui/Note';
import { RoundBadge } from '../../ui/RoundBadge';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

interface BackupOverviewProps {
  isBusy: boolean;
  onExport: () => void;
  onImport: () => void;
}

export function BackupOverview({ isBusy, onExport, onImport }: BackupOverviewProps): ReactNode {
  const strings = useStrings(backupStrings);
  const { isLargeText } = useTheme();
  const recordCounts = countRecords(useUserData());

  return (
    <>
      <Card tone="primary" style={styles.card}>
        {!isLargeText && <TransferDrawing />}
        <View style={styles.texts}>
          <Text variant="sectionTitle" color="onPrimary" role="heading" isCentered>
            {strings.headline}
          </Text>
          <Text color="onPrimary" isCentered>
            {strings.introduction}
          </Text>
        </View>
        <Button
          variant="gold"
          label={strings.exportBackup}
          icon={Share}
          disabled={isBusy}
          onPress={onExport}
        />
        <Button
          variant="goldOutlined"
          label={strings.importBackup}
          icon={FolderOpen}
          disabled={isBusy}
          onPress={onImport}
        />
      </Card>
      <SectionTitle text={strings.stepsTitle} />
      <ListCard>
        {strings.steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <RoundBadge character={String(index + 1)} variant="accent" diameter={32} />
            <Text>{step}</Text>
          </View>
        ))}
      </ListCard>
      <SectionTitle text={strings.localDataTitle} />
      {hasRecords(recordCounts) ? (
        <RecordCountList recordCounts={recordCounts} />
      ) : (
        <Note text={strings.noLocalData} />
      )}
      <Text variant="caption" color="textSecondary">
        {strings.privacy}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  texts: { gap: 4, marginBottom: 4 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 12 },
});
