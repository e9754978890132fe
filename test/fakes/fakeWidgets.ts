import type { Widgets } from '../../src/services/widgets';

export type FakeWidgets = Widgets;

export function createFakeWidgets(): FakeWidgets {
  return {};
}
