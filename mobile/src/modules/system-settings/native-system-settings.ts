import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { getExactAlarmsModule } from '../../../modules/tamarindo-system';
import type { SystemSettings } from './system-settings';

async function openNotificationSettings(): Promise<void> {
  const packageName = Constants.expoConfig?.android?.package;
  if (Platform.OS !== 'android' || !packageName) return Linking.openSettings();
  try {
    await Linking.sendIntent('android.settings.APP_NOTIFICATION_SETTINGS', [
      { key: 'android.provider.extra.APP_PACKAGE', value: packageName },
    ]);
  } catch {
    // Android 7 has no such page.
    await Linking.openSettings();
  }
}

async function openExactAlarmSettings(): Promise<void> {
  if (Platform.OS === 'android') await getExactAlarmsModule().openSettings();
}

export function createNativeSystemSettings(): SystemSettings {
  return { openNotificationSettings, openExactAlarmSettings };
}
