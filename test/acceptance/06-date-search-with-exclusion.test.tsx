import { screen } from '@testing-library/react-native';

import { getAlmanacDay } from '../../src/domain/almanac/almanacDay';
import { listResultLabels } from '../support/dateSearch';
import { pressControl, renderApp } from '../support/renderApp';

async function searchMovingInWithoutRat() {
  const services = await renderApp({ now: '2027-03-01T10:00+08:00', languageCode: 'en' });
  await pressControl('Date Search', 'tab');
  await pressControl(/^Moving in/, 'radio');
  await pressControl(/^Dates/);
  await pressControl('3 months', 'radio');
  await pressControl('Done');
  await pressControl(/^Avoid clashes/);
  await pressControl('Rat', 'checkbox');
  await pressControl('Done');
  await pressControl('Search');
  return services;
}

/** Reads the dates from the shared text, because the virtualised list renders only ten rows. */
async function listResultDays({ sharing }) {
  await pressControl('Share');
  const dateTexts = sharing.sharedTexts[0].match(/(?<=^\w{3}, )\w+ \d+, 2027/gm);
  return dateTexts.map((text) => getAlmanacDay(new Date(`${text} UTC`).toISOString().slice(0, 10)));
}

test('the results omit March 4, which favours moving in but clashes with the rat', async () => {
  await searchMovingInWithoutRat();

  expect(screen.getByText('20 dates')).toBeOnTheScreen();
  expect(listResultLabels().slice(0, 2)).toEqual([
    expect.stringMatching(/^Mar 1 Monday/),
    expect.stringMatching(/^Mar 6 Saturday/),
  ]);
});

test('no result clashes with the rat', async () => {
  const days = await listResultDays(await searchMovingInWithoutRat());

  expect(days.filter((day) => day.clashAnimal !== 'rat')).toHaveLength(20);
});

test('every result lists moving in as favourable', async () => {
  const days = await listResultDays(await searchMovingInWithoutRat());

  expect(days.filter((day) => day.favourable.includes('move-in'))).toHaveLength(20);
});
