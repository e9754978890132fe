import * as Sentry from '@sentry/react-native';
import { type } from 'arktype';
import { Platform } from 'react-native';

import { createSentryCrashReporter } from './sentryCrashReporter';
import { version } from '../../../package.json';
import { createFakeServices } from '../../../test/fakes/fakeServices';

// These tests run the real SDK's JavaScript client. fetch is replaced, so no request is made.
const DSN = 'https://key@sentry.invalid/1';
const NAME = '王秀英';
const LATIN_NAME = 'MaryWang';
const BIRTHDAY = '1950-03-08';
const PERSONAL_DATA = new RegExp(`${NAME}|${LATIN_NAME}|${BIRTHDAY}`);

const fetchMock = jest.fn();
let services;

// As on a phone. On any other engine the SDK replaces Promise with a polyfill that needs timers.
globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };

async function flushTasks() {
  await jest.advanceTimersByTimeAsync(100);
}

async function launchReporter(dsn = DSN) {
  const reporter = createSentryCrashReporter(dsn, services);
  await flushTasks();
  return reporter;
}

async function reportError(error = new Error('failure')) {
  (await launchReporter()).captureException(error);
  await flushTasks();
}

/** Queues one report on 2027-01-01 at 10:00, and then restores the network. */
async function reportErrorOffline() {
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  await reportError();
  fetchMock.mockClear();
}

function listSentBodies() {
  return fetchMock.mock.calls.map(([, request]) => request.body);
}

function getSentEvent() {
  return JSON.parse(listSentBodies()[0].split('\n')[2]);
}

function listQueuedReports() {
  return JSON.parse(services.storage.items.crashReports);
}

function catchError(throwError) {
  try {
    return throwError();
  } catch (error) {
    return error;
  }
}

beforeEach(() => {
  services = createFakeServices({ now: '2027-01-01T10:00+08:00' });
  globalThis.fetch = fetchMock.mockReset().mockResolvedValue({ ok: true, status: 200 });
  Sentry.getIsolationScope().clear();
});

describe('the outgoing event', () => {
  test('is an envelope posted to the project of the DSN', async () => {
    await reportError();

    const [url, { body }] = fetchMock.mock.calls[0];
    expect(url).toMatch('https://sentry.invalid/api/1/envelope/?sentry_version=7&sentry_key=key');
    expect(body.split('\n').map((line) => JSON.parse(line))).toMatchObject([
      { event_id: getSentEvent().event_id },
      { type: 'event' },
      { level: 'error' },
    ]);
  });

  test('carries the app version and the current screen name', async () => {
    const reporter = await launchReporter();

    reporter.setScreenName('Calendar');
    reporter.captureException(new Error('failure'));
    await flushTasks();

    expect(getSentEvent()).toMatchObject({
      release: `baibai-almanac@${version}`,
      tags: { screen: 'Calendar' },
    });
  });

  test('prefers the screen name given with the error', async () => {
    const reporter = await launchReporter();

    reporter.setScreenName('Calendar');
    reporter.captureException(new Error('failure'), 'EventDetail');
    await flushTasks();

    expect(getSentEvent().tags).toEqual({ screen: 'EventDetail' });
  });

  test('keeps the error class and the position in the bundle', async () => {
    const filename = Platform.OS === 'ios' ? 'main.jsbundle' : 'index.android.bundle';
    const stack = `RangeError: failure\n    at getDay (address at ${filename}:1:4321)`;

    await reportError(Object.assign(new RangeError('failure'), { stack }));

    // The SDK converts the 0-based Hermes column to 1-based.
    expect(getSentEvent().exception.values).toEqual([
      {
        type: 'RangeError',
        mechanism: { type: 'generic', handled: true },
        stacktrace: {
          frames: [{ filename: `app:///${filename}`, lineno: 1, colno: 4322, in_app: true }],
        },
      },
    ]);
  });

  test('asks Sentry not to store the IP address', async () => {
    await reportError();

    expect(getSentEvent().sdk.settings).toEqual({ infer_ip: 'never' });
  });

  test.each([
    ['a message', () => new Error(`Cannot save ${NAME}, born ${BIRTHDAY}`)],
    ['a message that parses as a frame', () => new Error(`x\n at ${LATIN_NAME} (${BIRTHDAY}:1:1)`)],
    ['an error name', () => Object.assign(new Error(BIRTHDAY), { name: LATIN_NAME })],
    ['an error property', () => Object.assign(new Error('failure'), { [NAME]: BIRTHDAY })],
    ['a cause', () => new Error('failure', { cause: new Error(`${NAME} ${BIRTHDAY}`) })],
    ['a thrown string', () => `${NAME} ${BIRTHDAY}`],
    ['a thrown object', () => ({ [NAME]: BIRTHDAY })],
    ['a JSON.parse error', () => catchError(() => JSON.parse(`${NAME} ${BIRTHDAY}`))],
    ['a schema error', () => catchError(() => type("'x'").assert(`${NAME} ${BIRTHDAY}`))],
  ])('omits a name and a birthday in %s', async (_, createError) => {
    await reportError(createError());

    expect(listSentBodies()).toEqual([expect.not.stringMatching(PERSONAL_DATA)]);
  });

  test('omits a name and a birthday on the scope', async () => {
    const reporter = await launchReporter();
    Sentry.addBreadcrumb({ message: NAME });
    Sentry.setUser({ username: NAME });
    Sentry.setTag('birthday', BIRTHDAY);
    Sentry.setExtra('birthday', BIRTHDAY);
    Sentry.setContext('device', { name: `${NAME}的 iPhone` });
    Sentry.getIsolationScope().addAttachment({ filename: 'family.txt', data: NAME });

    reporter.captureException(new Error('failure'));
    await flushTasks();

    expect(listSentBodies()).toEqual([expect.not.stringMatching(PERSONAL_DATA)]);
  });

  test('omits a name and a birthday in an uncaught error', async () => {
    await launchReporter();
    const handleUncaughtError = ErrorUtils.getGlobalHandler();

    // The SDK's handler ends by calling React Native's, which rethrows under Jest.
    await Promise.allSettled([handleUncaughtError(new Error(`${NAME} ${BIRTHDAY}`), true)]);
    await flushTasks();

    expect(listSentBodies()).toEqual([expect.not.stringMatching(PERSONAL_DATA)]);
  });
});

