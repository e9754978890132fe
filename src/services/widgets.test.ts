import { createWidget } from 'expo-widgets';
import { Linking, Platform } from 'react-native';

import { createNativeWidgets } from './widgets';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ reload: jest.fn() })) }));

const widgets = createNativeWidgets({ layoutSource: 'layout', tapUrl: 'app://today' });

beforeEach(() => jest.clearAllMocks());

test('stores the snapshot for each widget of this platform', () => {
  widgets.writeSnapshot('{}');

  const expectedNames = Platform.select({
    ios: ['AlmanacWidget'],
    android: ['SmallAlmanacWidget', 'MediumAlmanacWidget', 'LargeAlmanacWidget'],
  });
  expect(createWidget.mock.calls).toEqual(
    expectedNames.map((name) => [name, 'layout', { snapshot: '{}' }]),
  );
});

test('redraws a widget after storing its snapshot', () => {
  widgets.writeSnapshot('{}');

  expect(createWidget.mock.results[0].value.reload).toHaveBeenCalledTimes(1);
});

test.each([
  ['app://today', 1],
  ['app://other', 0],
])('the URL %s counts as %i taps', (url, expectedTapCount) => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const listener = jest.fn();
  widgets.addTapListener(listener);

  addEventListener.mock.lastCall[1]({ url });

  expect(listener).toHaveBeenCalledTimes(expectedTapCount);
});
