import { screen, within } from '@testing-library/react-native';

import { createBirthdays, createFamilyDate } from '../../../test/support/familyRecords';
import { pressControl } from '../../../test/support/renderApp';
import { openFamilyDates } from '../../../test/support/renderFamilyApp';
import { createStoredItems } from '../../../test/support/storedRecords';
import { getColors } from '../../theme/colors';

function listRowNames() {
  const rows = screen.getAllByRole('button', { name: /，(生日|忌日|對年|自家拜拜)，農曆/ });
  return rows.map((row) => row.props.accessibilityLabel.split('，')[0]);
}

describe('the list', () => {
  test('offers to add a date when it is empty', async () => {
    await openFamilyDates();

    await pressControl('新增日子');

    expect(screen.getByLabelText('稱呼')).toBeOnTheScreen();
  });

  test('is ordered by next date, with death anniversaries after the others', async () => {
    await openFamilyDates([
      { name: '阿祖', kind: 'deathAnniversary', lunarMonth: 1, lunarDay: 4 },
      { name: '剛過生日', lunarMonth: 1, lunarDay: 2 },
      { name: '阿公' },
      { name: '廟會', kind: 'householdWorship', lunarMonth: 3 },
    ]);

    expect(listRowNames()).toEqual(['廟會', '阿公', '剛過生日', '阿祖']);
  });

  test.each([
    [
      { lunarMonth: 1, lunarDay: 20, lunarYear: 1951 },
      '阿嬤，還有 17 天，2月25日 週四，生日，農曆正月二十，屬兔，虛歲 77',
    ],
    [
      { lunarYear: 1955 },
      '阿嬤，還有 219 天，9月15日 週三，生日，農曆八月十五，屬羊，虛歲 73，今年犯太歲',
    ],
    [
      { lunarMonth: 12, lunarDay: 30 },
      '阿嬤，還有 351 天，2028年1月25日 週二，生日，農曆十二月三十，這次以廿九代替',
    ],
    [
      { kind: 'deathAnniversary', lunarYear: 2015 },
      '阿嬤，還有 219 天，9月15日 週三，忌日，農曆八月十五',
    ],
  ])('reads %j as "%s"', async (fields, name) => {
    await openFamilyDates([fields]);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows the lunar date of an early 對年', async () => {
    const death = { kind: 'deathAnniversary', lunarMonth: 5, lunarDay: 3, lunarYear: 2030 };
    await openFamilyDates([death], { now: '2031-05-01T10:00+08:00' });

    expect(screen.getByRole('button', { name: /，對年，農曆四月初三$/ })).toBeOnTheScreen();
  });

  test('shows the countdown of an imminent death anniversary in the plain text colour', async () => {
    await openFamilyDates([{ kind: 'deathAnniversary', lunarMonth: 1, lunarDay: 4 }]);

    const row = screen.getByRole('button', { name: /^阿嬤，明天/ });

    expect(within(row).getByText('明天')).toHaveStyle({ color: getColors('light', false).text });
  });

  test('says when the next date is after 2100', async () => {
    await openFamilyDates([{}], { now: '2100-12-31T10:00+08:00' });

    expect(screen.getByText('只能查到 2100 年')).toBeOnTheScreen();
  });
});

describe('with 200 dates', () => {
  test('the limit replaces the add button', async () => {
    await openFamilyDates(createBirthdays(200));

    expect(screen.getByText('最多可以記 200 筆。要再新增，請先刪掉一筆。')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '新增日子' })).toBeNull();
  });

  test('only the first rows are rendered', async () => {
    await openFamilyDates(createBirthdays(200));

    expect(listRowNames().length).toBeLessThan(30);
  });
});

describe('damaged storage', () => {
  const TRUNCATED_TEXT = '{"version":1,"records":{"a":{"name":"阿嬤"';

  test('is reported', async () => {
    await openFamilyDates([], { storedItems: { familyDates: TRUNCATED_TEXT } });

    expect(screen.getByText('有些資料讀不出來')).toBeOnTheScreen();
  });

  test('is copied to a second key', async () => {
    const { storage } = await openFamilyDates([], { storedItems: { familyDates: TRUNCATED_TEXT } });

    expect(Object.values(storage.items).filter((text) => text === TRUNCATED_TEXT)).toHaveLength(2);
  });

  test('one invalid record does not hide the valid ones', async () => {
    const familyDates = {
      阿嬤: createFamilyDate(),
      阿公: createFamilyDate({ name: '阿公', lunarMonth: 13 }),
      姑姑: createFamilyDate({ name: '姑姑' }),
    };

    await openFamilyDates([], { storedItems: createStoredItems({ familyDates }) });

    expect(listRowNames()).toEqual(['阿嬤', '姑姑']);
    expect(screen.getByText('有些資料讀不出來')).toBeOnTheScreen();
  });
});
