import { type } from 'arktype';

import { STORE_FORMATS, STORE_NAMES, type StoreName, type UserData } from './userData';
import { isIsoDate, type IsoDate } from '../../domain/calendar/isoDate';
import type { PickedFile } from '../../services/backupFiles';
import { decodeRecords, encodeRecords } from '../persistence/storedRecords';

export interface Backup {
  /** The date in Taiwan. */
  exportDate: IsoDate;
  userData: UserData;
}

export type FileProblem =
  | { cause: 'too-large' | 'unreadable' | 'not-a-backup' | 'truncated' | 'newer-version' }
  | { cause: 'invalid-record'; storeName: StoreName };

export type BackupResult = { backup: Backup } | { problem: FileProblem };

export const MAX_BACKUP_SIZE_BYTES = 10 * 1024 * 1024;

const FORMAT_NAME = 'baibai-almanac-backup';
/** The version of the outer object. Each store has its own. */
const FORMAT_VERSION = 1;
/** The first characters of every backup, without whitespace. */
const SIGNATURE = `{"format":"${FORMAT_NAME}"`;

const headerSchema = type({ format: type.unit(FORMAT_NAME), version: 'number.integer >= 1' });
const bodySchema = type({
  exportDate: type('string').narrow(isIsoDate),
  stores: type('Record<string, unknown>').narrow((stores) => !Array.isArray(stores)),
});

export function getBackupFileName(exportDate: IsoDate): string {
  return `baibai-backup-${exportDate}.json`;
}

export function encodeBackup({ exportDate, userData }: Backup): string {
  const stores = Object.fromEntries(
    STORE_NAMES.map((name) => [
      name,
      JSON.parse(encodeRecords(STORE_FORMATS[name], userData[name])),
    ]),
  );
  const data = { format: FORMAT_NAME, version: FORMAT_VERSION, exportDate, stores };
  return JSON.stringify(data, null, 2);
}

/** Returns undefined when `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** True also when `text` ends inside the signature, or is empty. */
function startsLikeBackup(text: string): boolean {
  return SIGNATURE.startsWith(text.replace(/\s/g, '').slice(0, SIGNATURE.length));
}

function decodeStores(exportDate: IsoDate, stores: Record<string, unknown>): BackupResult {
  const hasUnknownStore = Object.keys(stores).some((name) => !Object.hasOwn(STORE_FORMATS, name));
  if (hasUnknownStore) return { problem: { cause: 'newer-version' } };

  const userData: Partial<Record<StoreName, object>> = {};
  for (const storeName of STORE_NAMES) {
    const format = STORE_FORMATS[storeName];
    // A backup lacks the stores that were added to the app after its export.
    const text =
      storeName in stores ? JSON.stringify(stores[storeName]) : encodeRecords(format, {});
    const result = decodeRecords(format, text);
    if (result.status === 'newer-version') return { problem: { cause: 'newer-version' } };
    if (result.status === 'damaged') return { problem: { cause: 'invalid-record', storeName } };
    userData[storeName] = { ...format.defaultRecords, ...result.records };
  }
  return { backup: { exportDate, userData: userData as UserData } };
}

/** Migrates and validates every record. One invalid record rejects the whole file. */
export function decodeBackup(text: string): BackupResult {
  const data = parseJson(text.replace(/^\uFEFF/, ''));
  if (data === undefined && startsLikeBackup(text)) return { problem: { cause: 'truncated' } };
  if (!headerSchema.allows(data)) return { problem: { cause: 'not-a-backup' } };
  if (data.version > FORMAT_VERSION) return { problem: { cause: 'newer-version' } };
  if (!bodySchema.allows(data)) return { problem: { cause: 'truncated' } };
  return decodeStores(data.exportDate, data.stores);
}

/** Checks the size first, so that a video picked by mistake is never loaded into memory. */
export async function readBackup(file: PickedFile): Promise<BackupResult> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) return { problem: { cause: 'too-large' } };
  const text = await file.readText().catch(() => null);
  if (text === null) return { problem: { cause: 'unreadable' } };
  // sizeBytes is 0 when the file's provider does not report it.
  const textSizeBytes = new TextEncoder().encode(text).length;
  if (textSizeBytes > MAX_BACKUP_SIZE_BYTES) return { problem: { cause: 'too-large' } };
  return decodeBackup(text);
}
