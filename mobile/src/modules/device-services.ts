import type { IncomingLinks } from './incoming-links/incoming-links';
import type { PictureFiles } from './picture-files/picture-files';
import type { SearchIndex } from './search-index/search-index';
import type { ShareSheet } from './share-sheet/share-sheet';
import type { SystemSettings } from './system-settings/system-settings';
import type { TimerAlerts } from './timer-alerts/timer-alerts';
import type { TokenVault } from './token-vault/token-vault';

export interface DeviceServices {
  incomingLinks: IncomingLinks;
  pictureFiles: PictureFiles;
  searchIndex: SearchIndex;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  timerAlerts: TimerAlerts;
  tokenVault: TokenVault;
}

let deviceServices: DeviceServices | undefined;

/** Called once by `launch`. Stores use the services outside React, so they are not in a context. */
export function setDeviceServices(services: DeviceServices): void {
  deviceServices = services;
}

export function getDeviceServices(): DeviceServices {
  if (!deviceServices) throw new Error('getDeviceServices() was called before launch()');
  return deviceServices;
}
