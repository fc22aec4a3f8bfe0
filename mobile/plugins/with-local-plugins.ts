import type { ConfigPlugin } from 'expo/config-plugins';

import { withReplayedIntentGuard } from './android/with-replayed-intent-guard';
import { withShortcuts } from './android/with-shortcuts';
import { withStorageSize } from './android/with-storage-size';
import type { BuildSettings } from './build-settings';
import { withAppIntents } from './ios/with-app-intents';
import { withAppNames } from './ios/with-app-names';
import { withLocalNotificationsOnly } from './ios/with-local-notifications-only';
import { withShareExtensionMetadata } from './ios/with-share-extension-metadata';

const LOCAL_PLUGINS = [
  withAppNames,
  withAppIntents,
  withLocalNotificationsOnly,
  withReplayedIntentGuard,
  withShareExtensionMetadata,
  withStorageSize,
];

/**
 * Mods run in reverse order of registration. These are registered before the config's `plugins`,
 * so they see, and can correct, what the libraries' plugins have written.
 */
export const withLocalPlugins: ConfigPlugin<BuildSettings> = (config, settings) =>
  LOCAL_PLUGINS.reduce((result, plugin) => plugin(result), withShortcuts(config, settings));
