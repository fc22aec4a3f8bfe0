import { getSessionToken } from '@/entities/account';
import { getSettings, settingsStore } from '@/entities/settings';
import { type DeviceServices, setDeviceServices } from '@/modules/device-services';
import { configureApi, serverClock } from '@/shared/api';
import { applyLanguage, getDeviceTimeZone } from '@/shared/i18n';
import { type KeyValueStorage, setRootStorage } from '@/shared/storage';

import { endSession } from '../session';

export interface AppEnvironment {
  apiUrl: string;
  storage: KeyValueStorage;
  services: DeviceServices;
}

export function configureApp({ apiUrl, storage, services }: AppEnvironment): void {
  setRootStorage(storage);
  setDeviceServices(services);
  configureApi({
    baseUrl: apiUrl,
    getToken: getSessionToken,
    getTimeZone: getDeviceTimeZone,
    onSessionExpired: endSession,
    onServerTime: serverClock.correct,
  });
  applyLanguage(getSettings().language);
  settingsStore.subscribe(() => applyLanguage(getSettings().language));
}
