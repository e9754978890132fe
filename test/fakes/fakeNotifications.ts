import type { FakeClock } from './fakeClock';
import type { Notifications } from '../../src/services/notifications';

export type FakeNotifications = Notifications;

export function createFakeNotifications(clock: FakeClock): FakeNotifications {
  return {};
}
