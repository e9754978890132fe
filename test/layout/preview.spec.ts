import { expect, test } from '@playwright/test';

import { findLayoutProblems } from './findLayoutProblems';

test.use({ viewport: { width: 390, height: 844 } });

test('the preview shows the real day in Taiwan', async ({ page }) => {
  await page.goto('/');

  const monthDay = new Date().toLocaleDateString('zh-TW', {
    timeZone: 'Asia/Taipei',
    month: 'long',
    day: 'numeric',
  });
  await expect(page.getByText(`${monthDay}・今天`)).toBeVisible();
});

test('the preview page loads only the preview entry', async ({ page }) => {
  await page.goto('/');

  const scriptPaths = await page.evaluate(() =>
    [...document.scripts].map((script) => new URL(script.src).pathname),
  );
  expect(scriptPaths).toEqual(['/dev/index.tsx.bundle']);
});

test('dragging Today to the left shows the next day', async ({ page }) => {
  await page.goto('/?now=2027-01-23T10:00');
  await page.getByText('十二月十六').waitFor();

  await page.mouse.move(330, 110);
  await page.mouse.down();
  await page.mouse.move(100, 112, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('十二月十七')).toBeVisible();
});

const FAULTY_PAGES = {
  'Text is clipped':
    '<div style="width: 20px; overflow: hidden; white-space: nowrap">Long text</div>',
  'Texts overlap': '<div>First</div><div style="margin-top: -16px">Second</div>',
  'Word breaks': '<div style="width: 20px; overflow-wrap: break-word">Calendar</div>',
  'Content is 900 wide': '<div style="overflow: auto"><div style="width: 900px">Wide</div></div>',
  'Target is 47 × 48':
    '<div role="button" aria-label="A" style="width: 47px; height: 48px">A</div>',
  'Contrast is 2.3:1': '<div style="color: #aaa">Pale</div>',
};

for (const [expectedProblem, html] of Object.entries(FAULTY_PAGES)) {
  test(`the layout check reports "${expectedProblem}"`, async ({ page }) => {
    await page.setContent(`<div id="root" style="background: white">${html}</div>`);

    const problems = await page.evaluate(findLayoutProblems, { minContrastRatio: 4.5 });

    expect(problems).toContainEqual(expect.stringContaining(expectedProblem));
  });
}
