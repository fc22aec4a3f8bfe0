import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { createNativeTimerAlerts } from '@/modules/timer-alerts/native-timer-alerts';

import { getExactAlarmsModule } from '../../modules/tamarindo-system';

jest.mock('../../modules/tamarindo-system', () => ({ getExactAlarmsModule: jest.fn() }));
// expo-notifications warns at import when it detects Expo Go, which jest-expo imitates.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const NOW = 1_800_000_000_000;
const LABEL = { title: 'Ragù', body: 'Step 2 is done', url: 'tamarindo://cook/recipe-1' };

const notifications = jest.mocked(Notifications);
let alerts;

function setSystemPermission(status, canAskAgain = true) {
  notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  jest.replaceProperty(Platform, 'OS', 'android');
  notifications.getNotificationChannelAsync.mockResolvedValue(null);
  await AsyncStorage.clear();
  alerts = createNativeTimerAlerts();
});

describe('alerts', () => {
  test('schedules a time-sensitive alert at endsAt under the timer id', async () => {
    await alerts.schedule('timer-1', NOW + 60_000, LABEL);
    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'timer-1',
      content: {
        title: 'Ragù',
        body: 'Step 2 is done',
        data: { url: LABEL.url, endsAt: NOW + 60_000 },
        sound: 'timer_done.wav',
        interruptionLevel: 'timeSensitive',
        priority: 'max',
      },
      trigger: { type: 'date', date: NOW + 60_000, channelId: 'cooking-timers' },
    });
  });

  test.each([
    ['rounds a fraction of a second up', NOW + 60_001, NOW + 61_000],
    ['moves a past time into the future', NOW - 5000, NOW + 1000],
  ])('%s', async (_name, endsAt, expectedDate) => {
    await alerts.schedule('timer-1', endsAt, LABEL);
    const [request] = notifications.scheduleNotificationAsync.mock.lastCall;
    expect(request.trigger).toMatchObject({ date: expectedDate });
  });

  test('lists a pending alert with its unrounded endsAt', async () => {
    await alerts.schedule('timer-1', NOW + 60_001, LABEL);
    const [request] = notifications.scheduleNotificationAsync.mock.lastCall;
    notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
    expect(await alerts.listPending()).toEqual([{ id: 'timer-1', endsAt: NOW + 60_001 }]);
  });

  test('cancels both the pending and the delivered alert', async () => {
    await alerts.cancel('timer-1');
    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('timer-1');
    expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('timer-1');
  });

  test.each([
    ['leaves the ringing to an active iOS app', 'ios', 'active', false],
    ['rings for an inactive iOS app', 'ios', 'inactive', true],
    ['rings for an active Android app', 'android', 'active', true],
  ])('%s', async (_name, platform, appState, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    AppState.currentState = appState;
    const [handler] = notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification({})).toMatchObject({
      shouldPlaySound: expected,
      shouldShowBanner: expected,
    });
  });

  test('creates a high-importance channel that plays the chime at alarm volume', async () => {
    await alerts.setChannelName('Küchentimer');
    expect(notifications.setNotificationChannelAsync.mock.lastCall).toMatchObject([
      'cooking-timers',
      {
        name: 'Küchentimer',
        importance: Notifications.AndroidImportance.HIGH,
        sound: 'timer_done.wav',
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      },
    ]);
  });
});

describe('permission', () => {
  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('before any request, %s with canAskAgain=%s is %s', async (status, canAskAgain, expected) => {
    setSystemPermission(status, canAskAgain);
    expect(await alerts.getPermission()).toBe(expected);
  });

  test('is denied after one refusal, although Android could ask again', async () => {
    setSystemPermission('denied');
    expect(await alerts.requestPermission()).toBe('denied');
    expect(await createNativeTimerAlerts().getPermission()).toBe('denied');
  });

  test('is denied when only the timer channel is turned off', async () => {
    setSystemPermission('granted');
    notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect(await alerts.getPermission()).toBe('denied');
  });

  test('is requested for alerts and sound only', async () => {
    setSystemPermission('granted');
    await alerts.requestPermission();
    expect(notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
  });
});

describe('exact alarms', () => {
  test.each([true, false])('Android reports the native answer %s', async (isAllowed) => {
    jest.mocked(getExactAlarmsModule).mockReturnValue({ canSchedule: async () => isAllowed });
    expect(await alerts.canScheduleExactly()).toBe(isAllowed);
  });

  test('iOS is always exact, without the Android module', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    expect(await alerts.canScheduleExactly()).toBe(true);
    expect(getExactAlarmsModule).not.toHaveBeenCalled();
  });
});
