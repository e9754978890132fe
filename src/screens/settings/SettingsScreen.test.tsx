import { act, screen } from '@testing-library/react-native';

import { pressControl, renderApp, restartApp } from '../../../test/support/renderApp';
import { createStoredItems } from '../../../test/support/storedRecords';

async function openSettings(options) {
  const services = await renderApp(options);
  await pressControl('設定', 'tab');
  return services;
}

test('the text size applies at once', async () => {
  await openSettings();

  await pressControl('大', 'radio');

  expect(screen.getByText('字的大小')).toHaveStyle({ fontSize: 24 });
});

test('a change of the system font scale applies at once', async () => {
  const { display } = await openSettings();

  await act(() => display.updatePreferences({ fontScale: 1.5 }));

  expect(screen.getByText('字的大小')).toHaveStyle({ fontSize: 27 });
});

test('high contrast applies on top of the system’s dark theme', async () => {
  await openSettings({ colorScheme: 'dark' });

  await pressControl('高對比', 'switch');

  expect(screen.getByText('字的大小')).toHaveStyle({ color: '#FFFFFF' });
});

test('the chosen theme reaches the system’s own controls', async () => {
  const { display } = await openSettings();

  await pressControl('深色', 'radio');

  expect(display.nativeTheme).toBe('dark');
});

test('the language survives a restart', async () => {
  const services = await openSettings();
  await pressControl('English', 'radio');

  await restartApp(services);

  expect(screen.getByText('What to worship today')).toBeOnTheScreen();
});

test('turning off 初一十五 removes it from the countdown', async () => {
  await openSettings({ now: '2027-01-21T10:00+08:00' });

  await pressControl('初一、十五', 'switch');
  await pressControl('今日', 'tab');

  expect(screen.queryByRole('button', { name: /^接下來，十五/ })).toBeNull();
  expect(screen.getByRole('button', { name: /^接下來，尾牙/ })).toBeOnTheScreen();
});

test('a failed save is retried from its banner', async () => {
  const { storage } = await openSettings();
  storage.failsWrites = true;
  await pressControl('大', 'radio');
  storage.failsWrites = false;

  await pressControl('再存一次');

  expect(storage.items.settings).toBe('{"version":1,"records":{"textSize":"L"}}');
});

test('an invalid stored setting is reported and the others still apply', async () => {
  await renderApp({
    storedItems: createStoredItems({ settings: { textSize: 'XL', language: 'en' } }),
  });

  expect(screen.getByText('Some data was unreadable')).toBeOnTheScreen();
});

test('About shows the disclaimer', async () => {
  await openSettings();

  await pressControl('關於這個 App');

  expect(screen.getByText(/請以家中與在地的做法為準/)).toBeOnTheScreen();
});

test('a licence expands to its text', async () => {
  await openSettings();
  await pressControl('關於這個 App');
  await pressControl('開放原始碼授權');

  await pressControl(/^Noto Serif TC/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
