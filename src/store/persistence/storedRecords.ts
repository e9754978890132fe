import { type } from 'arktype';

export type UnknownRecords = Record<string, unknown>;

export interface StorageFormat<Records> {
  storageKey: string;
  /** `migrations[n]` converts version n + 1 to n + 2, so the current version is length + 1. */
  migrations: readonly ((records: UnknownRecords) => UnknownRecords)[];
  isValidRecord(id: string, record: unknown): boolean;
  /** The values of records that are not stored. */
  defaultRecords: Records;
}

export type DecodeResult =
  { status: 'valid' | 'damaged'; records: UnknownRecords } | { status: 'newer-version' };

const versionSchema = type({ version: 'number.integer >= 1' });
const recordsSchema = type('Record<string, unknown>').narrow((value) => !Array.isArray(value));
const envelopeSchema = versionSchema.and({ records: recordsSchema });

function getCurrentVersion(format: StorageFormat<unknown>): number {
  return format.migrations.length + 1;
}

export function encodeRecords(format: StorageFormat<unknown>, records: UnknownRecords): string {
  return JSON.stringify({ version: getCurrentVersion(format), records });
}

/** Returns the valid records after migration. `damaged` means `text` or a record is invalid. */
export function decodeRecords(format: StorageFormat<unknown>, text: string): DecodeResult {
  try {
    const data: unknown = JSON.parse(text);
    if (versionSchema.assert(data).version > getCurrentVersion(format)) {
      return { status: 'newer-version' };
    }
    const { version, records } = envelopeSchema.assert(data);
    const migratedRecords = format.migrations
      .slice(version - 1)
      .reduce((currentRecords, migrate) => migrate(currentRecords), records);
    const entries = Object.entries(migratedRecords);
    const validEntries = entries.filter(([id, record]) => format.isValidRecord(id, record));
    return {
      status: validEntries.length === entries.length ? 'valid' : 'damaged',
      records: Object.fromEntries(validEntries),
    };
  } catch {
    return { status: 'damaged', records: {} };
  }
}
