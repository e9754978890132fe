import { captureException, init, setTag } from '@sentry/react-native';

import { createQueueingTransport, type TransportServices } from './queueingTransport';
import { sanitizeEvent } from './sanitizeEvent';
import { name as packageName, version as appVersion } from '../../../package.json';
import type { CrashReporter } from '../crashReporter';

/** Initializes the Sentry SDK, which stays disabled when `dsn` is undefined or empty. */
export function createSentryCrashReporter(
  dsn: string | undefined,
  services: TransportServices,
): CrashReporter {
  init({
    dsn,
    release: `${packageName}@${appVersion}`,
    beforeSend: sanitizeEvent,
    transport: ({ url }) => createQueueingTransport(url, services),
    // Native crashes bypass beforeSend, so the native SDKs must not record user activity at all.
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
  });

  return {
    captureException(error, screenName) {
      captureException(error, screenName ? { tags: { screen: screenName } } : undefined);
    },
    setScreenName: (screenName) => setTag('screen', screenName),
  };
}
