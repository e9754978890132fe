import { act, screen } from '@testing-library/react-native';

import { IGNORE_WORD_JOINERS } from '../../../test/support/ignoreWordJoiners';
import { pressControl, renderApp, swipeView } from '../../../test/support/renderApp';

function renderAppOnDate(date, time = '10:00') {
  return renderApp({ now: `${date}T${time}+08:00` });
}

describe('the top block', () => {
  test('says what to do on a worship day', async () => {
    await renderAppOnDate('2027-01-23');

    expect(screen.getByText('謝土地公，再拜地基主')).toBeOnTheScreen();
  });

  test('怎麼拜 opens the only guide of the shown date', async () => {
    await renderAppOnDate('2027-02-13');
    await pressControl('後一天');

    await pressControl('怎麼拜');

    expect(screen.getByText(/^玉皇.*今天是農曆正月初九/, IGNORE_WORD_JOINERS)).toBeOnTheScreen();
  });

  test('怎麼拜 lists the guides of a day with several', async () => {
    await renderAppOnDate('2027-01-23');

    await pressControl('怎麼拜');

    expect(screen.getByRole('button', { name: '拜地基主，年節、入宅時拜' })).toBeOnTheScreen();
  });

  test('要買什麼 opens the day’s shopping list', async () => {
    await renderAppOnDate('2027-01-23');

    await pressControl('要買什麼');

    expect(screen.getByRole('checkbox', { name: /麻糬/ })).toBeOnTheScreen();
  });

  test('the headline opens the event', async () => {
    await renderAppOnDate('2027-01-23');

    await pressControl('今天拜什麼，尾牙，謝土地公，再拜地基主，看由來和日期');

    expect(screen.getByRole('heading', { name: '日期' })).toBeOnTheScreen();
  });

  test('counts down to the next worship day', async () => {
    await renderAppOnDate('2027-01-23');

    expect(
      screen.getByRole('button', { name: '接下來，送神，十二月廿四，還有 8 天' }),
    ).toBeOnTheScreen();
  });

  test('is worded for the date when it is not today', async () => {
    await renderAppOnDate('2027-01-22');

    await pressControl('後一天');

    expect(screen.getByText('1月23日拜什麼')).toBeOnTheScreen();
    expect(screen.getByText('8 天後')).toBeOnTheScreen();
  });

  test('says on the eve that the rite starts tonight', async () => {
    await renderAppOnDate('2027-02-13');

    expect(screen.getByText(/^就在今晚：.*11 點/)).toBeOnTheScreen();
  });

  test('notes on 1/2 that many start only at 頭牙', async () => {
    await renderAppOnDate('2027-02-07');

    expect(screen.getByText('不少人從二月初二頭牙才開始作牙。')).toBeOnTheScreen();
  });

  test('opens a minor event from its secondary line', async () => {
    await renderAppOnDate('2027-02-11');

    await pressControl('今天是清水祖師聖誕');

    expect(screen.getByText(/北宋的高僧/)).toBeOnTheScreen();
  });
});

describe('宜 and 忌', () => {
  test('忌祭祀 is glossed 例行照拜 on a worship day', async () => {
    await renderAppOnDate('2027-01-23');

    expect(screen.getByRole('button', { name: '忌，祭祀，例行照拜' })).toBeOnTheScreen();
  });

  test('an empty list reads 無', async () => {
    await renderAppOnDate('2027-02-05');

    expect(screen.getByText('無')).toBeOnTheScreen();
  });

  test('a long list expands to every term', async () => {
    await renderAppOnDate('2027-01-23');

    await pressControl('看全部宜，還有 9 項');

    expect(screen.getAllByRole('button', { name: /^宜，/ })).toHaveLength(16);
  });
});

describe('the almanac', () => {
  test('shows the solar term’s time on its first day', async () => {
    await renderAppOnDate('2026-02-04');

    expect(screen.getByText('立春 凌晨4:02交節')).toBeOnTheScreen();
  });

  test('shows the clash with its ages', async () => {
    await renderAppOnDate('2006-01-30');

    expect(screen.getByRole('button', { name: '沖牛，34、94歲' })).toBeOnTheScreen();
  });

  test('marks the current hour', async () => {
    await renderAppOnDate('2027-01-23', '10:59');

    expect(screen.getByRole('button', { name: '巳時，上午9–11點，吉，現在' })).toBeOnTheScreen();
  });

  test('marks no hour from 23:00', async () => {
    await renderAppOnDate('2027-01-23', '23:00');

    expect(screen.queryByText('現在')).toBeNull();
  });
});

