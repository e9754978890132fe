import type { BackupFiles } from '../../src/services/backupFiles';

export type FakeBackupFiles = BackupFiles;

export function createFakeBackupFiles(): FakeBackupFiles {
  return {};
}
