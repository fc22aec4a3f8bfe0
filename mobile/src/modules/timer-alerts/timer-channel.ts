import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** Android fixes a channel's sound and importance at creation. Changing either needs a new id. */
export const TIMER_CHANNEL_ID = 'cooking-timers';
export const TIMER_SOUND_FILE = 'timer_done.wav';

const VIBRATION_PATTERN_MS = [0, 600, 650, 600, 650, 600];

export async function saveTimerChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(TIMER_CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    sound: TIMER_SOUND_FILE,
    // The alarm volume usually stays up when the notification volume is turned down.
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
    showBadge: false,
  });
}

/** The user can turn the channel off while the app's permission stays granted. */
export async function isTimerChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(TIMER_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
