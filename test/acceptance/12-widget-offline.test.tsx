import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../support/renderApp';
import { createWidgetRenderer, listWidgetTexts } from '../support/widgetRuntime';

let renderWidget;

beforeAll(() => {
  renderWidget = createWidgetRenderer(Platform.OS);
}, 300_000);

/** Launches the app on 2027-01-23, lunar 12/16, and quits it. Returns its last snapshot. */
async function launchAndQuitApp(options = {}) {
  const { widgets } = await renderApp({ now: '2027-01-23T21:00+08:00', ...options });
  await screen.unmount();
  return widgets.snapshots.at(-1);
}

function getLunarDateTexts(now, snapshot) {
  return listWidgetTexts(renderWidget({ now, snapshot })).slice(0, 2);
}

test('the medium widget shows the same lunar date until midnight in Taiwan', async () => {
  const snapshot = await launchAndQuitApp();

  expect(getLunarDateTexts('2027-01-23T23:59:59+08:00', snapshot)).toEqual(['農曆十二月', '十六']);
});

test('it shows the new lunar date one second after midnight', async () => {
  const snapshot = await launchAndQuitApp();

  expect(getLunarDateTexts('2027-01-24T00:00:01+08:00', snapshot)).toEqual(['農曆十二月', '十七']);
});

test('it shows the current lunar date 400 days after the last launch', async () => {
  const snapshot = await launchAndQuitApp();

  expect(getLunarDateTexts('2028-02-27T00:00:01+08:00', snapshot)).toEqual(['農曆二月', '初三']);
});

test('it keeps the app’s language 400 days after the last launch', async () => {
  const snapshot = await launchAndQuitApp({ languageCode: 'en' });

  expect(getLunarDateTexts('2028-02-27T00:00:01+08:00', snapshot)).toEqual(['Lunar', '2/3']);
});
