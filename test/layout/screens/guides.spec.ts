import { readFileSync } from 'node:fs';

import { GUIDE_IDS } from '../../../src/content/guides';
import { guideStrings } from '../../../src/i18n/strings/guide';
import { guideNoteStrings } from '../../../src/i18n/strings/guideNote';
import { guidesStrings } from '../../../src/i18n/strings/guides';
import { guideStepsStrings } from '../../../src/i18n/strings/guideSteps';
import { test } from '../layoutTest';

const ALL_GUIDES_VARIANT_NAMES = ['390-zh-TW-M', '390-en-M', '320-zh-TW-L-2x', '320-en-L-2x'];
const NOTE = '阿嬤都多拜一碗麵線，酒用紅露酒。\nThe low table is behind the fridge.';

async function openGuide(app, guideId, launchOptions) {
  const { title, summary } = JSON.parse(readFileSync(`src/content/guides/${guideId}.json`, 'utf8'));
  await app.launchPreview(launchOptions);
  await app.openTab('Guides');
  await app.fillField(guidesStrings[app.language].searchLabel, title[app.language]);
  await app.pressControl(summary[app.language]);
}

async function saveTableScreenshots(page, variant, guideId) {
  const tables = await page.getByRole('img').and(page.locator('div')).all();
  await page.setViewportSize({ ...variant.viewport, height: 1200 });
  for (const [index, table] of tables.entries()) {
    await table.screenshot({
      path: `test-output/screenshots/${variant.name}/table-${guideId}-${index + 1}.png`,
    });
  }
  await page.setViewportSize(variant.viewport);
}

test('the library', async ({ app }) => {
  await app.launchPreview();
  await app.openTab('Guides');
  await app.checkScreen('guides');
});

test('the library outside the New Year season', async ({ app }) => {
  await app.launchPreview({ now: '2027-07-20T10:00' });
  await app.openTab('Guides');
  await app.checkScreen('guides-summer');
});

test('the library’s search', async ({ app }) => {
  const { searchLabel } = guidesStrings[app.language];
  await app.launchPreview();
  await app.openTab('Guides');
  await app.fillField(searchLabel, '搬家');
  await app.checkScreen('guides-results');
  await app.fillField(searchLabel, 'zzz');
  await app.checkScreen('guides-no-results');
});

test('a guide with the household’s note', async ({ app }) => {
  await openGuide(app, 'dijizhu', { records: { guideNotes: { dijizhu: NOTE } } });
  await app.checkScreen('guide-with-note');
});

test('the guide with opening days and a timeline', async ({ app }) => {
  await openGuide(app, 'kaigong', { records: { settings: { region: 'south' } } });
  await app.checkScreen('guide-opening-days');
});

test('the note editor', async ({ app }) => {
  const strings = guideNoteStrings[app.language];
  await openGuide(app, 'install-altar');
  await app.checkScreen('guide-specialist');
  await app.pressControl(strings.add);
  await app.checkScreen('guide-note-empty');
  await app.fillField(strings.title, '拜'.repeat(1003));
  await app.checkScreen('guide-note-too-long');
});

test('one step at a time', async ({ app }) => {
  const { next, finish } = guideStepsStrings[app.language];
  await openGuide(app, 'dijizhu');
  await app.pressControl(guideStrings[app.language].startSteps);
  await app.checkScreen('guide-steps-first');
  for (let count = 0; count < 3; count += 1) await app.pressControl(next);
  await app.checkScreen('guide-steps-prayer');
  for (let count = 0; count < 3; count += 1) await app.pressControl(next);
  await app.pressControl(finish);
  await app.checkScreen('guide-steps-finished');
});

test('one step at a time on a phone without a voice', async ({ app }) => {
  await openGuide(app, 'yuelao', { parameters: { fault: 'no-voice' } });
  await app.pressControl(guideStrings[app.language].startSteps);
  await app.checkScreen('guide-steps-no-voice');
});

for (const guideId of GUIDE_IDS) {
  test(`every guide: ${guideId}`, async ({ app, page, variant }) => {
    test.skip(!ALL_GUIDES_VARIANT_NAMES.includes(variant.name));
    await openGuide(app, guideId);
    await app.checkScreen(`guide-${guideId}`);
    await saveTableScreenshots(page, variant, guideId);
  });
}