describe('the queue', () => {
  test('deletes a report once it is accepted', async () => {
    await reportError();

    expect(listQueuedReports()).toEqual([]);
  });

  test('sends an offline report at the next launch', async () => {
    await reportErrorOffline();

    await launchReporter();

    expect(fetchMock).toHaveBeenCalledTimes(1);
  });

  test('sends an offline report when the app returns to the foreground', async () => {
    await reportErrorOffline();

    services.lifecycle.enterForeground();
    await flushTasks();

    expect(fetchMock).toHaveBeenCalledTimes(1);
  });

  test('keeps a report that the server refuses', async () => {
    fetchMock.mockResolvedValue({ ok: false, status: 403 });

    await reportError();

    expect(listQueuedReports()).toHaveLength(1);
  });

  test.each([
    [400, 2],
    [429, 1],
  ])('after status %i, tries %i of two queued reports', async (status, expectedRequestCount) => {
    fetchMock.mockResolvedValue({ ok: false, status });
    await reportError(new Error('first'));
    await reportError(new Error('second'));
    fetchMock.mockClear();

    await launchReporter();

    expect(fetchMock).toHaveBeenCalledTimes(expectedRequestCount);
  });

  test('still sends a report one minute before it is 30 days old', async () => {
    await reportErrorOffline();

    services.clock.setTime('2027-01-31T09:59+08:00');
    await launchReporter();

    expect(fetchMock).toHaveBeenCalledTimes(1);
  });

  test('deletes a report unsent once it is 30 days old', async () => {
    await reportErrorOffline();

    services.clock.setTime('2027-01-31T10:00+08:00');
    await launchReporter();

    expect(fetchMock).not.toHaveBeenCalled();
    expect(listQueuedReports()).toEqual([]);
  });

  test('keeps at most 30 reports', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));
    const reporter = await launchReporter();

    for (let index = 0; index < 31; index += 1) reporter.captureException(new Error(`${index}`));
    await flushTasks();

    expect(listQueuedReports()).toHaveLength(30);
  });

  test('stores a report and finishes flushing while the request is still pending', async () => {
    fetchMock.mockReturnValue(new Promise(() => undefined));
    (await launchReporter()).captureException(new Error('failure'));

    const flushResult = Sentry.flush();
    await flushTasks();

    expect(await flushResult).toBe(true);
    expect(listQueuedReports()).toHaveLength(1);
  });

  test('aborts a request after 30 seconds', async () => {
    fetchMock.mockReturnValue(new Promise(() => undefined));
    await reportError();

    services.clock.advanceTo('2027-01-01T10:00:30+08:00');

    expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(true);
  });

  test('replaces damaged stored text', async () => {
    services.storage.items.crashReports = '{"broken';

    await reportError();

    expect(fetchMock).toHaveBeenCalledTimes(1);
    expect(listQueuedReports()).toEqual([]);
  });

  test('works again after a storage failure', async () => {
    const reporter = await launchReporter();
    services.storage.failsWrites = true;
    reporter.captureException(new Error('first'));
    await flushTasks();

    services.storage.failsWrites = false;
    reporter.captureException(new Error('second'));
    await flushTasks();

    expect(fetchMock).toHaveBeenCalledTimes(1);
  });
});

test('without a DSN, nothing is stored or sent', async () => {
  const reporter = await launchReporter('');

  reporter.setScreenName('Today');
  reporter.captureException(new Error('failure'));
  await flushTasks();

  expect(fetchMock).not.toHaveBeenCalled();
  expect(services.storage.items).toEqual({});
});
