import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/renderApp';

test('tapping the breaking-ground chip opens its explanation', async () => {
  await renderApp({ now: '2027-02-08T10:00+08:00', languageCode: 'en' });

  await pressControl(/^Avoid, Breaking ground/);

  expect(screen.getByRole('heading', { name: 'Breaking ground' })).toBeOnTheScreen();
  expect(screen.getByText(/first spade/)).toBeOnTheScreen();
});

test('tapping 動土 opens its explanation in Chinese', async () => {
  await renderApp({ now: '2027-02-08T10:00+08:00' });

  await pressControl(/^忌，動土/);

  expect(screen.getByText(/挖下第一鏟土/)).toBeOnTheScreen();
});
