import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, typeText } from '../../../test/support/renderApp';

async function enterDate(calendarName, year, month, day) {
  await renderApp();
  await pressControl('月曆', 'tab');
  await pressControl('查日期');
  await pressControl(calendarName, 'radio');
  await typeText('年', year);
  await typeText('月', month);
  await typeText('日', day);
}

test('converts a 民國 date in full-width digits to lunar', async () => {
  await enterDate('國曆', '８５', '７', '１５');

  expect(screen.getByText('五月三十')).toBeOnTheScreen();
});

test('converts a date in a leap month to Gregorian', async () => {
  await enterDate('農曆', '2033', '11', '1');

  await pressControl('這是閏月', 'switch');

  expect(screen.getByText('2033年12月22日')).toBeOnTheScreen();
});

test('switching calendars converts the fields', async () => {
  await enterDate('國曆', '2027', '2', '5');

  await pressControl('農曆', 'radio');

  expect(['年', '月', '日'].map((label) => screen.getByLabelText(label).props.value)).toEqual([
    '2026',
    '12',
    '29',
  ]);
});

test('a day that does not exist gets a message and keeps the text', async () => {
  await enterDate('農曆', '2026', '12', '30');

  expect(screen.getByRole('alert')).toHaveTextContent('這個月有 29 天，請填 1 到 29。');
  expect(screen.getByLabelText('日')).toHaveDisplayValue('30');
});

test('opens the day on Today', async () => {
  await enterDate('農曆', '2030', '1', '1');

  await pressControl('看這一天');

  expect(screen.getByText('2月3日拜什麼')).toBeOnTheScreen();
});

test('opens the month in Calendar', async () => {
  await enterDate('國曆', '1900', '1', '1');

  await pressControl('看這個月的月曆');

  expect(screen.getByText('1900年1月')).toBeOnTheScreen();
});
