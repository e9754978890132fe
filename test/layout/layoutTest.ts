import { test as baseTest, expect } from '@playwright/test';

import { commonStrings } from '../../src/i18n/strings/common';
import { findLayoutProblems } from './findLayoutProblems';

const MAX_PAGE_HEIGHT = 6000;

/** Returns how much taller the visible scroll view's content is than the view. */
function measureScrollOverflow() {
  const root = document.querySelector('[role=dialog]') ?? document;
  const overflows = [...root.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

function createDriver(page, variant) {
  const { language, textSize, highContrast } = variant;

  async function waitForPaint() {
    await page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    });
  }

  async function expectNoProblems(screenshotName) {
    const options = { minContrastRatio: highContrast ? 7 : 4.5 };
    const problems = await page.evaluate(findLayoutProblems, options);
    expect.soft(problems, `${variant.name} ${screenshotName}`).toEqual([]);
  }

  return {
    language,

    /**
     * `now` is a time in Taiwan. `records` maps a storage key to its records, and `storedItems`
     * to its raw text. `faults` are the preview's `fault` parameters.
     */
    async launch({ now = '2027-01-23T10:00', records = {}, storedItems = {}, faults = [] } = {}) {
      const settings = { textSize, highContrast, ...records.settings };
      const items = Object.entries({ ...records, settings }).map(([key, value]) => [
        key,
        JSON.stringify({ version: 1, records: value }),
      ]);
      await page.addInitScript((values) => Object.assign(localStorage, values), {
        ...Object.fromEntries(items),
        ...storedItems,
      });
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
      const parameters = new URLSearchParams([
        ['now', now],
        ['language', language === 'en' ? 'en' : 'zh'],
        ['fontScale', variant.fontScale],
        ...faults.map((fault) => ['fault', fault]),
      ]);
      await page.goto(`/?${parameters}`);
      await page.getByRole('tablist').waitFor();
    },

    async openTab(routeName) {
      await page.getByRole('tab', { name: commonStrings[language].tabs[routeName] }).click();
    },

    /** Presses the first visible control whose name contains `name`. */
    async press(name, role = 'button') {
      await page.getByRole(role, { name }).first().click();
    },

    async fill(label, text) {
      await page.getByLabel(label, { exact: true }).and(page.locator(':is(input, textarea):visible')).fill(text);
    },

    /** Checks and saves the screen as the phone shows it, then at its full scroll height. */
    async checkScreen(screenshotName) {
      const basePath = `test-output/screenshots/${variant.name}/${screenshotName}`;
      await waitForPaint();
      await page.screenshot({ path: `${basePath}.png` });
      await expectNoProblems(screenshotName);

      const overflow = await page.evaluate(measureScrollOverflow);
      if (overflow === 0) return;
      const { width, height } = variant.viewport;
      await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_PAGE_HEIGHT) });
      await waitForPaint();
      await page.screenshot({ path: `${basePath}.full.png` });
      await expectNoProblems(screenshotName);
      await page.setViewportSize(variant.viewport);
    },
  };
}

/** Provides `app`, which drives the preview in the project's variant and fails on console errors. */
export const test = baseTest.extend({
  variant: [null, { option: true }],
  app: async ({ page, variant }, provideFixture) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await provideFixture(createDriver(page, variant));
    expect(errors).toEqual([]);
  },
});
