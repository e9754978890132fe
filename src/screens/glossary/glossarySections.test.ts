import { listTermSections } from './glossarySections';

test('English has one section for each initial, in alphabetical order', () => {
  const titles = listTermSections('all', 'en').map(({ title }) => title);

  expect(titles.join('')).toBe('ABCDEFGHIJKLMNOPQRSTUVWY');
});

test('English sorts the terms of a section by label', () => {
  const section = listTermSections('paper', 'en').find(({ title }) => title === 'L');

  expect(section.items.map(({ id }) => id)).toEqual(['da-yin', 'shou-jin', 'lianhua-jin']);
});

test('Chinese has one section for each subject', () => {
  const titles = listTermSections('all', 'zh-TW').map(({ title }) => title);

  expect(titles.join(' ')).toBe('曆法 祭祀 供品 金紙 婚嫁 搬家修造 生意 生活 節氣 農漁 喪葬');
});

test.each(['zh-TW', 'en'])('the %s list has all 263 terms', (language) => {
  expect(listTermSections('all', language).flatMap(({ items }) => items)).toHaveLength(263);
});
