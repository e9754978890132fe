import { decodeBackup, encodeBackup, readBackup } from './backupFile';
import { findLimitProblem } from './mergeLimits';
import { mergeUserData } from './mergeUserData';
import { createPickedFile, createUnreadableFile } from '../../../test/fakes/fakeBackupFiles';
import {
  createUserData,
  GRANDMOTHER_BIRTHDAY,
  GRANDMOTHER_RULE,
  PEANUTS_CHECK,
  SAMPLE_USER_DATA,
} from '../../../test/fakes/sampleUserData';
import { GUIDE_IDS } from '../../content/guides';
import { GUIDE_NOTES_FORMAT } from '../guideNotes';

const BACKUP = { exportDate: '2027-01-20', userData: SAMPLE_USER_DATA };
const TEXT = encodeBackup(BACKUP);

function editBackup(editData) {
  const data = JSON.parse(TEXT);
  editData(data);
  return JSON.stringify(data);
}

/** Every count and length is at its limit, with 4-byte characters and ids as long as a UUID. */
function createLargestUserData() {
  const userData = createUserData();
  const createId = (text) => text.padStart(36, '0');
  const createName = (index) => String.fromCodePoint(0x20000 + index).repeat(30);
  for (let index = 0; index < 200; index += 1) {
    const [id, ruleId] = [createId(`date-${index}`), createId(`rule-${index}`)];
    userData.familyDates[id] = { ...GRANDMOTHER_BIRTHDAY, id, name: createName(index) };
    userData.reminderRules[ruleId] = { ...GRANDMOTHER_RULE, id: ruleId, targetId: id };
  }
  for (const guideId of GUIDE_IDS) {
    userData.guideNotes[guideId] = '𠮷'.repeat(1000);
    for (let index = 0; index < 100; index += 1) {
      const id = createId(`${guideId}-${index}`);
      userData.customOfferings[id] = { id, guideId, name: createName(index) };
      userData.offeringChecks[`${guideId}/${id}`] = { ...PEANUTS_CHECK, guideId, itemId: id };
    }
  }
  return userData;
}

afterEach(() => jest.restoreAllMocks());

test('a backup holds its format, its version, its date and each store with a version', () => {
  expect(JSON.parse(TEXT)).toMatchObject({
    format: 'baibai-almanac-backup',
    version: 1,
    exportDate: '2027-01-20',
    stores: { familyDates: { version: 1, records: { grandmother: GRANDMOTHER_BIRTHDAY } } },
  });
});

test.each([
  ['as exported', TEXT],
  ['with a byte-order mark', `\uFEFF${TEXT}`],
  ['with CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
])('a backup %s decodes to what was encoded', (_description, text) => {
  expect(decodeBackup(text)).toEqual({ backup: BACKUP });
});

test.each(['買水果', '[]', 'null', '{"version":1}', '{"format":"other","version":1}', '{"name":'])(
  '%s is not a backup',
  (text) => {
    expect(decodeBackup(text)).toEqual({ problem: { cause: 'not-a-backup' } });
  },
);

test('a backup cut at any offset is truncated', () => {
  const text = `\uFEFF${TEXT}`;

  const causes = Array.from(text, (_, index) => decodeBackup(text.slice(0, index)).problem.cause);

  expect(new Set(causes)).toEqual(new Set(['truncated']));
});

test.each([
  ['no stores', (data) => delete data.stores],
  ['an array for its stores', (data) => (data.stores = [])],
  ['an impossible date', (data) => (data.exportDate = '2027-02-30')],
])('a backup with %s is rejected as truncated', (_description, editData) => {
  expect(decodeBackup(editBackup(editData))).toEqual({ problem: { cause: 'truncated' } });
});

test.each([
  ['file version', (data) => Object.assign(data, { version: 2, stores: 'another shape' })],
  ['store version', (data) => (data.stores.guideNotes.version = 2)],
  ['store', (data) => (data.stores.photos = { version: 1, records: {} })],
])('an unknown %s means a newer version', (_description, editData) => {
  expect(decodeBackup(editBackup(editData))).toEqual({ problem: { cause: 'newer-version' } });
});

test.each([
  ['familyDates', (store) => (store.records.grandmother.lunarDay = 31)],
  ['reminderRules', (store) => (store.records['first15-rule'].time = '25:00')],
  ['customOfferings', (store) => (store.records.peanuts.name = '糖'.repeat(31))],
  ['guideNotes', (store) => (store.records.dijizhu = '字'.repeat(1001))],
  ['offeringChecks', (store) => (store.records['dijizhu/peanuts'].updatedAt = 'yesterday')],
  ['hiddenOfferings', (store) => (store.records = null)],
  ['settings', (store) => (store.records.theme = 'purple')],
])('an invalid record in %s rejects the file and names the store', (storeName, editStore) => {
  const text = editBackup((data) => editStore(data.stores[storeName]));

  expect(decodeBackup(text)).toEqual({ problem: { cause: 'invalid-record', storeName } });
});

test('a store that the file lacks has its default records', () => {
  const text = editBackup((data) => delete data.stores.settings);

  expect(decodeBackup(text).backup.userData.settings.region).toBe('north');
});

test('the records of an older store version are migrated', () => {
  const renameGuide = (records) => ({ 'house-spirit': records.dijizhu });
  jest.replaceProperty(GUIDE_NOTES_FORMAT, 'migrations', [renameGuide]);

  expect(decodeBackup(TEXT).backup.userData.guideNotes).toEqual({
    'house-spirit': '矮桌收在後陽台。\n雞腿不要切。',
  });
});

test('a file over 10 MB is rejected before it is read', async () => {
  const readText = jest.fn();

  expect(await readBackup({ sizeBytes: 10_485_761, readText })).toEqual({
    problem: { cause: 'too-large' },
  });
  expect(readText).not.toHaveBeenCalled();
});

test('a file over 10 MB is rejected when its provider reports no size', async () => {
  // 3,495,254 characters of three bytes each are two bytes over the limit.
  const file = { sizeBytes: 0, readText: async () => '拜'.repeat(3_495_254) };

  expect(await readBackup(file)).toEqual({ problem: { cause: 'too-large' } });
});

test('a file of exactly 10 MB is read', async () => {
  const file = { sizeBytes: 10_485_760, readText: async () => TEXT };

  expect(await readBackup(file)).toEqual({ backup: BACKUP });
});

test('a failed read is reported', async () => {
  expect(await readBackup(createUnreadableFile(100))).toEqual({ problem: { cause: 'unreadable' } });
});

test('a backup at every limit imports every record', async () => {
  const userData = createLargestUserData();

  const { backup } = await readBackup(createPickedFile(encodeBackup({ ...BACKUP, userData })));
  const changes = mergeUserData(createUserData(), backup.userData);

  expect(findLimitProblem(createUserData(), changes)).toBeNull();
  expect(changes).toEqual({ ...userData, settings: {} });
});
