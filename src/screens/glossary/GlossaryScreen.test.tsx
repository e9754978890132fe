import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, typeText } from '../../../test/support/renderApp';

const SEARCH_LABEL = '搜尋名詞和問題';

async function openGlossary(options) {
  await renderApp(options);
  await pressControl('拜拜', 'tab');
  await pressControl('名詞解釋');
}

test('a subject lists only its own terms', async () => {
  await openGlossary();

  await pressControl('婚嫁', 'radio');

  expect(screen.getByRole('button', { name: '三娘煞，婚嫁避開' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: '曆法' })).toBeNull();
});

test('in large text the subjects open from a button, and close on a choice', async () => {
  await openGlossary({ fontScale: 1.5 });
  await pressControl('分類：全部');

  await pressControl('金紙', 'radio');

  expect(screen.getByRole('button', { name: '分類：金紙' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: '婚嫁' })).toBeNull();
});

test('the list renders only its first rows', async () => {
  await openGlossary();

  expect(screen.getByRole('button', { name: '宜，適合做' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^安葬/ })).toBeNull();
});

test('a search result opens the term sheet', async () => {
  await openGlossary();
  await typeText(SEARCH_LABEL, '作牙');

  await pressControl('作牙，拜土地公');

  expect(screen.getByText(/每個月的初二和十六拜土地公/)).toBeOnTheScreen();
});

test('a search covers the questions and every subject, whichever is selected', async () => {
  await openGlossary();
  await pressControl('婚嫁', 'radio');

  await typeText(SEARCH_LABEL, '水果');

  expect(screen.getByRole('button', { name: /^五果/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '拜拜用什麼水果？' })).toBeOnTheScreen();
});

test('a search without results can be cleared to restore the list', async () => {
  await openGlossary();
  await typeText(SEARCH_LABEL, '太空船');
  expect(screen.getByText('找不到這個詞')).toBeOnTheScreen();

  await pressControl('清除搜尋');

  expect(screen.getByRole('heading', { name: '曆法' })).toBeOnTheScreen();
});

describe('a question', () => {
  async function expandQuestion() {
    await openGlossary();
    await pressControl('常見問題', 'radio');
    await pressControl('供品要單數還是雙數？');
  }

  test('shows its answer when pressed', async () => {
    await expandQuestion();

    expect(screen.getByRole('button', { name: '供品要單數還是雙數？' })).toBeExpanded();
    expect(screen.getByText(/茶杯和酒杯，用單數/)).toBeOnTheScreen();
  });

  test('hides its answer when pressed again', async () => {
    await expandQuestion();

    await pressControl('供品要單數還是雙數？');

    expect(screen.queryByText(/茶杯和酒杯，用單數/)).toBeNull();
  });
});

test('in English the list starts at A, with the Chinese name of each term', async () => {
  await renderApp({ languageCode: 'en' });
  await pressControl('Guides', 'tab');

  await pressControl('Glossary');

  expect(screen.getByRole('heading', { name: 'A' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Acupuncture, 針灸/ })).toBeOnTheScreen();
});
