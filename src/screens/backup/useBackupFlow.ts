import { useRef, useState } from 'react';

import { countChanges, type RecordCounts } from './backupSummary';
import { useServices, useStores } from '../../store/appContext';
import {
  encodeBackup,
  getBackupFileName,
  readBackup,
  type Backup,
  type FileProblem,
} from '../../store/backup/backupFile';
import { findLimitProblem, type LimitProblem } from '../../store/backup/mergeLimits';
import { mergeUserData } from '../../store/backup/mergeUserData';
import {
  saveUserDataChanges,
  type UserData,
  type UserDataChanges,
} from '../../store/backup/userData';
import { useUserData } from '../../store/backup/useUserData';
import { useToday } from '../../store/useDevice';

export type BackupProblem = FileProblem | LimitProblem | { cause: 'export-failed' };

export interface PendingImport {
  backup: Backup;
  changes: UserDataChanges;
  changeCounts: RecordCounts;
}

export type BackupState =
  | { status: 'idle' }
  | { status: 'exported'; fileName: string }
  | { status: 'failed'; problem: BackupProblem }
  | ({ status: 'previewing' } & PendingImport)
  | { status: 'imported'; changeCounts: RecordCounts };

interface BackupFlow {
  state: BackupState;
  /** True while the share sheet or the picker is open, or a file is being read or saved. */
  isBusy: boolean;
  exportBackup: () => void;
  pickBackup: () => void;
  confirmImport: (backup: Backup) => void;
  cancelImport: () => void;
}

function previewMerge(userData: UserData, backup: Backup): BackupState {
  const changes = mergeUserData(userData, backup.userData);
  const problem = findLimitProblem(userData, changes);
  if (problem) return { status: 'failed', problem };
  return { status: 'previewing', backup, changes, changeCounts: countChanges(userData, changes) };
}

export function useBackupFlow(): BackupFlow {
  const { backupFiles } = useServices();
  const { persistent, notificationStatus } = useStores();
  const userData = useUserData();
  const today = useToday();
  const [state, setState] = useState<BackupState>({ status: 'idle' });
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before `isBusy` has rendered.
  const isRunningRef = useRef(false);

  async function runTransition(getNextState: () => Promise<BackupState>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      setState(await getNextState());
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  async function shareBackup(): Promise<BackupState> {
    const fileName = getBackupFileName(today);
    try {
      await backupFiles.shareFile(fileName, encodeBackup({ exportDate: today, userData }));
      return { status: 'exported', fileName };
    } catch {
      return { status: 'failed', problem: { cause: 'export-failed' } };
    }
  }

  async function previewPickedFile(): Promise<BackupState> {
    const file = await backupFiles.pickFile();
    if (file === null) return { status: 'idle' };
    const result = await readBackup(file);
    if ('problem' in result) return { status: 'failed', problem: result.problem };
    return previewMerge(userData, result.backup);
  }

  async function importBackup(backup: Backup): Promise<BackupState> {
    // Merges again, because a notification can open an editor on top of the preview.
    const preview = previewMerge(userData, backup);
    if (preview.status !== 'previewing') return preview;

    const { changes, changeCounts } = preview;
    await saveUserDataChanges(persistent, changes);
    if (Object.values(changes.reminderRules).some((rule) => rule.enabled)) {
      void notificationStatus.getState().requestPermission();
    }
    return { status: 'imported', changeCounts };
  }

  return {
    state,
    isBusy,
    exportBackup: () => void runTransition(shareBackup),
    pickBackup: () => void runTransition(previewPickedFile),
    confirmImport: (backup) => void runTransition(() => importBackup(backup)),
    cancelImport: () => setState({ status: 'idle' }),
  };
}
