import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { getExactAlarmsModule } from '../../../modules/tamarindo-system';
import { type AlertData, readAlertData } from './alert-data';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from './notification-permission';
import type { PendingAlert, TimerAlertLabel, TimerAlerts } from './timer-alerts';
import { saveTimerChannel, TIMER_CHANNEL_ID, TIMER_SOUND_FILE } from './timer-channel';

const MS_PER_SECOND = 1000;

/** Android drops a date in the past silently, and iOS rejects one. */
const MIN_LEAD_TIME_MS = 1000;

function getTriggerTime(endsAt: number): number {
  const triggerTime = Math.max(endsAt, Date.now() + MIN_LEAD_TIME_MS);
  // iOS truncates to a whole second, which would ring before the timer has ended.
  return Math.ceil(triggerTime / MS_PER_SECOND) * MS_PER_SECOND;
}

async function scheduleAlert(id: string, endsAt: number, label: TimerAlertLabel): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title: label.title,
      body: label.body,
      data: { url: label.url, endsAt } satisfies AlertData,
      sound: TIMER_SOUND_FILE,
      interruptionLevel: 'timeSensitive',
      priority: Notifications.AndroidNotificationPriority.MAX,
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: getTriggerTime(endsAt),
      channelId: TIMER_CHANNEL_ID,
    },
  });
}

async function cancelAlert(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

async function listPendingAlerts(): Promise<PendingAlert[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.flatMap((request) => {
    const alertData = readAlertData(request);
    return alertData ? { id: request.identifier, endsAt: alertData.endsAt } : [];
  });
}

async function canScheduleExactly(): Promise<boolean> {
  return Platform.OS !== 'android' || getExactAlarmsModule().canSchedule();
}

/**
 * Android always rings, because only its channel plays at alarm volume. An active iOS app plays the
 * chime itself, which the mute switch does not silence.
 */
async function getForegroundBehavior(): Promise<Notifications.NotificationBehavior> {
  const shouldAlert = Platform.OS === 'android' || AppState.currentState !== 'active';
  return {
    shouldShowBanner: shouldAlert,
    shouldShowList: shouldAlert,
    shouldPlaySound: shouldAlert,
    shouldSetBadge: false,
  };
}

export function createNativeTimerAlerts(): TimerAlerts {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  return {
    schedule: scheduleAlert,
    cancel: cancelAlert,
    listPending: listPendingAlerts,
    setChannelName: saveTimerChannel,
    getPermission: getNotificationPermission,
    requestPermission: requestNotificationPermission,
    canScheduleExactly,
  };
}
