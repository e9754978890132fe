import type { FakeClock } from './fakeClock';
import type {
  NotificationPermission,
  NotificationRequest,
  Notifications,
} from '../../src/services/notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The user's answer to the system's prompt. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  hasExactAlarmPermission: boolean;
  openedSettings: ('app' | 'exactAlarms')[];
  channelName: string | null;
  scheduleCallCount: number;
  /** scheduleNotification and showNotification reject once this many calls have succeeded. */
  maxScheduleCallCount: number;
  /** Both are in firing order, as of the fake clock's time. */
  listPending(): NotificationRequest[];
  listDelivered(): NotificationRequest[];
  /** With no listener, the tap is kept for the next one, as on a cold start. */
  tapNotification(request: Pick<NotificationRequest, 'data'>): void;
}

/** The limit of iOS, which drops the excess silently. The fake throws instead. */
const MAX_PENDING_COUNT = 64;

export function createFakeNotifications(clock: FakeClock): FakeNotifications {
  let pendingRequests: NotificationRequest[] = [];
  const deliveredRequests: NotificationRequest[] = [];
  let tapListener: ((data: unknown) => void) | null = null;
  let launchData: unknown = null;

  function deliverDueRequests(): void {
    const now = clock.getNow();
    pendingRequests.sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
    deliveredRequests.push(...pendingRequests.filter(({ fireAt }) => fireAt <= now));
    pendingRequests = pendingRequests.filter(({ fireAt }) => fireAt > now);
  }

  function removeRequest(id: string): void {
    deliverDueRequests();
    pendingRequests = pendingRequests.filter((request) => request.id !== id);
  }

  function assertBelowCallLimit(id: string): void {
    if (fake.scheduleCallCount >= fake.maxScheduleCallCount) {
      throw new Error(`Simulated scheduling failure for id ${id}`);
    }
  }

  async function scheduleNotification(request: NotificationRequest): Promise<void> {
    assertBelowCallLimit(request.id);
    removeRequest(request.id);
    if (pendingRequests.length >= MAX_PENDING_COUNT) {
      throw new RangeError(`id ${request.id} exceeds ${MAX_PENDING_COUNT} pending notifications`);
    }
    fake.scheduleCallCount += 1;
    pendingRequests.push(request);
  }

  const fake: FakeNotifications = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    hasExactAlarmPermission: true,
    openedSettings: [],
    channelName: null,
    scheduleCallCount: 0,
    maxScheduleCallCount: Infinity,
    getPermission: async () => fake.permission,
    async requestPermission() {
      fake.promptCount += 1;
      if (fake.permission === 'undetermined') fake.permission = fake.promptAnswer;
    },
    canScheduleExactAlarms: async () => fake.hasExactAlarmPermission,
    openSettings: async () => void fake.openedSettings.push('app'),
    openExactAlarmSettings: async () => void fake.openedSettings.push('exactAlarms'),
    setChannelName: async (name) => void (fake.channelName = name),
    listPendingIds: async () => fake.listPending().map(({ id }) => id),
    scheduleNotification,
    cancelNotification: async (id) => removeRequest(id),
    async showNotification(text) {
      assertBelowCallLimit('immediate');
      deliverDueRequests();
      deliveredRequests.push({ ...text, id: 'immediate', fireAt: clock.getNow(), data: {} });
    },
    addTapListener(listener) {
      tapListener = listener;
      if (launchData !== null) listener(launchData);
      launchData = null;
      return () => void (tapListener = null);
    },
    listPending() {
      deliverDueRequests();
      return [...pendingRequests];
    },
    listDelivered() {
      deliverDueRequests();
      return [...deliveredRequests];
    },
    tapNotification({ data }) {
      if (tapListener) tapListener(data);
      else launchData = data;
    },
  };
  return fake;
}
