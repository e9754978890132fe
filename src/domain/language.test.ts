import { resolveLanguage } from './language';

test.each([
  ['en', 'en'],
  ['zh', 'zh-TW'],
  ['ja', 'zh-TW'],
  [null, 'zh-TW'],
])('the system language %s resolves to %s', (languageCode, expectedLanguage) => {
  expect(resolveLanguage('system', languageCode)).toBe(expectedLanguage);
});

test('a chosen language overrides the system language', () => {
  expect(resolveLanguage('zh-TW', 'en')).toBe('zh-TW');
});
