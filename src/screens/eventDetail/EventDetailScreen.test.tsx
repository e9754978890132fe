import { screen } from '@testing-library/react-native';

import { IGNORE_WORD_JOINERS } from '../../../test/support/ignoreWordJoiners';
import { pressControl, renderApp, typeText } from '../../../test/support/renderApp';

async function openEvent(name) {
  await renderApp({ now: '2027-01-10T10:00+08:00' });
  await pressControl('月曆', 'tab');
  await pressControl('全年', 'radio');
  await typeText('搜尋節日或神明', name);
  await pressControl(new RegExp(`，${name}，`));
}

test.each([
  ['關聖帝君聖誕', '農曆六月廿四'],
  ['除夕', '農曆十二月最後一天'],
  ['清明節', '節氣清明當天'],
])('%s shows its date rule as %s', async (name, expectedText) => {
  await openEvent(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows a variant date with its Gregorian date', async () => {
  await openEvent('關聖帝君聖誕');

  expect(
    screen.getByRole('button', { name: '農曆五月十三，下一次・2027年6月17日' }),
  ).toBeOnTheScreen();
});

test('a date opens Today for that day', async () => {
  await openEvent('除夕');

  await pressControl('2027年2月5日，今年・星期五，還有 26 天');

  expect(screen.getByText('2月5日拜什麼')).toBeOnTheScreen();
});

test('a guide opens with the event’s date', async () => {
  await openEvent('關聖帝君聖誕');

  await pressControl(/^拜關聖帝君/);

  expect(screen.getByText('農曆六月廿四', IGNORE_WORD_JOINERS)).toBeOnTheScreen();
});

test('opens the shopping list of the event’s date', async () => {
  await openEvent('除夕');

  await pressControl('2月5日的採買清單');

  expect(screen.getByRole('checkbox', { name: /年糕/ })).toBeOnTheScreen();
});
