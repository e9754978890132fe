import * as fc from 'fast-check';

import { WIDGET_CONTENT } from './widgetContent';
import { getWidgetDay } from './widgetDay';
import { listTexts } from './widgetNode';
import { createWidgetTree } from './widgetTree';
import { PROPERTY_OPTIONS, supportedDateArbitrary } from '../../test/support/arbitraries';
import { DEFAULT_PREFERENCES } from '../../test/support/worshipPreferences';
import { WORSHIP_EVENTS } from '../domain/worship/worshipEvents';
import { getColors } from '../theme/colors';

function createTree({ date, language = 'zh-TW', remindedEventIds = [], width, height }) {
  const preferences = { ...DEFAULT_PREFERENCES, language, remindedEventIds };
  const day = getWidgetDay(date, preferences, WIDGET_CONTENT);
  return createWidgetTree({ day, language, colors: getColors('light', false), width, height });
}

function listNodes(node) {
  return [node, ...(node.children ?? []).flatMap(listNodes)];
}

/** Returns the height that the children of `node` need. */
function measureContentHeight(node) {
  const heights = (node.children ?? []).map((child) =>
    typeof child.height === 'number' ? child.height : (child.size ?? measureContentHeight(child)),
  );
  const height =
    node.direction === 'column'
      ? heights.reduce((sum, value) => sum + value, 0)
      : Math.max(0, ...heights);
  return height + (node.paddingBottom ?? 0);
}

const optionsArbitrary = fc.record({
  date: supportedDateArbitrary,
  language: fc.constantFrom('zh-TW', 'en'),
  remindedEventIds: fc.constantFrom(
    [],
    WORSHIP_EVENTS.map(({ id }) => id),
  ),
  width: fc.integer({ min: 130, max: 700 }),
  height: fc.integer({ min: 110, max: 700 }),
});

function assertTreeProperty(assertTree) {
  fc.assert(
    fc.property(optionsArbitrary, (options) => assertTree(createTree(options), options)),
    PROPERTY_OPTIONS,
  );
}

test('the small widget shows the worship, the lunar date, 宜 and 忌', () => {
  const tree = createTree({ date: '2027-01-23', width: 158, height: 158 });

  expect(listTexts(tree)).toEqual([
    '今天 尾牙',
    '十二月十六',
    '宜',
    '嫁娶 入宅',
    '忌',
    '開市 出行',
  ]);
});

test('the large widget adds the Gregorian date, the year and the clash', () => {
  const tree = createTree({ date: '2027-01-23', width: 338, height: 354 });

  expect(listTexts(tree)).toEqual(
    expect.arrayContaining(['23', '星期六', '農曆・丙午馬年', '沖猴・煞北']),
  );
});

test('a list of which no term fits reads “See app”', () => {
  const tree = createTree({ date: '2027-02-20', language: 'en', width: 130, height: 110 });

  expect(listTexts(tree).slice(-2)).toEqual(['✕', 'See app']);
});

test('no text is under 18 at any size', () => {
  assertTreeProperty((tree) => {
    const fontSizes = listNodes(tree).flatMap((node) => node.fontSize ?? []);

    expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(18);
  });
});

test('the content is never taller than the widget', () => {
  assertTreeProperty((tree, { height }) => {
    expect(measureContentHeight(tree)).toBeLessThanOrEqual(height);
  });
});

test('the content of a box is never taller than the box', () => {
  assertTreeProperty((tree) => {
    expect(listNodes(tree).filter((node) => measureContentHeight(node) > node.height)).toEqual([]);
  });
});

test('every length is an integer, as Glance requires', () => {
  assertTreeProperty((tree) => {
    const numbers = listNodes(tree)
      .flatMap(Object.values)
      .filter((value) => typeof value === 'number');

    expect(numbers.filter((value) => !Number.isInteger(value))).toEqual([]);
  });
});
