import type { ReactNativeOptions } from '@sentry/react-native';

import { createReportQueue } from './reportQueue';
import type { Clock } from '../clock';
import type { Lifecycle } from '../lifecycle';
import type { KeyValueStorage } from '../storage';

type Transport = ReturnType<NonNullable<ReactNativeOptions['transport']>>;
type Envelope = Parameters<Transport['send']>[0];

export interface TransportServices {
  clock: Clock;
  lifecycle: Lifecycle;
  storage: KeyValueStorage;
}

const REQUEST_TIMEOUT_MILLISECONDS = 30_000;
const HTTP_TOO_MANY_REQUESTS = 429;

/** Returns one body per error event, in Sentry's envelope format. Other item types are omitted. */
function serializeErrorEvents([{ event_id }, items]: Envelope): string[] {
  return items
    .filter(([itemHeader]) => itemHeader.type === 'event')
    .map((item) => [{ event_id }, ...item].map((line) => JSON.stringify(line)).join('\n'));
}

async function postReport(url: string, body: string, clock: Clock): Promise<Response> {
  const controller = new AbortController();
  const cancelTimer = clock.startTimer(REQUEST_TIMEOUT_MILLISECONDS, () => controller.abort());
  try {
    return await fetch(url, { method: 'POST', body, signal: controller.signal });
  } finally {
    cancelTimer();
  }
}

/**
 * Replaces the SDK's transport, whose offline cache has no expiry. Stores each event first, and
 * uploads the stored events at launch, on foreground and after each new event.
 */
export function createQueueingTransport(url: string, services: TransportServices): Transport {
  const { clock, lifecycle, storage } = services;
  const queue = createReportQueue(storage, clock);
  let lastWrite: Promise<unknown> = Promise.resolve();
  let lastUpload: Promise<unknown> = Promise.resolve();

  async function uploadReports(): Promise<void> {
    for (const body of await queue.listReports()) {
      const response = await postReport(url, body, clock);
      if (response.status === HTTP_TOO_MANY_REQUESTS) return;
      if (response.ok) await queue.removeReport(body);
    }
  }

  function scheduleUpload(): void {
    // After a network or storage failure, the reports stay queued for the next upload.
    lastUpload = lastUpload.then(uploadReports).catch(() => undefined);
  }

  scheduleUpload();
  lifecycle.addForegroundListener(scheduleUpload);

  return {
    async send(envelope) {
      lastWrite = Promise.allSettled(serializeErrorEvents(envelope).map(queue.addReport));
      await lastWrite;
      scheduleUpload();
      return {};
    },
    // The SDK awaits this before a fatal error ends the process, so it never waits for the network.
    async flush() {
      await lastWrite;
      return true;
    },
  };
}
