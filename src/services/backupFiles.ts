export type BackupFiles = object;

export function createNativeBackupFiles(): BackupFiles {
  return {};
}
