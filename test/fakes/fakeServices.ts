import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeDisplay, type FakeDisplay } from './fakeDisplay';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { createFakeSpeech, type FakeSpeech } from './fakeSpeech';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import type { DisplayPreferences } from '../../src/services/display';
import type { Services } from '../../src/services/services';
import { nativeSheets } from '../../src/services/sheets';

export interface FakeServices extends Services {
  clock: FakeClock;
  display: FakeDisplay;
  lifecycle: FakeLifecycle;
  speech: FakeSpeech;
  storage: FakeStorage;
}

export interface FakeServiceOptions extends Partial<DisplayPreferences> {
  /** An ISO instant. */
  now: string;
  utcOffsetMinutes?: number;
  storedItems?: Record<string, string>;
}

export function createFakeServices(options: FakeServiceOptions): FakeServices {
  const { now, utcOffsetMinutes, storedItems, ...displayPreferences } = options;
  return {
    clock: createFakeClock(now, utcOffsetMinutes),
    display: createFakeDisplay(displayPreferences),
    lifecycle: createFakeLifecycle(),
    sheets: nativeSheets,
    speech: createFakeSpeech(),
    storage: createFakeStorage(storedItems),
  };
}