describe('changing the day', () => {
  test.each([
    [-120, '十二月十七'],
    [120, '十二月十五'],
    [-30, '十二月十六'],
  ])('a swipe of %i shows %s', async (translationX, expectedDate) => {
    await renderAppOnDate('2027-01-23');

    await swipeView('day-swipe', translationX);

    expect(screen.getByText(expectedDate)).toBeOnTheScreen();
  });

  test.each([
    ['回到今天', 'button'],
    ['今日', 'tab'],
  ])('%s returns to today', async (name, role) => {
    await renderAppOnDate('2027-01-23');
    await pressControl('前一天');

    await pressControl(name, role);

    expect(screen.getByText('1月23日・今天')).toBeOnTheScreen();
  });

  test.each([
    ['1900-01-01', '前一天'],
    ['2100-12-31', '後一天'],
  ])('on %s the arrow %s is disabled', async (date, name) => {
    await renderAppOnDate(date);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('a swipe stops at the end of the range', async () => {
    await renderAppOnDate('2100-12-31');

    await swipeView('day-swipe', -120);

    expect(screen.getByText('12月31日・今天')).toBeOnTheScreen();
  });
});

describe('the clock', () => {
  test('the day rolls over at Taiwan’s midnight', async () => {
    const { clock } = await renderAppOnDate('2027-02-05', '23:59');

    await act(() => clock.advanceTo('2027-02-06T00:00+08:00'));

    expect(screen.getByText('正月初一')).toBeOnTheScreen();
  });

  test('resuming after midnight shows the new day, even when another was open', async () => {
    const { clock, lifecycle } = await renderAppOnDate('2027-02-05', '21:00');
    await pressControl('前一天');

    clock.setTime('2027-02-06T07:00+08:00');
    await act(() => lifecycle.enterForeground());

    expect(screen.getByText('2月6日・今天')).toBeOnTheScreen();
  });

  test('a device on another date is told that the date is Taiwan’s', async () => {
    await renderApp({ now: '2027-01-23T10:00+08:00', utcOffsetMinutes: -300 });

    expect(screen.getByText('台灣現在是1月23日，這裡顯示台灣的日期。')).toBeOnTheScreen();
  });

  test.each(['1899-12-31', '2101-01-01'])('a clock on %s gets a message', async (date) => {
    await renderAppOnDate(date);

    expect(screen.getByText('手機的日期好像不對')).toBeOnTheScreen();
  });

  test.each(['1899-12-31', '2101-01-01'])('every tab opens with a clock on %s', async (date) => {
    const { crashReporter } = await renderAppOnDate(date);

    for (const tab of screen.getAllByRole('tab')) {
      const name = tab.props.accessibilityLabel;
      await pressControl(name, 'tab');
      expect(screen.getByRole('tab', { name })).toBeSelected();
    }
    expect(crashReporter.reports).toEqual([]);
  });
});

describe('reading aloud', () => {
  test('reads the dates, the worship and the almanac, without 忌祭祀', async () => {
    const { speech } = await renderAppOnDate('2027-01-23');

    await pressControl('唸給我聽');

    expect(speech.utterances).toEqual([
      {
        language: 'zh-TW',
        text: '今天是1月23日，星期六，農曆十二月十六。尾牙，謝土地公，再拜地基主。接下來：送神，十二月廿四，還有 8 天。宜：嫁娶、入宅、移徙、安床、動土、修造。忌：開市、出行、訂盟、納采、作灶、探病。沖猴。',
      },
    ]);
  });

  test.each([
    ['停止朗讀', 'button'],
    ['後一天', 'button'],
    ['月曆', 'tab'],
  ])('stops on %s', async (name, role) => {
    const { speech } = await renderAppOnDate('2027-01-23');
    await pressControl('唸給我聽');

    await pressControl(name, role);

    expect(speech.isSpeaking()).toBe(false);
  });

  test('can start again once it has finished', async () => {
    const { speech } = await renderAppOnDate('2027-01-23');
    await pressControl('唸給我聽');

    await act(async () => speech.finishSpeaking());

    expect(screen.getByRole('button', { name: '唸給我聽' })).toBeOnTheScreen();
  });

  test('says so when the phone has no voice', async () => {
    const { speech } = await renderAppOnDate('2027-01-23');
    speech.hasVoice = false;

    await pressControl('唸給我聽');

    expect(await screen.findByText('這支手機沒有中文語音')).toBeOnTheScreen();
  });
});
