import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl, renderApp } from '../../../test/support/renderApp';

async function openWidgetsPage(options) {
  await renderApp(options);
  await pressControl('設定', 'tab');
  await pressControl('桌面小工具');
}

test.each(['小', '中', '大'])('previews today’s widget in size %s', async (size) => {
  await openWidgetsPage();

  expect(
    screen.getByRole('img', { name: new RegExp(`小工具（${size}）.*尾牙`) }),
  ).toBeOnTheScreen();
});

test('gives the steps of this platform', async () => {
  await openWidgetsPage();

  const expectedStep = Platform.select({
    ios: '左右滑動挑大小，再點「加入小工具」。',
    android: '按住喜歡的大小，拖到桌面上再放開。',
  });
  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

test('previews the message when the clock is outside the supported range', async () => {
  await openWidgetsPage({ now: '2101-01-01T10:00+08:00' });

  expect(screen.getAllByRole('img', { name: /手機的日期，好像不對/ })).toHaveLength(3);
});
