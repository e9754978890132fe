import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { listItemNames, openHouseSpiritGuide, toggleItem } from '../support/offerings';
import { pressControl, renderApp } from '../support/renderApp';
import { createStoredItems } from '../support/storedRecords';

async function tickTwoItemsAndOpenShoppingMode(options = {}) {
  await renderApp({ languageCode: 'en', ...options });
  await openHouseSpiritGuide();
  await toggleItem('Fruit');
  await toggleItem('Rice wine');
  await pressControl(/^Shopping mode/);
}

test('the 2 of 5 offerings ticked in the guide are ticked in shopping mode', async () => {
  await tickTwoItemsAndOpenShoppingMode();

  expect(listItemNames()).toHaveLength(5);
  expect(listItemNames({ checked: true })).toEqual(['Fruit', 'Rice wine']);
});

test('the counter says 3 remaining', async () => {
  await tickTwoItemsAndOpenShoppingMode();

  expect(screen.getByRole('progressbar', { name: '3 remaining' })).toHaveTextContent('3remaining');
});

test.each([
  ['S', 0.8],
  ['S', 1],
  ['M', 1],
  ['L', 1],
  ['L', 2],
])('all row text is at least 28 at size %s and font scale %d', async (textSize, fontScale) => {
  const storedItems = createStoredItems({ settings: { textSize } });
  await tickTwoItemsAndOpenShoppingMode({ storedItems, fontScale });

  const fontSizes = screen
    .getAllByRole('checkbox')
    .flatMap((row) => within(row).getAllByText(/./))
    .map((text) => StyleSheet.flatten(text.props.style).fontSize);

  expect(fontSizes).toHaveLength(10);
  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(28);
});
