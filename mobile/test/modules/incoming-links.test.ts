import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';

import * as Notifications from 'expo-notifications';
import * as Sharing from 'expo-sharing';
import { AppState } from 'react-native';

import { createNativeIncomingLinks } from '@/modules/incoming-links/native-incoming-links';
import { parseAppLink } from '@/shared/links/app-link';

import { getLinkQueueModule } from '../../modules/tamarindo-system';

jest.mock('../../modules/tamarindo-system', () => ({ getLinkQueueModule: jest.fn() }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));
jest.mock('expo-notifications', () => ({
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const DESCRIBE_URL = 'tamarindo://describe';
const COOK_URL = 'tamarindo://cook/recipe-1?stepId=step-2';
const REEL_URL = 'https://www.instagram.com/reel/C/?igsh=x==';

const events = new EventEmitter();
const listener = jest.fn();
let queuedLinks;
let sharedPayloads;
let lastResponse;

function addListener(eventName, handler) {
  events.on(eventName, handler);
  return { remove: () => events.off(eventName, handler) };
}

async function openUrl(id, url) {
  queuedLinks = [...queuedLinks, { id, url }];
  events.emit('onLinkAdded');
  await flushPromises();
}

async function shareValues(id, ...values) {
  sharedPayloads = values.map((value) => ({ value }));
  await openUrl(id, 'tamarindo://expo-sharing');
}

async function tapNotification(date, data: object = { url: COOK_URL, endsAt: date }) {
  lastResponse = { notification: { date, request: { identifier: 'timer-1', content: { data } } } };
  events.emit('response');
  await flushPromises();
}

async function activateApp() {
  events.emit('change', 'active');
  await flushPromises();
}

async function subscribeListener() {
  const unsubscribe = createNativeIncomingLinks().subscribe(listener);
  await flushPromises();
  return unsubscribe;
}

function listDeliveredLinks() {
  return listener.mock.calls.map(([link]) => link);
}

beforeEach(() => {
  queuedLinks = [];
  sharedPayloads = [];
  lastResponse = null;
  events.removeAllListeners();
  listener.mockReset().mockResolvedValue(undefined);
  jest.spyOn(AppState, 'addEventListener').mockImplementation(addListener);
  jest.mocked(getLinkQueueModule).mockReturnValue({
    getLinks: () => queuedLinks,
    removeLink: (id) => (queuedLinks = queuedLinks.filter((link) => link.id !== id)),
    addListener,
  });
  const sharing = jest.mocked(Sharing);
  sharing.getSharedPayloads.mockImplementation(() => sharedPayloads);
  sharing.clearSharedPayloads.mockImplementation(() => (sharedPayloads = []));
  const notifications = jest.mocked(Notifications);
  notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  notifications.addNotificationResponseReceivedListener.mockImplementation((handler) =>
    addListener('response', handler),
  );
});

describe('opened URLs', () => {
  test('delivers links from before and after the subscription once, in order', async () => {
    await openUrl('cold', DESCRIBE_URL);
    await subscribeListener();
    await Promise.all([
      openUrl('warm-1', DESCRIBE_URL),
      openUrl('warm-2', COOK_URL),
      activateApp(),
    ]);
    expect(listDeliveredLinks()).toEqual([
      { id: 'cold', url: DESCRIBE_URL },
      { id: 'warm-1', url: DESCRIBE_URL },
      { id: 'warm-2', url: COOK_URL },
    ]);
  });

  test('keeps a link queued until the listener resolves', async () => {
    listener.mockReturnValue(new Promise(() => {}));
    await subscribeListener();
    await openUrl('link-1', DESCRIBE_URL);
    expect(queuedLinks).toHaveLength(1);
  });

  test('retries a failed delivery with the same id when the app becomes active', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    listener.mockRejectedValueOnce(new Error('Storage is full'));
    await subscribeListener();
    await openUrl('link-1', DESCRIBE_URL);
    await activateApp();
    expect(listDeliveredLinks().map(({ id }) => id)).toEqual(['link-1', 'link-1']);
  });

  test('delivers nothing after unsubscribing', async () => {
    const unsubscribe = await subscribeListener();
    unsubscribe();
    await Promise.all([openUrl('link-1', DESCRIBE_URL), tapNotification(1000), activateApp()]);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('shares', () => {
  test('delivers all shared text as one import link', async () => {
    await shareValues('share-1', 'Look at this!', REEL_URL);
    await subscribeListener();
    expect(listDeliveredLinks().map(({ url }) => parseAppLink(url))).toEqual([
      { screen: 'import', text: `Look at this!\n${REEL_URL}` },
    ]);
  });

  test('clears the shared content after delivery', async () => {
    await subscribeListener();
    await shareValues('share-1', REEL_URL);
    expect(sharedPayloads).toEqual([]);
  });

  test('ignores old content that a recreated Android activity reads again', async () => {
    sharedPayloads = [{ value: REEL_URL }];
    await subscribeListener();
    expect(listener).not.toHaveBeenCalled();
  });

  test('keeps a share that arrives while the previous one is being stored', async () => {
    listener.mockImplementationOnce(() => shareValues('share-2', 'second'));
    await subscribeListener();
    await shareValues('share-1', 'first');
    await flushPromises();
    expect(listDeliveredLinks().map(({ url }) => url)).toEqual([
      'tamarindo://import?text=first',
      'tamarindo://import?text=second',
    ]);
  });
});

describe('notification taps', () => {
  test('delivers the tap that launched the app once', async () => {
    await tapNotification(1000);
    await subscribeListener();
    await activateApp();
    expect(listDeliveredLinks()).toEqual([{ id: expect.any(String), url: COOK_URL }]);
  });

  test('gives a tap that is reported twice the same id', async () => {
    await subscribeListener();
    await tapNotification(1000);
    await tapNotification(1000);
    const [first, second] = listDeliveredLinks();
    expect(second.id).toBe(first.id);
  });

  test('gives a later alert of the same timer a new id', async () => {
    await subscribeListener();
    await tapNotification(1000);
    await tapNotification(61_000);
    const [first, second] = listDeliveredLinks();
    expect(second.id).not.toBe(first.id);
  });

  test('ignores a response that is not a timer alert', async () => {
    await subscribeListener();
    await tapNotification(1000, { 'android.intent.extra.TEXT': REEL_URL });
    expect(listener).not.toHaveBeenCalled();
  });
});
