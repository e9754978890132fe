import { recoveryStrings } from '../../../src/i18n/strings/recovery';
import { welcomeStrings } from '../../../src/i18n/strings/welcome';
import { test } from '../layoutTest';

const FIRST_LAUNCH_RECORDS = { settings: { isWelcomeDismissed: false } };

/** React logs every error that a boundary catches, and any logged error fails the test. */
function ignoreSimulatedCrashLogs() {
  const logError = console.error;
  console.error = (...values) => values.join().includes('Simulated crash') || logError(...values);
}

test('the welcome card', async ({ app }) => {
  const strings = welcomeStrings[app.language];
  await app.launchPreview({ records: FIRST_LAUNCH_RECORDS });
  await app.checkScreen('welcome');
  await app.pressControl(strings.reminder, 'switch');
  await app.checkScreen('welcome-confirmed');
});

test('the welcome card with notifications denied', async ({ app }) => {
  await app.launchPreview({
    records: FIRST_LAUNCH_RECORDS,
    parameters: { notifications: 'denied' },
  });
  await app.pressControl(welcomeStrings[app.language].reminder, 'switch');
  await app.checkScreen('welcome-denied');
});

test('the recovery screen', async ({ app, page }) => {
  await page.evaluate(ignoreSimulatedCrashLogs);
  await app.launchPreview({ parameters: { crash: 'Calendar' } });
  await app.openTab('Calendar');
  await app.checkScreen('recovery');
  await app.pressControl(recoveryStrings[app.language].retry);
  await page.getByRole('tablist').waitFor();
});
