import { WIDGET_CONTENT } from '../../src/widgets/widgetContent';
import { createSnapshot } from '../../src/widgets/widgetSnapshot';
import {
  createSnapshotJson,
  createWidgetRenderer,
  findModifier,
  listNodes,
  listWidgetTexts,
  readLayoutSource,
} from '../support/widgetRuntime';

const WEIYA = '2027-01-23T10:00+08:00';
const WEIYA_TEXTS = [
  '農曆十二月',
  '十六',
  '1/23 週六',
  '今天 尾牙',
  '宜',
  '嫁娶 入宅 移徙',
  '忌',
  '開市 出行 訂盟',
];
const LARGE_SIZE = { width: 338, height: 354 };

const renderers = {};

beforeAll(() => {
  renderers.ios = createWidgetRenderer('ios');
  renderers.android = createWidgetRenderer('android');
}, 300_000);

function getBackground(node) {
  const modifier = findModifier(node, 'background');
  return modifier?.color ?? modifier?.style.color;
}

function createWeiyaSnapshot() {
  const { preferences } = JSON.parse(createSnapshotJson({}));
  return createSnapshot('2027-01-23', preferences, WIDGET_CONTENT);
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  const renderWidget = (options) => renderers[platform]({ now: WEIYA, ...options });

  test('computes the day in Chinese before the first launch', () => {
    expect(listWidgetTexts(renderWidget({}))).toEqual(WEIYA_TEXTS);
  });

  test.each(['', '{"preferences":', 'null', '[]', '{"preferences":{"language":"fr"},"days":7}'])(
    'computes the day when the snapshot is %j',
    (snapshot) => {
      expect(listWidgetTexts(renderWidget({ snapshot }))).toEqual(WEIYA_TEXTS);
    },
  );

  test('reads the day from a current snapshot', () => {
    const snapshot = createWeiyaSnapshot();
    snapshot.days[0].eventNames = ['快照'];

    expect(listWidgetTexts(renderWidget({ snapshot: JSON.stringify(snapshot) }))).toContain(
      '今天 快照',
    );
  });

  test('computes the day when the snapshot’s day is invalid', () => {
    const snapshot = createWeiyaSnapshot();
    snapshot.days[0].lunarDay = 31;

    expect(listWidgetTexts(renderWidget({ snapshot: JSON.stringify(snapshot) }))).toEqual(
      WEIYA_TEXTS,
    );
  });

  test('computes the same large widget as the app’s snapshot gives', () => {
    const options = { now: '2027-01-25T10:00+08:00', size: LARGE_SIZE };
    const snapshot = JSON.stringify(createWeiyaSnapshot());

    expect(listWidgetTexts(renderWidget(options))).toEqual(
      listWidgetTexts(renderWidget({ ...options, snapshot })),
    );
  });

  test('applies the worship preferences of a stale snapshot', () => {
    const snapshot = createSnapshotJson({ observesFirst15: false });
    const tree = renderWidget({ now: '2034-01-19T10:00+08:00', snapshot });

    expect(listWidgetTexts(tree)).toContain('2天後 作牙');
  });

  test.each([
    [{ theme: 'system' }, 'dark', '#241C18'],
    [{ theme: 'light' }, 'dark', '#FFFDF8'],
    [{ theme: 'dark' }, 'light', '#241C18'],
    [{ theme: 'dark', highContrast: true }, 'light', '#000000'],
  ])(
    'with %j and the system colour scheme %s, the background is %s',
    (preferences, colorScheme, expectedColor) => {
      const tree = renderWidget({ snapshot: createSnapshotJson(preferences), colorScheme });

      expect(getBackground(tree)).toBe(expectedColor);
    },
  );

  test.each(['1899-12-31T23:59:59+08:00', '2101-01-01T00:00+08:00'])(
    'shows a message when the clock reads %s',
    (now) => {
      expect(listWidgetTexts(renderWidget({ now }))).toEqual([
        '手機的日期',
        '好像不對',
        '請到設定調整',
      ]);
    },
  );

  test('opens the app’s URL on a tap', () => {
    const modifier = findModifier(renderWidget({}), platform === 'ios' ? 'widgetURL' : 'openURL');

    expect(modifier.url).toBe('baibai-almanac://today');
  });
});

test('an English iPhone shows English before the first launch', () => {
  const tree = renderers.ios({ now: WEIYA, languageCode: 'en' });

  expect(listWidgetTexts(tree)).toContain('Last Earth God Feast');
});

test('a tinted iPhone home screen gets no opaque fill, which would hide the text', () => {
  const tree = renderers.ios({ now: WEIYA, widgetRenderingMode: 'accented' });

  expect(new Set(listNodes(tree).flatMap((node) => getBackground(node) ?? []))).toEqual(
    new Set(['#FFFFFF2E']),
  );
});

test('Android text is divided by the font scale that the system multiplies it by', () => {
  const tree = renderers.android({ now: WEIYA, snapshot: createSnapshotJson({ fontScale: 1.5 }) });

  expect(listNodes(tree).find((node) => node.props.text === '農曆十二月').props.fontSize).toBe(12);
});

test('the bundle is under 400 KB', () => {
  expect(readLayoutSource().length).toBeLessThan(400_000);
});

test('the bundle declares no block-scoped variable, which Android’s runtime mishandles', () => {
  expect(readLayoutSource()).not.toMatch(/[({;}](let|const)[ [{]/);
});
