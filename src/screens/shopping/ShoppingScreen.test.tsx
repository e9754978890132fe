import { act, screen } from '@testing-library/react-native';

import {
  createCustomOfferings,
  createHiddenOfferings,
  createTicks,
  DIJIZHU_ITEM_IDS,
} from '../../../test/support/offeringRecords';
import { listItemNames, openShoppingMode, toggleItem } from '../../../test/support/offerings';
import {
  pressControl,
  renderApp,
  restartApp,
  tapElementRepeatedly,
} from '../../../test/support/renderApp';
import { createStoredItems, readStoredRecords } from '../../../test/support/storedRecords';
import { Text } from '../../ui/Text';

// Records every render of a text, to find what a tick re-renders.
jest.mock('../../ui/Text', () => ({ Text: jest.fn(jest.requireActual('../../ui/Text').Text) }));

const TWO_TICKS = createTicks('dijizhu', ['fruit', 'rice-wine']);
const STALE_TIME = '2027-01-16T01:59:00.000Z';

async function openGuideList(records = {}, guideId = 'dijizhu') {
  const services = await renderApp({ storedItems: createStoredItems(records) });
  await openShoppingMode(guideId);
  return services;
}

async function openDayList(records = {}, date = '2027-01-23') {
  const now = `${date}T10:00+08:00`;
  const services = await renderApp({ now, storedItems: createStoredItems(records) });
  await pressControl('要買什麼');
  return services;
}

function getCounter(name) {
  return screen.getByRole('progressbar', { name });
}

function listHeadings() {
  return screen.getAllByRole('heading').map(({ props }) => props.children);
}

describe('ticking', () => {
  test('a tap lowers the remaining count', async () => {
    await openGuideList();

    await toggleItem('水果');

    expect(getCounter('還差 4 樣')).toHaveAccessibilityValue({ min: 0, max: 5, now: 1 });
  });

  test('a tap on a ticked row unticks it', async () => {
    await openGuideList({ offeringChecks: TWO_TICKS });

    await toggleItem('水果');

    expect(listItemNames({ checked: true })).toEqual(['米酒']);
  });

  test('a tap gives haptic feedback', async () => {
    const { haptics } = await openGuideList();

    await toggleItem('水果');

    expect(haptics.selectionCount).toBe(1);
  });

  test('the new count is announced to a screen reader', async () => {
    const { accessibility } = await openGuideList();

    await toggleItem('水果');

    expect(accessibility.announcements.at(-1)).toBe('還差 4 樣');
  });

  test('a ticked row keeps its position', async () => {
    await openGuideList();

    await toggleItem('雞腿便當');

    expect(listItemNames()).toEqual(['雞腿便當', '水果', '米酒', '地基主金', '線香']);
  });

  test.each([
    [6, []],
    [7, ['水果']],
  ])('%d taps within one frame store the ticks %j', async (tapCount, expectedNames) => {
    const services = await openGuideList();

    await tapElementRepeatedly(screen.getByRole('checkbox', { name: /^水果/ }), tapCount);
    await restartApp(services);
    await openShoppingMode('dijizhu');

    expect(services.haptics.selectionCount).toBe(tapCount);
    expect(listItemNames({ checked: true })).toEqual(expectedNames);
  });

  test('a tick re-renders only its row and the counter', async () => {
    await openDayList({ offeringChecks: TWO_TICKS });
    Text.mockClear();

    await toggleItem('雞腿便當');

    const renderedTexts = Text.mock.calls.map(([{ children }]) => children);
    expect(renderedTexts).toEqual(['還差', 12, '樣', '雞腿便當', '2 個']);
  });

  test('a failed save keeps the tick and says so', async () => {
    const { storage } = await openGuideList();
    storage.failsWrites = true;

    await toggleItem('水果');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(listItemNames({ checked: true })).toEqual(['水果']);
  });
});

describe('the finished state', () => {
  const FOUR_TICKS = createTicks('dijizhu', DIJIZHU_ITEM_IDS.slice(0, 4));

  test('the last tick replaces the count', async () => {
    await openGuideList({ offeringChecks: FOUR_TICKS });

    await toggleItem('線香');

    expect(getCounter('都買齊了，可以安心拜拜了')).toBeOnTheScreen();
  });

  test('its button returns to the guide', async () => {
    await openGuideList({ offeringChecks: FOUR_TICKS });
    await toggleItem('線香');

    await pressControl('買好了');

    expect(screen.getByRole('button', { name: '採買模式・都買齊了' })).toBeOnTheScreen();
  });
});

