import type { DeviceServices } from './device-services';
import { createNativeIncomingLinks } from './incoming-links/native-incoming-links';
import { createNativePictureFiles } from './picture-files/native-picture-files';
import { createNativeSearchIndex } from './search-index/native-search-index';
import { createNativeShareSheet } from './share-sheet/native-share-sheet';
import { createNativeSystemSettings } from './system-settings/native-system-settings';
import { createNativeTimerAlerts } from './timer-alerts/native-timer-alerts';
import { createNativeTokenVault } from './token-vault/native-token-vault';

/** Only the production entry point imports this file: its packages do not load in a browser. */
export function createNativeServices(): DeviceServices {
  return {
    incomingLinks: createNativeIncomingLinks(),
    pictureFiles: createNativePictureFiles(),
    searchIndex: createNativeSearchIndex(),
    shareSheet: createNativeShareSheet(),
    systemSettings: createNativeSystemSettings(),
    timerAlerts: createNativeTimerAlerts(),
    tokenVault: createNativeTokenVault(),
  };
}
