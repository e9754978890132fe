import { createListenerSet } from './listenerSet';
import type { Widgets } from '../../src/services/widgets';

export interface FakeWidgets extends Widgets {
  /** Every snapshot written, oldest first. */
  snapshots: string[];
  failsWrites: boolean;
  tapWidget(): void;
}

export function createFakeWidgets(): FakeWidgets {
  const tapListeners = createListenerSet();
  const widgets: FakeWidgets = {
    snapshots: [],
    failsWrites: false,
    writeSnapshot(snapshot) {
      if (widgets.failsWrites) throw new Error('writeSnapshot failed because failsWrites is true');
      widgets.snapshots.push(snapshot);
    },
    addTapListener: tapListeners.addListener,
    tapWidget: tapListeners.notifyListeners,
  };
  return widgets;
}
