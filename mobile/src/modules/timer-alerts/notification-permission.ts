import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';

import type { NotificationPermission } from './timer-alerts';
import { isTimerChannelBlocked } from './timer-channel';

const HAS_REQUESTED_KEY = 'device/notification-permission-requested';

export async function getNotificationPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return (await isTimerChannelBlocked()) ? 'denied' : 'granted';
  if (status === 'undetermined') return 'undetermined';
  // Android 13+ reports "denied" with canAskAgain both before the first request and after one refusal.
  const hasRequested = (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) !== null;
  return canAskAgain && !hasRequested ? 'undetermined' : 'denied';
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowBadge: false },
  });
  await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
  return getNotificationPermission();
}
