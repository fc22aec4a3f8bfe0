import type { PhoneAlert } from '../phone-protocol.ts';

const CHECK_INTERVAL_MS = 100;

interface AlertScheduler {
  /** Replaces a phone's alerts. One that was delivered already is not delivered again. */
  setAlerts(phoneId: string, alerts: PhoneAlert[]): void;
  listDelivered(phoneId: string): PhoneAlert[];
  stop(): void;
}

/** Stands in for the phone's notification service, which delivers while the app is closed. */
export function startAlertScheduler(onDelivered: (alert: PhoneAlert) => void): AlertScheduler {
  const alertsByPhone = new Map<string, PhoneAlert[]>();

  const interval = setInterval(() => {
    for (const alert of [...alertsByPhone.values()].flat()) {
      if (alert.deliveredAt || alert.endsAt > Date.now()) continue;
      alert.deliveredAt = Date.now();
      onDelivered(alert);
    }
  }, CHECK_INTERVAL_MS);

  return {
    setAlerts(phoneId, alerts) {
      const knownAlerts = alertsByPhone.get(phoneId) ?? [];
      alertsByPhone.set(
        phoneId,
        alerts.map(
          (alert) =>
            knownAlerts.find(({ id, endsAt }) => id === alert.id && endsAt === alert.endsAt) ??
            alert,
        ),
      );
    },
    listDelivered: (phoneId) =>
      alertsByPhone.get(phoneId)?.filter((alert) => alert.deliveredAt) ?? [],
    stop: () => clearInterval(interval),
  };
}
