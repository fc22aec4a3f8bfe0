import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { createNativeSystemSettings } from '@/modules/system-settings/native-system-settings';

import { getExactAlarmsModule } from '../../modules/tamarindo-system';

jest.mock('../../modules/tamarindo-system', () => ({ getExactAlarmsModule: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.cook' } } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));

const settings = createNativeSystemSettings();

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('Android opens the notification page of this package', async () => {
  await settings.openNotificationSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.APP_NOTIFICATION_SETTINGS', [
    { key: 'android.provider.extra.APP_PACKAGE', value: 'com.example.cook' },
  ]);
});

test('Android without a notification page opens the app page', async () => {
  jest.mocked(Linking.sendIntent).mockRejectedValueOnce(new Error('Could not launch Intent'));
  await settings.openNotificationSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('iOS opens the app page', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await settings.openNotificationSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', 1],
  ['ios', 0],
] as const)('%s opens the exact-alarm page %i time(s)', async (platform, expectedCount) => {
  const openSettings = jest.fn();
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(getExactAlarmsModule).mockReturnValue({ openSettings });
  await settings.openExactAlarmSettings();
  expect(openSettings).toHaveBeenCalledTimes(expectedCount);
});