describe('Reset', () => {
  test('is disabled without ticks', async () => {
    await openGuideList();

    expect(screen.getByRole('button', { name: '清除勾選' })).toBeDisabled();
  });

  test('Undo restores the stored ticks exactly', async () => {
    const services = await openGuideList({ offeringChecks: TWO_TICKS });
    await pressControl('清除勾選');

    await pressControl('復原勾選');

    expect(readStoredRecords(services, 'offeringChecks')).toEqual(TWO_TICKS);
  });

  test('Undo works after two taps on Reset within one frame', async () => {
    await openGuideList({ offeringChecks: TWO_TICKS });
    await tapElementRepeatedly(screen.getByRole('button', { name: '清除勾選' }), 2);

    await pressControl('復原勾選');

    expect(listItemNames({ checked: true })).toEqual(['水果', '米酒']);
  });

  test('the next tick ends the offer to undo', async () => {
    await openGuideList({ offeringChecks: TWO_TICKS });
    await pressControl('清除勾選');

    await toggleItem('線香');

    expect(screen.queryByRole('button', { name: '復原勾選' })).toBeNull();
  });

  test('keeps the ticks of other guides', async () => {
    const otherTicks = createTicks('chuxi', ['fruit']);
    const services = await openGuideList({ offeringChecks: { ...TWO_TICKS, ...otherTicks } });

    await pressControl('清除勾選');

    expect(readStoredRecords(services, 'offeringChecks')).toMatchObject(otherTicks);
  });
});

