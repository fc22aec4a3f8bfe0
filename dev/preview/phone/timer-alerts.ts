import type { TimerAlerts } from '@/modules/timer-alerts/timer-alerts';

import type { PhoneAlert } from '../../phone-protocol';
import { isBrowserOnline } from './airplane-mode';
import { uploadAlerts } from './phone-client';
import { usePhoneState } from './phone-state';

async function setAlerts(alerts: PhoneAlert[]): Promise<void> {
  usePhoneState.setState({ alerts });
  // A phone schedules alerts without a network, so an unreachable dev server is no failure.
  if (isBrowserOnline()) await uploadAlerts().catch(() => {});
}

function listOtherAlerts(id: string): PhoneAlert[] {
  return usePhoneState.getState().alerts.filter((alert) => alert.id !== id);
}

window.addEventListener('online', () => setAlerts(usePhoneState.getState().alerts));

/** The dev server holds a copy of the alerts, so that they fire while the page is closed. */
export const serverTimerAlerts: TimerAlerts = {
  schedule: (id, endsAt, label) => setAlerts([...listOtherAlerts(id), { id, endsAt, label }]),
  cancel: (id) => setAlerts(listOtherAlerts(id)),
  listPending: async () =>
    usePhoneState.getState().alerts.filter(({ endsAt }) => endsAt > Date.now()),
  // Channels exist only on Android.
  setChannelName: async () => {},
  getPermission: async () => usePhoneState.getState().notificationPermission,
  async requestPermission() {
    usePhoneState.setState({ notificationPermission: 'granted' });
    return 'granted';
  },
  canScheduleExactly: async () => usePhoneState.getState().allowsExactAlarms,
};
