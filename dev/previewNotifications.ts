import type { FakeNotifications } from '../test/fakes/fakeNotifications';

/**
 * Applies the page's query `parameters` to the fake: `notifications` is `granted` or `denied`,
 * `tappedNotification` is the JSON data of the notification that launches the app, and `fault` can
 * list `no-exact-alarms` and `schedule`.
 */
export function configurePreviewNotifications(
  fake: FakeNotifications,
  parameters: URLSearchParams,
): void {
  const permission = parameters.get('notifications');
  if (permission === 'granted' || permission === 'denied') fake.permission = permission;

  const tappedData = parameters.get('tappedNotification');
  if (tappedData !== null) fake.tapNotification({ data: JSON.parse(tappedData) });

  const faults = parameters.get('fault')?.split(',') ?? [];
  fake.hasExactAlarmPermission = !faults.includes('no-exact-alarms');
  if (faults.includes('schedule')) fake.maxScheduleCallCount = 0;
}
