import type { PickedFile } from '../src/services/backupFiles';
import { encodeBackup, MAX_BACKUP_SIZE_BYTES } from '../src/store/backup/backupFile';
import type { UserData } from '../src/store/backup/userData';
import {
  createPickedFile,
  createUnreadableFile,
  type FakeBackupFiles,
} from '../test/fakes/fakeBackupFiles';
import { createFamilyDates, createUserData, SAMPLE_USER_DATA } from '../test/fakes/sampleUserData';

function encodeUserData(userData: UserData): string {
  return encodeBackup({ exportDate: '2027-01-20', userData });
}

const SAMPLE_TEXT = encodeUserData(SAMPLE_USER_DATA);

function createFamilyFile(familyDateCount: number): PickedFile {
  const familyDates = createFamilyDates(familyDateCount, '王小明');
  return createPickedFile(encodeUserData(createUserData({ familyDates })));
}

/** A key of sessionStorage, which outlives both a page load and a cleared localStorage. */
const LAST_EXPORT_KEY = 'lastExport';

/** Rejects on read when this browser tab has exported nothing. */
const LAST_EXPORTED_FILE: PickedFile = {
  sizeBytes: 0,
  async readText() {
    const text = sessionStorage.getItem(LAST_EXPORT_KEY);
    if (text === null) throw new Error('backup=last-export requires an earlier export');
    return text;
  },
};

/** What the picker returns, by the value of the `backup` parameter. */
const PICKED_FILES: Record<string, PickedFile | null> = {
  sample: createPickedFile(SAMPLE_TEXT),
  'last-export': LAST_EXPORTED_FILE,
  'large-family': createFamilyFile(200),
  'over-limit': createFamilyFile(201),
  'not-a-backup': createPickedFile('Shopping list'),
  truncated: createPickedFile(SAMPLE_TEXT.slice(0, 200)),
  'newer-version': createPickedFile(SAMPLE_TEXT.replace('"version": 1', '"version": 999')),
  'invalid-record': createPickedFile(SAMPLE_TEXT.replace('"lunarDay": 15', '"lunarDay": 31')),
  'too-large': createUnreadableFile(MAX_BACKUP_SIZE_BYTES + 1),
  unreadable: createUnreadableFile(0),
  cancelled: null,
};

/** Applies the page's query `parameters` to the fake. */
export function configurePreviewBackupFiles(
  fake: FakeBackupFiles,
  parameters: URLSearchParams,
): void {
  const fileName = parameters.get('backup') ?? 'sample';
  const pickedFile = PICKED_FILES[fileName];
  if (pickedFile === undefined) {
    const fileNames = Object.keys(PICKED_FILES).join(', ');
    throw new Error(`backup must be one of ${fileNames}, received ${fileName}`);
  }
  fake.pickedFile = pickedFile;
  fake.failsSharing = parameters.get('fault')?.split(',').includes('share') ?? false;

  const { shareFile } = fake;
  fake.shareFile = async (sharedFileName, text) => {
    await shareFile(sharedFileName, text);
    sessionStorage.setItem(LAST_EXPORT_KEY, text);
  };
}
