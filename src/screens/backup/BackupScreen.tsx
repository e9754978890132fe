import type { ReactNode } from 'react';

import { BackupOverview } from './BackupOverview';
import { BackupProblemBanner } from './BackupProblemBanner';
import { ExportNotice } from './ExportNotice';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { useBackupFlow } from './useBackupFlow';
import { backupStrings } from '../../i18n/strings/backup';
import type { StackScreenProps } from '../../navigation/routes';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { useStrings } from '../../ui/useLanguage';

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>): ReactNode {
  const strings = useStrings(backupStrings);
  const { state, isBusy, exportBackup, pickBackup, confirmImport, cancelImport } = useBackupFlow();

  function renderContent(): ReactNode {
    if (state.status === 'previewing') {
      return (
        <ImportPreview
          pendingImport={state}
          isBusy={isBusy}
          onConfirm={() => confirmImport(state.backup)}
          onCancel={cancelImport}
        />
      );
    }
    if (state.status === 'imported') {
      return <ImportResult changeCounts={state.changeCounts} onDone={() => navigation.goBack()} />;
    }
    return (
      <>
        {!isBusy && state.status === 'failed' && <BackupProblemBanner problem={state.problem} />}
        {!isBusy && state.status === 'exported' && <ExportNotice fileName={state.fileName} />}
        <BackupOverview isBusy={isBusy} onExport={exportBackup} onImport={pickBackup} />
      </>
    );
  }

  return (
    <Screen header={<StackHeader title={strings.title} />}>
      <ScrollBody scrollResetKey={isBusy ? 'busy' : state.status}>{renderContent()}</ScrollBody>
    </Screen>
  );
}
