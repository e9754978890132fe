import { screen } from '@testing-library/react-native';

import { IGNORE_WORD_JOINERS } from '../../../test/support/ignoreWordJoiners';
import { pressControl, renderApp, typeText } from '../../../test/support/renderApp';

async function openLibrary(date = '2027-01-23') {
  await renderApp({ now: `${date}T10:00+08:00` });
  await pressControl('拜拜', 'tab');
}

test('lists what is coming up before the occasions', async () => {
  await openLibrary();

  const [, firstSection, secondSection] = screen.getAllByRole('heading');

  expect(firstSection).toHaveTextContent('最近要拜');
  expect(secondSection).toHaveTextContent('平日拜拜');
});

test('an upcoming guide opens with the date of its rite', async () => {
  await openLibrary();

  await pressControl('除夕，2月5日・週五，還有 13 天');

  expect(screen.getAllByText('農曆十二月廿九', IGNORE_WORD_JOINERS)).toHaveLength(3);
});

test('an upcoming guide is titled with its event when its own title does not name it', async () => {
  await openLibrary('2027-04-09');

  expect(screen.getByRole('button', { name: '上帝公生，4月9日・神明生，今天' })).toBeOnTheScreen();
});

test('an everyday word finds its guide', async () => {
  await openLibrary();

  await typeText('搜尋拜拜指南', '搬家');

  expect(screen.getByRole('button', { name: '入宅，搬進新家的第一天' })).toBeOnTheScreen();
});

test('a query of only spaces keeps the library', async () => {
  await openLibrary();

  await typeText('搜尋拜拜指南', ' 　');

  expect(screen.getByRole('heading', { name: '最近要拜' })).toBeOnTheScreen();
});

test('the no-result state leads back to the library', async () => {
  await openLibrary();
  await typeText('搜尋拜拜指南', 'zzz');

  await pressControl('看全部指南');

  expect(screen.getByRole('heading', { name: '最近要拜' })).toBeOnTheScreen();
});

test('opens the glossary', async () => {
  await openLibrary();

  await pressControl('名詞解釋');

  expect(screen.getByRole('heading', { name: '名詞解釋' })).toBeOnTheScreen();
});

test('opens the New Year shopping list from the top in lunar month 12', async () => {
  await openLibrary();

  await pressControl(/^過年採買清單/);

  expect(screen.getAllByRole('checkbox', { name: /年糕/ })[0]).toBeOnTheScreen();
});

test('has nothing coming up when the clock is outside the supported range', async () => {
  await openLibrary('2101-01-01');

  expect(screen.queryByRole('heading', { name: '最近要拜' })).toBeNull();
});
