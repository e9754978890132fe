import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from '../../../test/support/renderApp';
import { renderFamilyApp } from '../../../test/support/renderFamilyApp';

const FAMILY_DATES = [
  { lunarMonth: 1, lunarDay: 20 },
  { name: '阿祖', kind: 'deathAnniversary' },
];

async function openCalendar(view, familyDates = FAMILY_DATES) {
  await renderFamilyApp(familyDates);
  await pressControl('月曆', 'tab');
  await pressControl(view, 'radio');
}

describe('the month view', () => {
  test('a cell’s label names its family dates', async () => {
    await openCalendar('月');

    expect(screen.getByRole('button', { name: /^2月25日，.*，阿嬤（生日）$/ })).toBeOnTheScreen();
  });

  test('a family date in the list opens its editor', async () => {
    await openCalendar('月');

    await pressControl('2月25日 星期四，阿嬤，生日・正月二十');

    expect(screen.getByLabelText('稱呼')).toHaveDisplayValue('阿嬤');
  });
});

describe('the year list', () => {
  test('shows family dates among the major events', async () => {
    await openCalendar('全年');

    expect(screen.getByRole('button', { name: /^2月25日 星期四，阿嬤/ })).toBeOnTheScreen();
  });

  test('the family filter leaves only family dates', async () => {
    await openCalendar('全年');

    await pressControl('家人', 'radio');

    expect(screen.getAllByRole('button', { name: /^\d+月\d+日 星期/ })).toHaveLength(2);
  });

  test('the family filter offers to add the first date', async () => {
    await openCalendar('全年', []);

    await pressControl('家人', 'radio');

    expect(screen.getByRole('button', { name: '新增日子' })).toBeOnTheScreen();
  });

  test.each(['阿祖', '忌日', '阿祖 忌日', 'memorial'])(
    '"%s" finds a family date',
    async (query) => {
      await openCalendar('全年');

      await typeText('搜尋節日或神明', query);

      expect(screen.getByRole('button', { name: /^9月15日 星期三，阿祖/ })).toBeOnTheScreen();
    },
  );
});
