import { createFakeAlerts, type FakeAlerts } from './fakeAlerts';
import { createFakeBackupFiles, type FakeBackupFiles } from './fakeBackupFiles';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeCrashReporter, type FakeCrashReporter } from './fakeCrashReporter';
import { createFakeDisplay, type FakeDisplay } from './fakeDisplay';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakeSpeech, type FakeSpeech } from './fakeSpeech';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeWidgets, type FakeWidgets } from './fakeWidgets';
import {
  createFakeAccessibility,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeSharing,
  type FakeAccessibility,
  type FakeHaptics,
  type FakeKeepAwake,
  type FakeSharing,
} from './recordingFakes';
import type { DisplayPreferences } from '../../src/services/display';
import type { Services } from '../../src/services/services';
import { nativeSheets } from '../../src/services/sheets';

export interface FakeServices extends Services {
  accessibility: FakeAccessibility;
  alerts: FakeAlerts;
  backupFiles: FakeBackupFiles;
  clock: FakeClock;
  crashReporter: FakeCrashReporter;
  display: FakeDisplay;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  lifecycle: FakeLifecycle;
  notifications: FakeNotifications;
  sharing: FakeSharing;
  speech: FakeSpeech;
  storage: FakeStorage;
  widgets: FakeWidgets;
}

export interface FakeServiceOptions extends Partial<DisplayPreferences> {
  /** An ISO instant. */
  now: string;
  utcOffsetMinutes?: number;
  storedItems?: Record<string, string>;
}

export function createFakeServices(options: FakeServiceOptions): FakeServices {
  const { now, utcOffsetMinutes, storedItems, ...displayPreferences } = options;
  const clock = createFakeClock(now, utcOffsetMinutes);
  return {
    accessibility: createFakeAccessibility(),
    alerts: createFakeAlerts(),
    backupFiles: createFakeBackupFiles(),
    clock,
    crashReporter: createFakeCrashReporter(),
    display: createFakeDisplay(displayPreferences),
    haptics: createFakeHaptics(),
    ids: { createId: () => `id-${Math.random().toString(36).slice(2)}` },
    keepAwake: createFakeKeepAwake(),
    lifecycle: createFakeLifecycle(),
    notifications: createFakeNotifications(clock),
    sharing: createFakeSharing(),
    sheets: nativeSheets,
    speech: createFakeSpeech(),
    storage: createFakeStorage(storedItems),
    widgets: createFakeWidgets(),
  };
}
