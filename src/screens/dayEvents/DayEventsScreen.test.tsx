import { screen } from '@testing-library/react-native';

import { IGNORE_WORD_JOINERS } from '../../../test/support/ignoreWordJoiners';
import { pressControl, renderApp } from '../../../test/support/renderApp';

/** Opens 中秋 2027 from two days before. */
async function openMidAutumn() {
  await renderApp({ now: '2027-09-13T10:00+08:00' });
  await pressControl(/^接下來，中秋/);
}

test('a guide opens with the day’s date', async () => {
  await openMidAutumn();

  await pressControl('拜地基主，年節、入宅時拜');

  expect(screen.getByText('農曆八月十五', IGNORE_WORD_JOINERS)).toBeOnTheScreen();
});

test('opens the day’s shopping list', async () => {
  await openMidAutumn();

  await pressControl('9月15日的採買清單');

  expect(screen.getByRole('checkbox', { name: /月餅/ })).toBeOnTheScreen();
});

test('a minor event leads to its own guide', async () => {
  await openMidAutumn();

  await pressControl(/^月/);

  expect(screen.getByRole('button', { name: /^拜月老/ })).toBeOnTheScreen();
});
