import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, typeText } from '../../../test/support/renderApp';

async function openTermFromGlossary(label) {
  await renderApp();
  await pressControl('拜拜', 'tab');
  await pressControl(/名詞解釋/);
  await typeText('搜尋名詞和問題', label);
  await pressControl(new RegExp(`^${label}，`));
}

test.each([
  [/^宜，嫁娶/, '今天宜'],
  [/^忌，祭祀/, /照常拜就好/],
  [/^沖猴/, '今天沖屬猴的人，正沖虛歲 11、71 歲。'],
  [/^煞北/, '今天煞北方。'],
  [/^除日/, /把舊的、不好的清掉/],
  [/^大寒/, '1月20日下午3:30交節。'],
  [/^巳時/, /黃道/],
  [/^胎神/, '今天的位置：倉庫爐 房內南。'],
  [/^丙午馬年/, /每年輪值的神明/],
])('the control %s opens a sheet that says %s', async (name, expectedText) => {
  await renderApp({ now: '2027-01-23T10:00+08:00' });

  await pressControl(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the sheet shows 注音', async () => {
  await renderApp();

  await pressControl(/^宜，移徙/);

  expect(screen.getByText('ㄒㄧˇ', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the clash sheet leads to 虛歲', async () => {
  await renderApp();
  await pressControl(/^沖猴/);

  await pressControl('什麼是虛歲？');

  expect(screen.getByText(/一出生就算一歲/)).toBeOnTheScreen();
});

test('closing the sheet returns to Today', async () => {
  await renderApp();
  await pressControl(/^沖猴/);

  await pressControl('關閉');

  expect(screen.getByText('今天拜什麼')).toBeOnTheScreen();
});

test('an activity’s sheet opens the date search with that activity chosen', async () => {
  await renderApp();
  await pressControl(/^宜，動土/);

  await pressControl('找適合動土的日子');

  expect(screen.getByRole('radio', { name: /^動土/ })).toBeChecked();
});

test('an activity’s sheet replaces earlier results with the form, keeping its filters', async () => {
  await renderApp();
  await pressControl('擇日', 'tab');
  await pressControl('只找週六、週日', 'switch');
  await pressControl('找好日子');
  await pressControl('今日', 'tab');
  await pressControl(/^宜，動土/);

  await pressControl('找適合動土的日子');

  expect(screen.getByRole('switch', { name: '只找週六、週日' })).toBeChecked();
});

test('the sheet of a term that is not an activity has no date search', async () => {
  await renderApp();

  await pressControl(/^沖猴/);

  expect(screen.queryByRole('button', { name: /^找適合/ })).not.toBeOnTheScreen();
});

test('the sheet of an activity that is never favourable has no date search', async () => {
  await openTermFromGlossary('詞訟');

  expect(screen.queryByRole('button', { name: /^找適合/ })).not.toBeOnTheScreen();
});

test('the date search opens from a sheet above the glossary', async () => {
  await openTermFromGlossary('安葬');

  await pressControl('找適合安葬的日子');

  expect(screen.getByRole('radio', { name: '下葬進塔，安葬' })).toBeChecked();
});

test('a paper’s sheet shows its drawing', async () => {
  await openTermFromGlossary('天公金');

  expect(screen.getByTestId('paper-figure')).toBeOnTheScreen();
});

test('the sheet of 聖筊 leads to 擲筊', async () => {
  await openTermFromGlossary('聖筊');

  await pressControl('什麼是擲筊？');

  expect(screen.getByRole('heading', { name: '擲筊' })).toBeOnTheScreen();
});
