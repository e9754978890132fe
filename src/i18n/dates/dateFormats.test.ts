import { dateFormats } from './dateFormats';

test.each([
  [1900, '民國前12年'],
  [1911, '民國前1年'],
  [1912, '民國元年'],
  [2027, '民國116年'],
])('formats the year %i as %s', (year, expectedText) => {
  expect(dateFormats['zh-TW'].formatMinguoYear(year)).toBe(expectedText);
});

test.each([
  [1, 1, false, '正月初一', '1st lunar month 1st'],
  [11, 22, true, '閏十一月廿二', 'Leap 11th lunar month 22nd'],
  [3, 13, false, '三月十三', '3rd lunar month 13th'],
  [12, 30, false, '十二月三十', '12th lunar month 30th'],
])('formats lunar %i/%i', (lunarMonth, lunarDay, isLeapMonth, ...expectedTexts) => {
  const date = { lunarMonth, lunarDay, isLeapMonth };

  expect(Object.values(dateFormats).map((format) => format.formatLunarDate(date))).toEqual(
    expectedTexts,
  );
});

test.each([
  ['00:05', '凌晨0:05', '12:05\u00A0am'],
  ['12:30', '中午12:30', '12:30\u00A0pm'],
  ['23:52', '晚上11:52', '11:52\u00A0pm'],
])('formats the time %s', (time, ...expectedTexts) => {
  expect(Object.values(dateFormats).map((format) => format.formatTime(time))).toEqual(
    expectedTexts,
  );
});
