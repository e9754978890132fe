import { type } from 'arktype';

import type { Clock } from '../clock';
import type { KeyValueStorage } from '../storage';

const STORAGE_KEY = 'crashReports';
const MAX_REPORT_COUNT = 30;
const MAX_AGE_MILLISECONDS = 30 * 24 * 60 * 60 * 1000;

/** `body` is the serialized envelope, which is unique because it holds the event id. */
const reportSchema = type({ queuedAtMilliseconds: 'number', body: 'string' });

type QueuedReport = typeof reportSchema.infer;

/** Each method rejects when the storage fails. */
export interface ReportQueue {
  addReport(body: string): Promise<void>;
  removeReport(body: string): Promise<void>;
  /** Deletes the expired reports and returns the bodies of the others, oldest first. */
  listReports(): Promise<string[]>;
}

/** Returns no reports when `text` is damaged. */
function parseReports(text: string): QueuedReport[] {
  try {
    return reportSchema.array().assert(JSON.parse(text));
  } catch {
    return [];
  }
}

export function createReportQueue(storage: KeyValueStorage, clock: Clock): ReportQueue {
  let lastUpdate: Promise<unknown> = Promise.resolve();

  // The absolute value also expires a report that was queued while the device clock was ahead.
  function isUnexpired({ queuedAtMilliseconds }: QueuedReport): boolean {
    return Math.abs(clock.getNow().getTime() - queuedAtMilliseconds) < MAX_AGE_MILLISECONDS;
  }

  /** Runs one update at a time, so that concurrent updates do not overwrite each other. */
  function updateReports(
    changeReports: (reports: QueuedReport[]) => QueuedReport[],
  ): Promise<QueuedReport[]> {
    const update = lastUpdate.then(async () => {
      const oldText = (await storage.getItem(STORAGE_KEY)) ?? '[]';
      const oldReports = parseReports(oldText).filter(isUnexpired);
      const reports = changeReports(oldReports).slice(-MAX_REPORT_COUNT);
      const newText = JSON.stringify(reports);
      if (newText !== oldText) await storage.setItem(STORAGE_KEY, newText);
      return reports;
    });
    lastUpdate = update.catch(() => undefined);
    return update;
  }

  return {
    async addReport(body) {
      const queuedAtMilliseconds = clock.getNow().getTime();
      await updateReports((reports) => [...reports, { queuedAtMilliseconds, body }]);
    },
    async removeReport(body) {
      await updateReports((reports) => reports.filter((report) => report.body !== body));
    },
    async listReports() {
      return (await updateReports((reports) => reports)).map((report) => report.body);
    },
  };
}
