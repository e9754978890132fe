import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, swipeView, typeText } from '../../../test/support/renderApp';
import { createStoredItems } from '../../../test/support/storedRecords';

async function openCalendar(date = '2027-02-08') {
  await renderApp({ now: `${date}T10:00+08:00` });
  await pressControl('月曆', 'tab');
}

async function openYearList() {
  await openCalendar();
  await pressControl('全年', 'radio');
}

describe('the month view', () => {
  test('has a cell for each day', async () => {
    await openCalendar();

    expect(screen.getAllByTestId('day-cell')).toHaveLength(28);
  });

  test('names a three-character event at size L', async () => {
    const storedItems = createStoredItems({ settings: { textSize: 'L' } });
    await renderApp({ now: '2027-02-08T10:00+08:00', storedItems });

    await pressControl('月曆', 'tab');

    expect(screen.getByRole('button', { name: /^2月14日，/ })).toHaveTextContent('14天公生');
  });

  test.each([
    '今天，2月8日，星期一，農曆正月初三',
    '2月4日，星期四，農曆十二月廿八，立春',
    '2月14日，星期日，農曆正月初九，天公生',
  ])('reads a cell as "%s"', async (name) => {
    await openCalendar();

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('a day opens Today for that date', async () => {
    await openCalendar();

    await pressControl(/^2月14日，/);

    expect(screen.getByText('2月14日拜什麼')).toBeOnTheScreen();
  });

  test('an event opens Event Detail', async () => {
    await openCalendar();

    await pressControl(/^2月14日 星期日，天公生/);

    expect(screen.getByText(/天公就是玉皇大帝/)).toBeOnTheScreen();
  });

  test('the arrow moves from the 31st to the next month', async () => {
    await openCalendar('2027-01-31');

    await pressControl('下個月');

    expect(screen.getByText('2027年2月')).toBeOnTheScreen();
  });

  test('a swipe changes the month', async () => {
    await openCalendar();

    await swipeView('month-swipe', 120);

    expect(screen.getByText('2027年1月')).toBeOnTheScreen();
  });

  test.each([
    ['1900-01-15', '上個月'],
    ['2100-12-15', '下個月'],
  ])('on %s the arrow %s is disabled', async (date, name) => {
    await openCalendar(date);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('the year list', () => {
  test('omits minor events by default', async () => {
    await openYearList();

    expect(screen.queryByText('清水祖師聖誕')).toBeNull();
  });

  test('全部 adds minor events', async () => {
    await openYearList();

    await pressControl('全部', 'radio');

    expect(screen.getByText('清水祖師聖誕')).toBeOnTheScreen();
  });

  test('a search by alias covers minor events too', async () => {
    await openYearList();

    await typeText('搜尋節日或神明', '關公');

    expect(screen.getAllByText(/^關/).map((text) => text.props.children)).toEqual([
      '關聖帝君飛昇',
      '關平太子千秋',
      '關聖帝君聖誕',
    ]);
  });

  test('a search finds an event that is already past', async () => {
    await openYearList();

    await typeText('搜尋節日或神明', '尾牙');

    expect(screen.getByText('1月・已經過了')).toBeOnTheScreen();
  });

  test('a search without results offers to clear it', async () => {
    await openYearList();
    await typeText('搜尋節日或神明', '耶誕');

    await pressControl('清除搜尋');

    expect(screen.getByText('天公生')).toBeOnTheScreen();
  });
});
