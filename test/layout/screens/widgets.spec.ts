import { settingsStrings } from '../../../src/i18n/strings/settings';
import { test } from '../layoutTest';

const DAYS = {
  widgets: '2027-01-23T10:00',
  'widgets-leap-month': '2034-01-19T10:00',
  'widgets-clock-error': '2101-01-01T10:00',
};

for (const [screenshotName, now] of Object.entries(DAYS)) {
  test(`the widgets page at ${now}`, async ({ app }) => {
    await app.launchPreview({ now });
    await app.openTab('Settings');
    await app.pressControl(settingsStrings[app.language].widgets);
    await app.checkScreen(screenshotName);
  });
}
