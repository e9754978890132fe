import { configurePreviewBackupFiles } from './previewBackupFiles';
import { configurePreviewCrashReporter } from './previewCrashReporter';
import { configurePreviewNotifications } from './previewNotifications';
import { previewSheets } from './previewSheets';
import { nativeClock, type Clock } from '../src/services/clock';
import type { Services } from '../src/services/services';
import { createFakeServices } from '../test/fakes/fakeServices';

/** Returns the real clock, shifted to start at `taiwanTime` and moved to `utcOffsetHours`. */
function createShiftedClock(taiwanTime: string | null, utcOffsetHours: string | null): Clock {
  const offsetMilliseconds = taiwanTime ? Date.parse(`${taiwanTime}+08:00`) - Date.now() : 0;
  if (Number.isNaN(offsetMilliseconds)) {
    throw new Error(`now must have the form YYYY-MM-DDTHH:mm, received ${taiwanTime}`);
  }
  return {
    ...nativeClock,
    getNow: () => new Date(Date.now() + offsetMilliseconds),
    getUtcOffsetMinutes: (instant) =>
      utcOffsetHours ? Number(utcOffsetHours) * 60 : nativeClock.getUtcOffsetMinutes(instant),
  };
}

/** `parameters` are the page's query parameters; docs/development.md lists them. */
export function createPreviewServices(parameters: URLSearchParams): Services {
  const clock = createShiftedClock(parameters.get('now'), parameters.get('utcOffset'));
  const fakes = createFakeServices({
    now: clock.getNow().toISOString(),
    languageCode: parameters.get('language') || 'zh',
    fontScale: Number(parameters.get('fontScale') || 1),
    colorScheme: matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
    storedItems: localStorage,
  });

  const faults = parameters.get('fault')?.split(',') ?? [];
  fakes.speech.hasVoice = !faults.includes('no-voice');
  fakes.storage.failsReads = faults.includes('read');
  fakes.storage.failsWrites = faults.includes('write');

  configurePreviewBackupFiles(fakes.backupFiles, parameters);
  configurePreviewCrashReporter(fakes.crashReporter, parameters);
  configurePreviewNotifications(fakes.notifications, parameters);

  return {
    ...fakes,
    alerts: {
      confirmDestructiveAction: async ({ title, message }) => confirm(`${title}\n${message}`),
    },
    clock,
    sharing: { shareText: (text) => alert(text) },
    sheets: previewSheets,
  };
}
