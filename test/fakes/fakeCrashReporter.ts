import type { CrashReporter } from '../../src/services/crashReporter';

export interface FakeCrashReporter extends CrashReporter {
  reports: { error: unknown; screenName: string | null }[];
  screenName: string | null;
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const crashReporter: FakeCrashReporter = {
    reports: [],
    screenName: null,
    captureException(error, screenName) {
      crashReporter.reports.push({ error, screenName: screenName ?? crashReporter.screenName });
    },
    setScreenName(screenName) {
      crashReporter.screenName = screenName;
    },
  };
  return crashReporter;
}
