import { backupStrings } from '../../../src/i18n/strings/backup';
import { settingsStrings } from '../../../src/i18n/strings/settings';
import { SAMPLE_USER_DATA } from '../../fakes/sampleUserData';
import { test } from '../layoutTest';

/** Leaves the text size and contrast to the variant. */
const SAMPLE_RECORDS = { ...SAMPLE_USER_DATA, settings: { region: 'south' } };

const REJECTED_FILES = [
  'not-a-backup',
  'truncated',
  'newer-version',
  'invalid-record',
  'too-large',
  'unreadable',
  'over-limit',
];

async function openBackup(app, launchOptions) {
  await app.launchPreview(launchOptions);
  await app.openTab('Settings');
  await app.pressControl(settingsStrings[app.language].backup);
  return backupStrings[app.language];
}

test('a restore onto a fresh install', async ({ app }) => {
  const strings = await openBackup(app);
  await app.checkScreen('backup-fresh');
  await app.pressControl(strings.importBackup);
  await app.checkScreen('backup-preview');
  await app.pressControl(strings.confirmImport);
  await app.checkScreen('backup-done');
});

test('an export, and a file with nothing new', async ({ app }) => {
  const strings = await openBackup(app, { records: SAMPLE_RECORDS });
  await app.pressControl(strings.exportBackup);
  await app.checkScreen('backup-exported');
  await app.pressControl(strings.importBackup);
  await app.checkScreen('backup-no-changes');
});

test('a file with 200 family dates, and a failed save', async ({ app }) => {
  const strings = await openBackup(app, { parameters: { backup: 'large-family', fault: 'write' } });
  await app.pressControl(strings.importBackup);
  await app.checkScreen('backup-large-family');
  await app.pressControl(strings.confirmImport);
  await app.checkScreen('backup-save-failed');
});

test('a failed export', async ({ app }) => {
  const strings = await openBackup(app, { parameters: { fault: 'share' } });
  await app.pressControl(strings.exportBackup);
  await app.checkScreen('backup-export-failed');
});

test('a store that is not read', async ({ app }) => {
  await openBackup(app, { storedItems: { familyDates: '{"version":999,"records":{}}' } });
  await app.checkScreen('backup-unavailable');
});

for (const backup of REJECTED_FILES) {
  test(`the ${backup} file`, async ({ app }) => {
    const strings = await openBackup(app, { parameters: { backup } });
    await app.pressControl(strings.importBackup);
    await app.checkScreen(`backup-${backup}`);
  });
}
