import type { FakeNotifications } from '../test/fakes/fakeNotifications';

/** Applies the page's query `parameters` to the fake. */
export function configurePreviewNotifications(
  fake: FakeNotifications,
  parameters: URLSearchParams,
): void {}
