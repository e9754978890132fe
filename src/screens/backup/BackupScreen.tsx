import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactNode } from 'react';

import { BackupOverview } from './BackupOverview';
import { BackupProblemBanner } from './BackupProblemBanner';
import { hasRecords } from './backupSummary';
import { ExportNotice } from './ExportNotice';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { useBackupFlow } from './useBackupFlow';
import { backupStrings } from '../../i18n/strings/backup';
import type { StackScreenProps } from '../../navigation/routes';
import { usePersistentStores } from '../../store/usePersistentStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { useStrings } from '../../ui/useLanguage';

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>): ReactNode {
  const strings = useStrings(backupStrings);
  const { state, isBusy, exportBackup, pickBackup, confirmImport, cancelImport } = useBackupFlow();
  // An unread store looks empty, so an export would omit its records and a merge duplicate them.
  const hasUnreadStore = usePersistentStores((statuses) =>
    statuses.some(({ problem }) => problem === 'read-failed' || problem === 'newer-version'),
  );

  function renderContent(): ReactNode {
    if (hasUnreadStore) {
      return (
        <EmptyState
          icon={FileLock}
          title={strings.unavailableTitle}
          message={strings.unavailableMessage}
          action={{ label: strings.acknowledge, onPress: () => navigation.goBack() }}
        />
      );
    }
    if (state.status === 'previewing') {
      return <ImportPreview pendingImport={state} onCancel={cancelImport} />;
    }
    if (state.status === 'imported') {
      return <ImportResult changeCounts={state.changeCounts} onDone={() => navigation.goBack()} />;
    }
    return (
      <>
        {!isBusy && state.status === 'failed' && (
          <BackupProblemBanner
            problem={state.problem}
            onExport={exportBackup}
            onImport={pickBackup}
          />
        )}
        {!isBusy && state.status === 'exported' && <ExportNotice fileName={state.fileName} />}
        <BackupOverview isBusy={isBusy} onExport={exportBackup} onImport={pickBackup} />
      </>
    );
  }

  return (
    <Screen
      header={<StackHeader title={strings.title} />}
      footer={
        state.status === 'previewing' &&
        hasRecords(state.changeCounts) && (
          <Button
            label={strings.confirmImport}
            disabled={isBusy}
            onPress={() => confirmImport(state.backup)}
          />
        )
      }
    >
      <ScrollBody scrollResetKey={isBusy ? 'busy' : state.status}>{renderContent()}</ScrollBody>
    </Screen>
  );
}
