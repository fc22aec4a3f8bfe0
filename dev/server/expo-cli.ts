import { fileURLToPath } from 'node:url';

export const PREVIEW_PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Keeps Expo CLI off the network. Without the headless flag it downloads React Native DevTools. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};
