import { act, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../test/support/renderApp';

test('a tap returns from another date to the current day', async () => {
  const { widgets } = await renderApp();
  await pressControl('後一天');

  await act(() => widgets.tapWidget());

  expect(screen.getByRole('button', { name: '1月23日・今天' })).toBeOnTheScreen();
});

test('a tap returns from a pushed screen of another tab to the current day', async () => {
  const { widgets } = await renderApp();
  await pressControl('後一天');
  await pressControl('設定', 'tab');
  await pressControl('桌面小工具');

  await act(() => widgets.tapWidget());

  expect(screen.getByRole('button', { name: '1月23日・今天' })).toBeOnTheScreen();
});
