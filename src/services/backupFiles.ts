import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  /** 0 when the file's provider does not report it. */
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface BackupFiles {
  /** Opens the share sheet with a JSON file. Resolves when it closes, whether shared or not. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export function createNativeBackupFiles(): BackupFiles {
  return {
    async shareFile(fileName, text) {
      // The file stays in the cache, because an Android app can read it after the sheet closes.
      const file = new File(Paths.cache, fileName);
      await file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    async pickFile() {
      // No MIME filter: a messaging app can save a JSON file as application/octet-stream.
      const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
      return file && { sizeBytes: file.size, readText: () => file.text() };
    },
  };
}
