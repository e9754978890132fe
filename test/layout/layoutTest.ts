import { test as baseTest, expect } from '@playwright/test';

import { findLayoutProblems } from './findLayoutProblems';
import { commonStrings } from '../../src/i18n/strings/common';
import { createStoredItems } from '../support/storedRecords';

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

function restartPreview({ items, query }) {
  localStorage.clear();
  Object.assign(localStorage, items);
  history.replaceState(null, '', `/?${query}`);
  dispatchEvent(new PopStateEvent('popstate'));
}

function createDriver(page, variant) {
  const { language, textSize, highContrast } = variant;

  async function waitForPaint() {
    await page.evaluate(async () => {
      // A background task runs only after React's tasks, which include any deferred render.
      await scheduler.postTask(() => {}, { priority: 'background' });
      await document.fonts.ready;
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    });
  }

  async function expectNoProblems(screenshotName, options) {
    const problems = await page.evaluate(findLayoutProblems, options);
    expect.soft(problems, `${variant.name} ${screenshotName}`).toEqual([]);
  }

  return {
    language,

    /**
     * `now` is a time in Taiwan. `records` maps a storage key to its records, and `storedItems`
     * to its raw text. `parameters` are further query parameters of the preview.
     */
    async launchPreview({
      now = '2027-01-23T10:00',
      records = {},
      storedItems = {},
      parameters = {},
    } = {}) {
      const settings = { textSize, highContrast, isWelcomeDismissed: true, ...records.settings };
      const query = new URLSearchParams({
        now,
        language: language === 'en' ? 'en' : 'zh',
        fontScale: variant.fontScale,
        ...parameters,
      });
      await page.evaluate(restartPreview, {
        items: { ...createStoredItems({ ...records, settings }), ...storedItems },
        query: query.toString(),
      });
      await page.getByRole('tablist').waitFor();
    },

    async openTab(routeName) {
      await page.getByRole('tab', { name: commonStrings[language].tabs[routeName] }).click();
    },

    /** Presses the first visible control whose name contains `name`. */
    async pressControl(name, role = 'button') {
      await page.getByRole(role, { name }).first().click();
    },

    async fillField(label, text) {
      await page
        .getByLabel(label, { exact: true })
        .and(page.locator(':is(input, textarea):visible'))
        .fill(text);
    },

    /** Checks and saves the screen as the phone shows it, then at its full scroll height. */
    async checkScreen(screenshotName, { minContrastRatio = highContrast ? 7 : 4.5 } = {}) {
      const basePath = `test-output/screenshots/${variant.name}/${screenshotName}`;
      await waitForPaint();
      await page.screenshot({ path: `${basePath}.png` });
      await expectNoProblems(screenshotName, { minContrastRatio });

      const overflow = await page.evaluate(measureScrollOverflow);
      if (overflow === 0) return;
      const { width, height } = variant.viewport;
      await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_PAGE_HEIGHT) });
      await waitForPaint();
      await page.screenshot({ path: `${basePath}.full.png` });
      await expectNoProblems(screenshotName, { minContrastRatio });
      await page.setViewportSize(variant.viewport);
    },
  };
}

/** Provides `app`, which drives the preview in the project's variant and fails on console errors. */
export const test = baseTest.extend({
  variant: [null, { option: true, scope: 'worker' }],

  // Loading the bundle takes seconds, so a worker keeps one page and each test restarts the app.
  workerPage: [
    async ({ browser, variant }, provideFixture, workerInfo) => {
      const { baseURL, timezoneId } = workerInfo.project.use;
      const { viewport, colorScheme, insets } = variant;
      const page = await browser.newPage({ baseURL, timezoneId, viewport, colorScheme });
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      page.on('dialog', (dialog) => dialog.accept());
      await page.goto('/');
      await page.getByRole('tablist').waitFor();
      await provideFixture(page);
      await page.close();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  page: ({ workerPage }, provideFixture) => provideFixture(workerPage),

  app: async ({ page, variant }, provideFixture) => {
    const errors = [];
    const recordPageError = (error) => errors.push(error.message);
    const recordConsoleError = (message) =>
      message.type() === 'error' && errors.push(message.text());
    page.on('pageerror', recordPageError).on('console', recordConsoleError);
    await provideFixture(createDriver(page, variant));
    page.off('pageerror', recordPageError).off('console', recordConsoleError);
    expect(errors).toEqual([]);
  },
});
