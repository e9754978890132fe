import type { BackupFiles, PickedFile } from '../../src/services/backupFiles';

export interface FakeBackupFiles extends BackupFiles {
  sharedFiles: { fileName: string; text: string }[];
  failsSharing: boolean;
  /** What the picker returns. Null simulates a cancellation. */
  pickedFile: PickedFile | null;
}

export function createPickedFile(text: string): PickedFile {
  return { sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
}

export function createUnreadableFile(sizeBytes: number): PickedFile {
  return { sizeBytes, readText: () => Promise.reject(new Error('Simulated file read failure')) };
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const backupFiles: FakeBackupFiles = {
    sharedFiles: [],
    failsSharing: false,
    pickedFile: null,
    async shareFile(fileName, text) {
      if (backupFiles.failsSharing) throw new Error(`Simulated share failure for ${fileName}`);
      backupFiles.sharedFiles.push({ fileName, text });
    },
    pickFile: async () => backupFiles.pickedFile,
  };
  return backupFiles;
}
