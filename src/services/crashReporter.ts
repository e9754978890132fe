import { nativeClock } from './clock';
import { createSentryCrashReporter } from './crashReports/sentryCrashReporter';
import { nativeLifecycle } from './lifecycle';
import { nativeStorage } from './storage';

export interface CrashReporter {
  /** Reports a caught error. `screenName` defaults to the last value given to setScreenName. */
  captureException(error: unknown, screenName?: string): void;
  /** Sets the route name that later reports carry. Route params can hold personal data. */
  setScreenName(screenName: string): void;
}

export function createNativeCrashReporter(): CrashReporter {
  return createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN, {
    clock: nativeClock,
    lifecycle: nativeLifecycle,
    storage: nativeStorage,
  });
}
