import { aboutStrings } from '../../../src/i18n/strings/about';
import { settingsStrings } from '../../../src/i18n/strings/settings';
import { test } from '../layoutTest';

/** The high-contrast setting is itself unreadable in these states. */
const DEFAULT_THEME_OPTIONS = { minContrastRatio: 4.5 };

test('Settings, About and the licences', async ({ app }) => {
  await app.launchPreview();
  await app.openTab('Settings');
  await app.checkScreen('settings');
  await app.pressControl(settingsStrings[app.language].about);
  await app.checkScreen('about');
  await app.pressControl(aboutStrings[app.language].licenses);
  await app.pressControl('tyme4ts');
  await app.checkScreen('licenses');
});

test('a failed save', async ({ app }) => {
  await app.launchPreview({ parameters: { fault: 'write' } });
  await app.openTab('Settings');
  await app.pressControl(settingsStrings[app.language].feastDays, 'switch');
  await app.checkScreen('storage-save-failed');
});

test('a failed read', async ({ app }) => {
  await app.launchPreview({ parameters: { fault: 'read' } });
  await app.checkScreen('storage-read-failed', DEFAULT_THEME_OPTIONS);
});

test('a damaged record', async ({ app }) => {
  await app.launchPreview({ records: { settings: { theme: 'purple' } } });
  await app.checkScreen('storage-damaged');
});

test('data from a newer version', async ({ app }) => {
  await app.launchPreview({ storedItems: { settings: '{"version":999,"records":{}}' } });
  await app.checkScreen('storage-newer-version', DEFAULT_THEME_OPTIONS);
});
