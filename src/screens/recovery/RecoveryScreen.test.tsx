import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/support/renderApp';
import * as Headline from '../../ui/Headline';
import * as MonthView from '../calendar/MonthView';
import * as TermTitle from '../term/TermTitle';

const TITLE = '這一頁出了問題';
const RETRY = '重新打開';
const ERROR = new Error('Simulated failure');

/** Makes the function `name` of `target` throw until the returned spy is restored. */
function injectFailure(target, name) {
  return jest.spyOn(target, name).mockImplementation(() => {
    throw ERROR;
  });
}

async function openFailingAboutScreen() {
  const services = await renderApp();
  await pressControl('設定', 'tab');
  const failure = injectFailure(Headline, 'Headline');
  await pressControl('關於這個 App');
  return { ...services, failure };
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => jest.restoreAllMocks());

test('the crash reporter receives the name of the first screen', async () => {
  const { crashReporter } = await renderApp();

  expect(crashReporter.screenName).toBe('Today');
});

test('the crash reporter receives the screen name after navigation', async () => {
  const { crashReporter } = await renderApp();

  await pressControl('月曆', 'tab');

  expect(crashReporter.screenName).toBe('Calendar');
});

describe('an error in a pushed screen', () => {
  test('is reported once with the screen name', async () => {
    const { crashReporter } = await openFailingAboutScreen();

    expect(crashReporter.reports).toEqual([{ error: ERROR, screenName: 'About' }]);
  });

  test('is shown', async () => {
    await openFailingAboutScreen();

    expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
  });

  test('is announced to a screen reader', async () => {
    const { accessibility } = await openFailingAboutScreen();

    expect(accessibility.announcements).toContain(TITLE);
  });

  test('keeps the back button working', async () => {
    await openFailingAboutScreen();

    await pressControl('返回');

    expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
  });

  test('ends with a successful retry', async () => {
    const { failure } = await openFailingAboutScreen();
    failure.mockRestore();

    await pressControl(RETRY);

    expect(screen.getByRole('heading', { name: '關於' })).toBeOnTheScreen();
  });

  test('is shown again after a failed retry', async () => {
    await openFailingAboutScreen();

    await pressControl(RETRY);

    expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
  });
});

test('a sheet that failed can be closed', async () => {
  await renderApp({ now: '2027-02-08T10:00+08:00' });
  injectFailure(TermTitle, 'TermTitle');
  await pressControl(/^忌，動土/);
  expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();

  await pressControl('關閉');

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('a tab that failed is reported with its own name', async () => {
  const { crashReporter } = await renderApp();
  injectFailure(MonthView, 'MonthView');

  await pressControl('月曆', 'tab');

  expect(crashReporter.reports).toEqual([{ error: ERROR, screenName: 'Calendar' }]);
});

test('a tab that failed leaves the other tabs usable', async () => {
  await renderApp();
  injectFailure(MonthView, 'MonthView');
  await pressControl('月曆', 'tab');

  await pressControl('設定', 'tab');

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

test('a tab that failed recovers with a retry', async () => {
  await renderApp();
  const failure = injectFailure(MonthView, 'MonthView');
  await pressControl('月曆', 'tab');
  failure.mockRestore();

  await pressControl(RETRY);

  expect(screen.getByRole('tab', { name: '月曆' })).toBeSelected();
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

describe('an error outside every screen', () => {
  async function failNavigator() {
    const services = await renderApp();
    const failure = injectFailure(services.crashReporter, 'setScreenName');
    await pressControl('月曆', 'tab');
    failure.mockRestore();
    return services;
  }

  test('is reported', async () => {
    const { crashReporter } = await failNavigator();

    expect(crashReporter.reports).toEqual([{ error: ERROR, screenName: 'Today' }]);
  });

  test('ends with a retry, which opens Today', async () => {
    await failNavigator();

    await pressControl(RETRY);

    expect(screen.getByRole('tab', { name: '今日' })).toBeSelected();
  });
});
