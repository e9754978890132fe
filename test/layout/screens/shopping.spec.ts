import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { guidesStrings } from '../../../src/i18n/strings/guides';
import { offeringEditorStrings } from '../../../src/i18n/strings/offeringEditor';
import { offeringStrings } from '../../../src/i18n/strings/offerings';
import { worshipStrings } from '../../../src/i18n/strings/worship';
import {
  createCustomOfferings,
  createHiddenOfferings,
  createTicks,
  DIJIZHU_ITEM_IDS,
} from '../../support/offeringRecords';
import { test } from '../layoutTest';

const TWO_TICKS = createTicks('dijizhu', ['chicken-bento', 'rice-wine']);
const STALE_TIME = '2026-12-22T02:00:00.000Z';
const STALE_TICKS = createTicks('dijizhu', ['fruit'], STALE_TIME);
const CUSTOM_NAMES = [
  '打火機',
  '市場後面第二攤阿嬤做的紅龜粿六個要紅豆餡不要花生餡記得先預訂',
  'Pineapple cakes, the small box',
];
const CUSTOM_OFFERINGS = createCustomOfferings('dijizhu', CUSTOM_NAMES);

async function openGuide(app, guideId) {
  const { title, summary } = JSON.parse(readFileSync(`src/content/guides/${guideId}.json`, 'utf8'));
  await app.openTab('Guides');
  await app.fillField(guidesStrings[app.language].searchLabel, title[app.language]);
  await app.pressControl(summary[app.language]);
}

async function openShoppingMode(app, guideId) {
  await openGuide(app, guideId);
  await app.pressControl(offeringStrings[app.language].shoppingMode);
}

/** Returns the offset of each row from the top of the window, as if the list were not scrolled. */
function measureRowOffsets(page) {
  return page.getByRole('checkbox').evaluateAll((rows) =>
    rows.map((row) => {
      let offset = row.getBoundingClientRect().top;
      for (let parent = row.parentElement; parent; parent = parent.parentElement) {
        offset += parent.scrollTop;
      }
      return offset;
    }),
  );
}

test('the list of a guide, and its reset', async ({ app }) => {
  await app.launchPreview({ records: { offeringChecks: TWO_TICKS } });
  await openShoppingMode(app, 'dijizhu');
  await app.checkScreen('shopping-guide');
  await app.pressControl(offeringStrings[app.language].reset.shortLabel);
  await app.checkScreen('shopping-undo');
});

test('ticking every row finishes the list and moves no row', async ({ app, page }) => {
  await app.launchPreview();
  await openShoppingMode(app, 'dijizhu');
  const initialOffsets = await measureRowOffsets(page);
  expect(initialOffsets).toHaveLength(5);
  for (const row of await page.getByRole('checkbox').all()) {
    await row.click();
    expect(await measureRowOffsets(page)).toEqual(initialOffsets);
  }
  await app.checkScreen('shopping-finished');
});

test('old ticks and custom items', async ({ app }) => {
  await app.launchPreview({
    records: { offeringChecks: STALE_TICKS, customOfferings: CUSTOM_OFFERINGS },
  });
  await openShoppingMode(app, 'dijizhu');
  await app.checkScreen('shopping-stale');
});

test('a list whose items are all hidden', async ({ app }) => {
  const hiddenOfferings = createHiddenOfferings('dijizhu', DIJIZHU_ITEM_IDS);
  await app.launchPreview({ records: { hiddenOfferings } });
  await openShoppingMode(app, 'dijizhu');
  await app.checkScreen('shopping-empty');
});

test('the list of a day, with an empty rite and related rites', async ({ app }) => {
  const hiddenOfferings = createHiddenOfferings('dijizhu', DIJIZHU_ITEM_IDS);
  await app.launchPreview({ now: '2027-09-15T10:00', records: { hiddenOfferings } });
  await app.pressControl(worshipStrings[app.language].whatToBuy);
  await app.checkScreen('shopping-day');
});

test('the New Year list', async ({ app }) => {
  const offeringChecks = createTicks('chuxi', ['dinner-dishes'], '2027-02-02T02:00:00.000Z');
  await app.launchPreview({ now: '2027-02-03T10:00', records: { offeringChecks } });
  await app.openTab('Guides');
  await app.pressControl(guidesStrings[app.language].newYearListTitle);
  await app.checkScreen('shopping-new-year');
});

test('the editor and its longest message', async ({ app }) => {
  const strings = offeringEditorStrings[app.language];
  const hiddenOfferings = createHiddenOfferings('dijizhu', ['rice-wine']);
  await app.launchPreview({ records: { hiddenOfferings, customOfferings: CUSTOM_OFFERINGS } });
  await openShoppingMode(app, 'dijizhu');
  await app.pressControl(offeringStrings[app.language].editList);
  await app.checkScreen('offering-editor');
  await app.fillField(strings.nameLabel, '米酒');
  await app.pressControl(strings.add);
  await app.checkScreen('offering-editor-error');
});

test('the checklist of a guide, with old ticks and custom items', async ({ app, page }) => {
  const offeringChecks = createTicks('tudigong', ['incense'], STALE_TIME);
  const customOfferings = createCustomOfferings('tudigong', CUSTOM_NAMES);
  await app.launchPreview({ records: { offeringChecks, customOfferings } });
  await openGuide(app, 'tudigong');
  await page
    .getByRole('heading', { name: offeringStrings[app.language].checklistTitle })
    .evaluate((heading) => heading.scrollIntoView());
  await app.checkScreen('offering-checklist');
});
