import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('lunar 1/3 counts down to the Jade Emperor’s birthday', async () => {
  await renderApp({ now: '2027-02-08T10:00+08:00', languageCode: 'en' });

  expect(screen.getByText('Next: 1st lunar month 9th (Jade Emperor) in 6 days')).toBeOnTheScreen();
});

test('an earth-god feast day is listed when it is sooner than the next festival', async () => {
  await renderApp({ now: '2027-01-22T10:00+08:00', languageCode: 'en' });

  expect(
    screen.getByText('Next: 12th lunar month 16th (Last Earth God Feast) in 1 day'),
  ).toBeOnTheScreen();
});
