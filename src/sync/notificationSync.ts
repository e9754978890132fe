import { shallow } from 'zustand/shallow';

import { syncNotifications } from './syncNotifications';
import type { Services } from '../services/services';
import type { Stores } from '../store/stores';

/** Returns the values whose change starts a sync. */
function getSyncInputs({ device, notificationStatus, persistent }: Stores): unknown[] {
  const { deviceDate, utcOffsetMinutes, languageCode } = device.getState();
  const rules = persistent.reminderRules.getState();
  const familyDates = persistent.familyDates.getState();
  return [
    deviceDate,
    utcOffsetMinutes,
    languageCode,
    persistent.settings.getState().records.language,
    rules.records,
    rules.problem,
    familyDates.records,
    familyDates.problem,
    notificationStatus.getState().syncRequestCount,
  ];
}

/**
 * Syncs now, on foreground and whenever an input changes, one run at a time. Called once the
 * stores have loaded. Returns a function that stops the synchronization.
 */
export function startNotificationSync(stores: Stores, services: Services): () => void {
  const { device, notificationStatus, persistent } = stores;
  let inputs = getSyncInputs(stores);
  let isRunning = false;
  let isRunQueued = false;
  // False at launch: Android lists alarms that a force-stop removed, and can restore the index
  // of another phone.
  let isIndexReliable = false;

  async function queueRun(): Promise<void> {
    isRunQueued = true;
    if (isRunning) return;
    isRunning = true;
    while (isRunQueued) {
      isRunQueued = false;
      try {
        isIndexReliable = await syncNotifications(stores, services, isIndexReliable);
        notificationStatus.setState({ hasFailed: false });
      } catch (error) {
        services.crashReporter.captureException(error);
        isIndexReliable = false;
        notificationStatus.setState({ hasFailed: true });
      }
    }
    isRunning = false;
  }

  function handleStoreChange(): void {
    const previousInputs = inputs;
    inputs = getSyncInputs(stores);
    if (!shallow(inputs, previousInputs)) void queueRun();
  }

  const { settings, reminderRules, familyDates } = persistent;
  const unsubscribers = [
    ...[device, notificationStatus, settings, reminderRules, familyDates].map((store) =>
      store.subscribe(handleStoreChange),
    ),
    services.lifecycle.addForegroundListener(queueRun),
  ];
  void queueRun();
  return () => {
    isRunQueued = false;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
