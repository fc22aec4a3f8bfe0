import * as Notifications from 'expo-notifications';

import { readAlertData } from '../timer-alerts/alert-data';
import type { IncomingLink } from './incoming-links';
import type { LinkSource } from './link-source';

function readLastTap(): IncomingLink | undefined {
  const notification = Notifications.getLastNotificationResponse()?.notification;
  const alertData = notification && readAlertData(notification.request);
  if (!alertData) return undefined;
  // Android reports the same tap again when it recreates the activity. An extended timer keeps its
  // identifier, so the delivery date tells its alerts apart.
  return { id: `${notification.request.identifier}@${notification.date}`, url: alertData.url };
}

function acknowledgeTap(id: string): void {
  if (readLastTap()?.id === id) Notifications.clearLastNotificationResponse();
}

export const notificationTapSource: LinkSource = {
  listPending() {
    const tap = readLastTap();
    return tap ? [{ ...tap, acknowledge: () => acknowledgeTap(tap.id) }] : [];
  },
  addListener: (onLinkAdded) => Notifications.addNotificationResponseReceivedListener(onLinkAdded),
};
