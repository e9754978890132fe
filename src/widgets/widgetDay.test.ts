import { WIDGET_CONTENT } from './widgetContent';
import { getWidgetDay } from './widgetDay';
import { DEFAULT_PREFERENCES } from '../../test/support/worshipPreferences';

function getDay(date, preferences = {}) {
  return getWidgetDay(
    date,
    { ...DEFAULT_PREFERENCES, language: 'zh-TW', ...preferences },
    WIDGET_CONTENT,
  );
}

test('omits funeral terms', () => {
  expect(getDay('2027-02-11').favourable).toEqual(['祭祀', '齋醮', '沐浴']);
});

test('omits 忌祭祀 on a worship day', () => {
  expect(getDay('2027-01-23').unfavourable).not.toContain('祭祀');
});

test('keeps 忌祭祀 on any other day', () => {
  expect(getDay('2027-01-11').unfavourable).toContain('祭祀');
});

test('shows an empty list as 無', () => {
  expect(getDay('2027-02-05').unfavourable).toEqual(['無']);
});

test('words 諸事不宜 as “everything else” beside favourable terms', () => {
  expect(getDay('2027-02-04').unfavourable).toEqual(['其餘不宜']);
});

test('names every primary event of a worship day', () => {
  expect(getDay('2027-02-06')).toMatchObject({ eventNames: ['春節', '初一'], daysUntilWorship: 0 });
});

test('counts down to the next worship day', () => {
  expect(getDay('2027-02-11')).toMatchObject({ eventNames: ['天公生'], daysUntilWorship: 3 });
});

test('counts a minor event that has a reminder', () => {
  const day = getDay('2027-02-11', { remindedEventIds: ['qingshui-zushi-birthday'] });

  expect(day).toMatchObject({ eventNames: ['清水祖師聖誕'], daysUntilWorship: 0 });
});

test('names no event after the last worship day of 2100', () => {
  expect(getDay('2100-12-31', { observesFirst15: false }).eventNames).toEqual([]);
});
