import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

const ENGLISH_OPTIONS = { now: '2027-01-23T10:00+08:00', languageCode: 'en' };

afterEach(() => jest.restoreAllMocks());

test('a fresh install shows today’s lunar date', async () => {
  await renderApp(ENGLISH_OPTIONS);

  expect(screen.getByText('12th lunar month 16th')).toBeOnTheScreen();
});

test('a fresh install shows favourable and unfavourable terms', async () => {
  await renderApp(ENGLISH_OPTIONS);

  expect(screen.getByRole('button', { name: /^Good, Wedding/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Avoid, Travel/ })).toBeOnTheScreen();
});

test('a fresh install shows twelve hour rows', async () => {
  await renderApp(ENGLISH_OPTIONS);

  expect(screen.getAllByRole('button', { name: /[ap]m, (Good|Avoid)/ })).toHaveLength(12);
});

test('launching reports no error', async () => {
  const consoleError = jest.spyOn(console, 'error');

  await renderApp(ENGLISH_OPTIONS);

  expect(screen.queryByRole('alert')).toBeNull();
  expect(consoleError).not.toHaveBeenCalled();
});

test('launching makes no network request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));

  await renderApp(ENGLISH_OPTIONS);

  expect(fetchSpy).not.toHaveBeenCalled();
});
