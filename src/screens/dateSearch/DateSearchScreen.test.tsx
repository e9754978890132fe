import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { enterSearchRange, listResultLabels } from '../../../test/support/dateSearch';
import { createFamilyDate } from '../../../test/support/familyRecords';
import { pressControl, renderApp, typeText } from '../../../test/support/renderApp';
import { createStoredItems } from '../../../test/support/storedRecords';
import { indexById } from '../../domain/arrays';

const FAMILY_ITEMS = createStoredItems({
  familyDates: indexById([
    createFamilyDate({ name: '阿公', lunarYear: 1948 }),
    createFamilyDate({ name: '阿姨', lunarYear: null }),
    createFamilyDate({ name: '阿祖', lunarYear: 1990, kind: 'deathAnniversary' }),
  ]),
});

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

async function openSearch(options = {}) {
  const services = await renderApp({ now: '2027-03-01T10:00+08:00', ...options });
  await pressControl('擇日', 'tab');
  return services;
}

async function searchMoveIn(startDate, endDate) {
  await pressControl(/^入宅/, 'radio');
  await enterSearchRange(startDate, endDate);
  await pressControl('找好日子');
}

function listResultDates() {
  return listResultLabels().map((label) => label.split(' ')[0]);
}

async function selectActivityFromFullList(query, name) {
  await pressControl(/^更多/);
  await typeText('搜尋要做的事', query);
  await pressControl(name);
}

describe('the activity', () => {
  test('is named in everyday words, with the almanac term', async () => {
    await openSearch();

    expect(screen.getByRole('radio', { name: '提親，納采' })).toBeOnTheScreen();
  });

  test('can be a funeral term from the searchable list', async () => {
    await openSearch();

    await selectActivityFromFullList('撿骨', '撿骨，啟鑽');

    expect(screen.getByRole('radio', { name: '撿骨，啟鑽' })).toBeChecked();
  });

  test('is found by its explanation when no name matches', async () => {
    await openSearch();
    await pressControl(/^更多/);

    await typeText('搜尋要做的事', '婚禮');

    expect(screen.getByRole('button', { name: '結婚，嫁娶' })).toBeOnTheScreen();
  });

  test('is not offered when it is never favourable', async () => {
    await openSearch();
    await pressControl(/^更多/);

    await typeText('搜尋要做的事', '詞訟');

    expect(screen.getByText('找不到這件事')).toBeOnTheScreen();
  });
});

describe('the range', () => {
  test('defaults to three months from today', async () => {
    await openSearch();

    expect(screen.getByRole('button', { name: '期間，3月1日 – 5月31日' })).toBeOnTheScreen();
  });

  test('shows years when a preset reaches the next year', async () => {
    await openSearch();
    await pressControl(/^期間/);

    await pressControl('一年', 'radio');
    await pressControl('選好了');

    expect(screen.getByText('2027年3月1日 – 2028年2月29日')).toBeOnTheScreen();
  });

  test('takes the start and then the end from a calendar with lunar dates', async () => {
    await openSearch();
    await pressControl(/^期間/);

    await pressControl('3月8日，星期一，農曆二月初一');
    await pressControl('下個月');
    await pressControl('4月7日，星期三，農曆三月初一');
    await pressControl('選好了');

    expect(screen.getByText('3月8日 – 4月7日')).toBeOnTheScreen();
  });

  test('keeps a change when the user leaves by the back button', async () => {
    await openSearch();
    await pressControl(/^期間/);
    await pressControl('一個月', 'radio');

    await pressControl('返回');

    expect(screen.getByText('3月1日 – 3月31日')).toBeOnTheScreen();
  });

  test('rejects a typed date that does not exist', async () => {
    await openSearch();
    await pressControl(/^期間/);
    await pressControl('直接輸入日期');

    await typeText('日', '32');

    expect(screen.getByRole('button', { name: '就用這一天' })).toBeDisabled();
  });

  test('has its own message when it exceeds 366 days', async () => {
    await openSearch();

    await searchMoveIn('2028-01-01', '2029-01-01');

    expect(screen.getByRole('heading', { name: '一次最多找 366 天' })).toBeOnTheScreen();
  });

  test('stays within 2100 when the clock is later', async () => {
    await openSearch({ now: '2105-06-01T10:00+08:00' });

    expect(screen.getByText('2100年12月31日 – 2100年12月31日')).toBeOnTheScreen();
  });
});

describe('the excluded animals', () => {
  test('come with a suggestion for a wedding', async () => {
    await openSearch();

    await pressControl(/^不要沖到/);

    expect(screen.getByText('建議避開新人和雙方父母的生肖。')).toBeOnTheScreen();
  });

  test('can be several', async () => {
    await openSearch();
    await pressControl(/^不要沖到/);
    await pressControl('雞', 'checkbox');
    await pressControl('鼠', 'checkbox');
    await pressControl('選好了');

    await searchMoveIn('2027-03-01', '2027-03-11');

    expect(listResultDates()).toEqual(['3月6日', '3月9日', '3月11日']);
  });

  test('include the animal of a picked family member', async () => {
    await openSearch({ storedItems: FAMILY_ITEMS });
    await pressControl(/^不要沖到/);

    await pressControl('阿公', 'switch');
    await pressControl('選好了');

    expect(screen.getByRole('button', { name: '不要沖到，鼠（阿公）' })).toBeOnTheScreen();
  });

  test('let the user add another family member', async () => {
    await openSearch({ storedItems: FAMILY_ITEMS });
    await pressControl(/^不要沖到/);

    await pressControl('再加一位家人');

    expect(screen.getByRole('heading', { name: '新增日子' })).toBeOnTheScreen();
  });

  test('offer only birthdays that have a year', async () => {
    await openSearch({ storedItems: FAMILY_ITEMS });

    await pressControl(/^不要沖到/);

    expect(screen.getAllByRole('switch')).toEqual([screen.getByRole('switch', { name: '阿公' })]);
  });
});

