import type { Alerts, Confirmation } from '../../src/services/alerts';

export interface FakeAlerts extends Alerts {
  /** The answer to every confirmation. */
  shouldConfirm: boolean;
  confirmations: Confirmation[];
}

export function createFakeAlerts(): FakeAlerts {
  const alerts: FakeAlerts = {
    shouldConfirm: true,
    confirmations: [],
    async confirmDestructiveAction(confirmation) {
      alerts.confirmations.push(confirmation);
      return alerts.shouldConfirm;
    },
  };
  return alerts;
}
