import { act, screen } from '@testing-library/react-native';

import { pressControl, renderApp, restartApp, typeText } from '../support/renderApp';

async function addBirthday() {
  const services = await renderApp({ now: '2027-03-01T10:00+08:00', languageCode: 'en' });
  await pressControl(/^Family dates/);
  await pressControl('Add a date');
  await typeText('Name', 'Grandma');
  await typeText('Month', '8');
  await typeText('Day', '15');
  await pressControl('Save');
  return services;
}

test('a birthday on lunar 8/15 shows this year’s Gregorian date', async () => {
  await addBirthday();

  expect(screen.getByRole('button', { name: /^Grandma, .*Wed, Sep 15/ })).toBeOnTheScreen();
});

test('the open list shows the new conversion when the device reaches the next year', async () => {
  const { clock } = await addBirthday();

  await act(() => clock.advanceTo('2028-03-01T10:00+08:00'));

  expect(screen.getByRole('button', { name: /^Grandma, .*Tue, Oct 3/ })).toBeOnTheScreen();
});

test('a launch in the next year shows the new conversion', async () => {
  const services = await addBirthday();
  services.clock.setTime('2028-03-01T10:00+08:00');

  await restartApp(services);
  await pressControl(/^Family dates/);

  expect(screen.getByRole('button', { name: /^Grandma, .*Tue, Oct 3/ })).toBeOnTheScreen();
});