describe('the filters', () => {
  test('keep only weekends', async () => {
    await openSearch();
    await pressControl('只找週六、週日', 'switch');

    await searchMoveIn('2027-03-01', '2027-03-11');

    expect(listResultDates()).toEqual(['3月6日']);
  });

  test('drop flagged days', async () => {
    await openSearch();
    await pressControl('避開有忌諱的日子', 'switch');

    await searchMoveIn('2027-03-09', '2027-03-11');

    expect(listResultDates()).toEqual(['3月9日']);
  });
});

describe('the results', () => {
  test('carry the weekday, lunar date, officer, clash, daytime hours and flags', async () => {
    await openSearch();

    await searchMoveIn('2027-03-11', '2027-03-11');

    expect(listResultLabels()).toEqual([
      '3月11日 星期四，農曆二月初四，開日，沖羊，煞東，吉時 清晨5–7點、上午9–11點、下午3–5點，留意 歲破（與年相沖）',
    ]);
  });

  test('are grouped by month', async () => {
    await openSearch();

    await searchMoveIn('2027-03-20', '2027-04-20');

    expect(screen.getAllByRole('heading', { name: /^2027年/ })).toEqual([
      screen.getByRole('heading', { name: '2027年3月' }),
      screen.getByRole('heading', { name: '2027年4月' }),
    ]);
  });

  test('name the family member whom a day clashes with', async () => {
    await openSearch({ storedItems: FAMILY_ITEMS });

    await searchMoveIn('2027-03-04', '2027-03-04');

    expect(screen.getByText(/沖鼠（阿公）/)).toBeOnTheScreen();
  });

  test('are announced to a screen reader', async () => {
    const { accessibility } = await openSearch();

    await searchMoveIn('2027-03-09', '2027-03-11');

    expect(accessibility.announcements.at(-1)).toBe('找到 2 天');
  });

  test('open their day on Today', async () => {
    await openSearch();
    await searchMoveIn('2027-03-01', '2027-03-11');

    await pressControl(/^3月9日/);

    expect(screen.getByRole('tab', { name: '今日' })).toBeSelected();
    expect(screen.getByText('二月初二')).toBeOnTheScreen();
  });

  test('remain after a visit to one of them', async () => {
    await openSearch();
    await searchMoveIn('2027-03-09', '2027-03-11');
    await pressControl(/^3月9日/);

    await pressControl('擇日', 'tab');

    expect(listResultDates()).toEqual(['3月9日', '3月11日']);
  });

  testOnAndroid('return with the system back button', async () => {
    await openSearch();
    await searchMoveIn('2027-03-09', '2027-03-11');
    await pressControl(/^3月9日/);

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(listResultDates()).toEqual(['3月9日', '3月11日']);
  });

  test('follow a changed form', async () => {
    await openSearch();
    await searchMoveIn('2027-03-01', '2027-03-11');

    await pressControl('改條件');
    await pressControl('只找週六、週日', 'switch');
    await pressControl('找好日子');

    expect(listResultDates()).toEqual(['3月6日']);
  });

  test('are shared as plain text', async () => {
    const { sharing } = await openSearch();
    await searchMoveIn('2027-03-10', '2027-03-11');

    await pressControl('分享');

    expect(sharing.sharedTexts).toEqual([
      [
        '適合入宅的日子',
        '3月10日 – 3月11日',
        '',
        '2027年3月11日 週四',
        '農曆二月初四・開日・沖羊・煞東',
        '吉時 清晨5–7點、上午9–11點、下午3–5點',
        '留意 歲破（與年相沖）',
        '',
        '拜拜農民曆・僅供參考，請以家中與在地的做法為準。',
      ].join('\n'),
    ]);
  });
});

describe('a search without results', () => {
  test('names the nearest later match', async () => {
    await openSearch();

    await searchMoveIn('2027-03-07', '2027-03-08');

    expect(screen.getByText('再往後，最近的好日子是 2027年3月9日 週二')).toBeOnTheScreen();
  });

  test('widens the range to that match in one tap', async () => {
    await openSearch();
    await searchMoveIn('2027-03-07', '2027-03-08');

    await pressControl('把期間延長到那天');

    expect(listResultDates()).toEqual(['3月9日']);
  });

  test('moves the range when that match is over 366 days from the start', async () => {
    await openSearch();
    await selectActivityFromFullList('雇傭', /^請人做事/);
    await pressControl('找好日子');

    await pressControl('改從那天開始找');

    expect(screen.getByText('2033年3月1日 – 2033年5月31日')).toBeOnTheScreen();
  });

  test('leads back to the form when no later match exists', async () => {
    await openSearch();
    await pressControl('只找週六、週日', 'switch');
    await searchMoveIn('2100-12-31', '2100-12-31');

    await pressControl('放寬條件');

    expect(screen.getByRole('button', { name: '找好日子' })).toBeOnTheScreen();
  });
});

test('a result names the major festival on its day', async () => {
  await openSearch();
  await enterSearchRange('2027-04-05', '2027-04-05');

  await pressControl('找好日子');

  expect(screen.getByText('清明')).toBeOnTheScreen();
});
