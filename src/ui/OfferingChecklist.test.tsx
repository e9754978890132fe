import { screen } from '@testing-library/react-native';

import {
  createHiddenOfferings,
  createTicks,
  DIJIZHU_ITEM_IDS,
} from '../../test/support/offeringRecords';
import { listItemNames, toggleItem } from '../../test/support/offerings';
import { openGuide } from '../../test/support/openGuide';
import { pressControl, renderApp } from '../../test/support/renderApp';
import { createStoredItems } from '../../test/support/storedRecords';

async function openChecklist(guideId, records = {}) {
  await renderApp({ storedItems: createStoredItems(records) });
  await openGuide(guideId);
}

test('a row reads its name and quantity', async () => {
  await openChecklist('dijizhu');

  expect(screen.getByRole('checkbox', { name: '雞腿便當，2 個' })).not.toBeChecked();
});

test('a tick updates the count on the shopping button', async () => {
  await openChecklist('dijizhu');

  await toggleItem('水果');

  expect(screen.getByRole('button', { name: '採買模式・還差 4 樣' })).toBeOnTheScreen();
});

test('a tick does not apply to the same item id in another guide', async () => {
  await openChecklist('dijizhu', { offeringChecks: createTicks('chuxi', ['fruit']) });

  expect(listItemNames({ checked: true })).toEqual([]);
});

test('a paper row lists the papers of the region', async () => {
  await openChecklist('tudigong');

  expect(
    screen.getByRole('checkbox', { name: '土地公的金紙，各 1 份，壽金、刈金、福金' }),
  ).toBeOnTheScreen();
});

test('changing the region changes the papers and keeps the tick', async () => {
  await openChecklist('tudigong');
  await toggleItem('土地公的金紙');

  await pressControl('南部', 'radio');

  expect(
    screen.getByRole('checkbox', { name: '土地公的金紙，各 1 份，壽金、九金、福金' }),
  ).toBeChecked();
});

test('Reset can be undone', async () => {
  await openChecklist('dijizhu', { offeringChecks: createTicks('dijizhu', ['fruit']) });
  await pressControl('清除勾選');

  await pressControl('復原勾選');

  expect(listItemNames({ checked: true })).toEqual(['水果']);
});

test('ticks over 7 days old show the prompt to start again', async () => {
  const offeringChecks = createTicks('dijizhu', ['fruit'], '2026-12-22T02:00:00.000Z');
  await openChecklist('dijizhu', { offeringChecks });

  expect(screen.getByText('「拜地基主」上次打勾是一個多星期前。')).toBeOnTheScreen();
});

test('the shopping button has no count when every item is hidden', async () => {
  const hiddenOfferings = createHiddenOfferings('dijizhu', DIJIZHU_ITEM_IDS);
  await openChecklist('dijizhu', { hiddenOfferings });

  expect(screen.getByRole('button', { name: '採買模式' })).toBeOnTheScreen();
});