describe('ticks over 7 days old', () => {
  const STALE_TICKS = createTicks('dijizhu', ['fruit', 'rice-wine'], STALE_TIME);

  function queryPrompt() {
    return screen.queryByRole('heading', { name: '要重新開始嗎？' });
  }

  test('stay ticked while the list offers to start again', async () => {
    await openGuideList({ offeringChecks: STALE_TICKS });

    expect(queryPrompt()).toBeOnTheScreen();
    expect(listItemNames({ checked: true })).toEqual(['水果', '米酒']);
  });

  test('a tick of exactly 7 days gets no offer', async () => {
    const offeringChecks = createTicks('dijizhu', ['fruit'], '2027-01-16T02:00:00.000Z');
    await openGuideList({ offeringChecks });

    expect(queryPrompt()).toBeNull();
  });

  test('get no offer beside a newer tick', async () => {
    await openGuideList({
      offeringChecks: { ...STALE_TICKS, ...createTicks('dijizhu', ['incense']) },
    });

    expect(queryPrompt()).toBeNull();
  });

  test('the offer stays after a tick, so that the rows do not move', async () => {
    await openGuideList({ offeringChecks: STALE_TICKS });

    await toggleItem('線香');

    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('starting again unticks them', async () => {
    await openGuideList({ offeringChecks: STALE_TICKS });

    await pressControl('重新開始');

    expect(listItemNames({ checked: true })).toEqual([]);
  });

  test('starting again can be undone', async () => {
    await openGuideList({ offeringChecks: STALE_TICKS });
    await pressControl('重新開始');

    await pressControl('復原勾選');

    expect(listItemNames({ checked: true })).toEqual(['水果', '米酒']);
  });

  test('keeping them also answers the offer in the guide', async () => {
    await openGuideList({ offeringChecks: STALE_TICKS });

    await pressControl('留著');
    await pressControl('關閉');

    expect(queryPrompt()).toBeNull();
    expect(listItemNames({ checked: true })).toEqual(['水果', '米酒']);
  });

  test('starting again keeps the recent ticks of another rite', async () => {
    await openDayList({ offeringChecks: { ...STALE_TICKS, ...createTicks('weiya', ['incense']) } });

    await pressControl('重新開始');

    expect(listItemNames({ checked: true })).toEqual(['線香']);
  });

  test('a list left open offers to start again when it resumes a week later', async () => {
    const { clock, lifecycle } = await openGuideList({ offeringChecks: TWO_TICKS });

    clock.setTime('2027-02-01T10:00+08:00');
    await act(() => lifecycle.enterForeground());

    expect(queryPrompt()).toBeOnTheScreen();
  });
});

describe('after a content update', () => {
  const REMOVED_ITEM_TICK = createTicks('dijizhu', ['removed-item']);

  test('the tick of a removed item is not counted', async () => {
    await openGuideList({ offeringChecks: { ...TWO_TICKS, ...REMOVED_ITEM_TICK } });

    expect(getCounter('還差 3 樣')).toBeOnTheScreen();
  });

  test('the ticks of a removed item and of a removed guide stay stored', async () => {
    const offeringChecks = { ...REMOVED_ITEM_TICK, ...createTicks('removed-guide', ['fruit']) };
    const services = await openGuideList({ offeringChecks });

    await toggleItem('水果');

    expect(readStoredRecords(services, 'offeringChecks')).toMatchObject(offeringChecks);
  });

  test('an item added to a finished list is the only one unticked', async () => {
    const previousItemIds = DIJIZHU_ITEM_IDS.filter((itemId) => itemId !== 'fruit');
    await openGuideList({ offeringChecks: createTicks('dijizhu', previousItemIds) });

    expect(listItemNames({ checked: false })).toEqual(['水果']);
  });
});

describe('sharing', () => {
  test('sends the remaining items, with custom ones', async () => {
    const { sharing } = await openGuideList({
      offeringChecks: TWO_TICKS,
      customOfferings: createCustomOfferings('dijizhu', ['打火機']),
    });

    await pressControl('傳給家人');

    expect(sharing.sharedTexts).toEqual([
      '拜地基主・還差 4 樣\n\n□ 雞腿便當：2 個\n□ 地基主金：1 份\n□ 線香：1 包\n□ 打火機',
    ]);
  });

  test('names the papers of a paper row', async () => {
    const { sharing } = await openGuideList({}, 'tudigong');

    await pressControl('傳給家人');

    expect(sharing.sharedTexts[0]).toContain('□ 土地公的金紙：各 1 份（壽金、刈金、福金）');
  });

  test('groups the items of a day by rite', async () => {
    const { sharing } = await openDayList();

    await pressControl('傳給家人');

    expect(sharing.sharedTexts[0].match(/【.+】/g)).toEqual(['【尾牙】', '【拜地基主】']);
  });

  test('omits a rite that is finished', async () => {
    const { sharing } = await openDayList({
      offeringChecks: createTicks('dijizhu', DIJIZHU_ITEM_IDS),
    });

    await pressControl('傳給家人');

    expect(sharing.sharedTexts[0].match(/【.+】/g)).toEqual(['【尾牙】']);
  });
});

describe('the screen lock', () => {
  test('is held while the list is open', async () => {
    const { keepAwake } = await openGuideList();

    expect(keepAwake.heldTags.size).toBe(1);
  });

  test.each(['關閉', '增減項目'])('is released by %s', async (buttonName) => {
    const { keepAwake } = await openGuideList();

    await pressControl(buttonName);

    expect(keepAwake.heldTags.size).toBe(0);
  });
});

describe('a list whose items are all hidden', () => {
  const hiddenOfferings = createHiddenOfferings('dijizhu', DIJIZHU_ITEM_IDS);

  test('is empty instead of finished', async () => {
    await openGuideList({ hiddenOfferings });

    expect(screen.getByRole('heading', { name: '清單是空的' })).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('leads to the editor', async () => {
    await openGuideList({ hiddenOfferings });

    await pressControl('增減項目');

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(5);
  });
});

describe('the list of a day', () => {
  test('has a heading for each rite', async () => {
    await openDayList();

    expect(listHeadings()).toEqual(['1月23日的採買', '尾牙', '拜地基主']);
  });

  test('counts the items of every rite', async () => {
    await openDayList({ offeringChecks: TWO_TICKS });

    expect(getCounter('還差 13 樣')).toBeOnTheScreen();
  });

  test('Reset unticks every rite', async () => {
    await openDayList({ offeringChecks: { ...TWO_TICKS, ...createTicks('weiya', ['incense']) } });

    await pressControl('清除勾選');

    expect(getCounter('還差 15 樣')).toBeOnTheScreen();
  });

  test('a heading opens the editor of its rite', async () => {
    await openDayList();

    await pressControl('增減「拜地基主」的項目');

    expect(screen.getByRole('heading', { name: '拜地基主的供品' })).toBeOnTheScreen();
  });

  test('a related rite opens its own list', async () => {
    await openDayList({}, '2027-09-15');

    await pressControl('拜月老');

    expect(getCounter('還差 7 樣')).toBeOnTheScreen();
  });

  test('closing a related rite returns to the day', async () => {
    await openDayList({}, '2027-09-15');
    await pressControl('拜月老');

    await pressControl('關閉');

    expect(screen.getByRole('heading', { name: '9月15日的採買' })).toBeOnTheScreen();
  });
});

describe('the New Year list', () => {
  async function openNewYearList() {
    await renderApp({ now: '2027-02-03T10:00+08:00' });
    await pressControl('拜拜', 'tab');
    await pressControl(/^過年採買清單/);
  }

  test('counts the items from 除夕 to 初五', async () => {
    await openNewYearList();

    expect(getCounter('還差 62 樣')).toBeOnTheScreen();
  });

  test('gives each rite its date', async () => {
    await openNewYearList();

    expect(screen.getAllByText('2月5日・週五')).toHaveLength(2);
  });

  test('renders only its first rows at first', async () => {
    await openNewYearList();

    expect(listItemNames()).toHaveLength(18);
  });
});
