import Constants from 'expo-constants';

export const APP_NAME = 'Tamarindo';

export const APP_VERSION = Constants.expoConfig?.version ?? '';

/** Whether this Android build declares App Actions. */
export const HAS_APP_ACTIONS = Constants.expoConfig?.extra?.hasAppActions === true;
