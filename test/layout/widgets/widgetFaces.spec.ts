import { expect, test } from '@playwright/test';

import { formatWidget, PAGE_HTML, WIDGET_CORNER_RADIUS } from './widgetHtml';
import { addDays } from '../../../src/domain/calendar/isoDate';
import { listEventDates, WORSHIP_EVENTS } from '../../../src/domain/worship/worshipEvents';
import { createSnapshotJson, createWidgetRenderer } from '../../support/widgetRuntime';
import { findLayoutProblems } from '../findLayoutProblems';

/** Small, medium and large, as [width, height]. */
const SIZES = {
  ios: {
    // prettier-ignore
    smallest: [[141, 141], [292, 141], [292, 305]],
    // prettier-ignore
    typical: [[158, 158], [338, 158], [338, 354]],
  },
  android: {
    // prettier-ignore
    smallest: [[130, 110], [250, 110], [250, 280]],
    // prettier-ignore
    typical: [[160, 200], [344, 200], [344, 420]],
  },
};

const THEMES = {
  light: { theme: 'light' },
  dark: { theme: 'dark' },
  contrast: { theme: 'light', highContrast: true },
  'dark-contrast': { theme: 'dark', highContrast: true },
};

const EVERY_EVENT_ID = WORSHIP_EVENTS.map(({ id }) => id);

const SAMPLE_DAYS = {
  'a festival': { date: '2027-01-23' },
  'a countdown': { date: '2027-02-11' },
  閏十一月廿九: { date: '2034-01-19' },
  'several events': { date: '2027-02-20', remindedEventIds: EVERY_EVENT_ID },
  '31 terms': { date: '2029-12-02' },
  'no later worship day': { date: '2100-12-31', observesFirst15: false },
  'a clock after 2100': { date: '2101-01-01' },
};

/** Returns each text that a rounded corner cuts. Runs in the page. */
function findCornerProblems(radius) {
  return [...document.querySelectorAll('.widget')].flatMap((widget) => {
    const bounds = widget.getBoundingClientRect();
    const texts = [...widget.querySelectorAll('div')].filter(({ style }) => style.fontSize);
    return texts.flatMap((text) => {
      const { left, right, top, height } = text.getBoundingClientRect();
      const halfGlyphHeight = parseFloat(text.style.fontSize) / 2;
      const middle = top + height / 2;
      const insetX = Math.min(left - bounds.left, bounds.right - right);
      const insetY = Math.min(middle - bounds.top, bounds.bottom - middle) - halfGlyphHeight;
      const distance = Math.hypot(Math.max(0, radius - insetX), Math.max(0, radius - insetY));
      return distance > radius ? [`A corner cuts the text: "${text.textContent}"`] : [];
    });
  });
}

/** Draws one row for each of `days` and returns the layout problems. */
async function drawWidgets(page, { platform, renderWidget, sizes, days, preferences }) {
  const rows = days.map(({ date, ...dayPreferences }) => {
    const snapshot = createSnapshotJson({ ...preferences, ...dayPreferences });
    const widgets = sizes.map(([width, height]) => {
      const size = { width, height };
      return formatWidget(
        platform,
        renderWidget({ now: `${date}T08:00+08:00`, snapshot, size }),
        size,
      );
    });
    return `<div class="row">${widgets.join('')}</div>`;
  });
  await page.evaluate(async (html) => {
    document.getElementById('root').innerHTML = html;
    await document.fonts.load('18px NotoSerifTC-Bold');
  }, rows.join(''));
  return [
    ...(await page.evaluate(findLayoutProblems, {
      minContrastRatio: preferences.highContrast ? 7 : 4.5,
    })),
    ...(await page.evaluate(findCornerProblems, WIDGET_CORNER_RADIUS)),
  ];
}

for (const platform of ['ios', 'android']) {
  test.describe(platform, () => {
    let renderWidget;
    test.beforeAll(() => {
      renderWidget = createWidgetRenderer(platform);
    });
    test.beforeEach(({ page }) => page.setContent(PAGE_HTML));

    for (const language of ['zh-TW', 'en']) {
      for (const [themeName, theme] of Object.entries(THEMES)) {
        test(`the longest days fit in ${language}, ${themeName}`, async ({ page }) => {
          const problems = await drawWidgets(page, {
            platform,
            renderWidget,
            sizes: Object.values(SIZES[platform]).flat(),
            days: Object.values(SAMPLE_DAYS),
            preferences: { language, ...theme },
          });
          const path = `test-output/screenshots/widgets/${platform}-${language}-${themeName}.png`;
          await page.locator('#root').screenshot({ path });

          expect(problems).toEqual([]);
        });
      }

      test(`every event fits the smallest sizes in ${language}, on its day and its eve`, async ({
        page,
      }) => {
        for (const event of WORSHIP_EVENTS) {
          const [date] = listEventDates(event, '2027-01-02', 1);
          const isMonthly = event.tier === 'monthly';
          const problems = await drawWidgets(page, {
            platform,
            renderWidget,
            sizes: SIZES[platform].smallest,
            days: [{ date }, { date: addDays(date, -1) }],
            preferences: {
              language,
              remindedEventIds: [event.id],
              observesFirst15: isMonthly,
              observesFeastDays: isMonthly,
            },
          });

          expect.soft(problems, event.id).toEqual([]);
        }
      });
    }
  });
}
