import '@expo/metro-runtime';
// Wraps fetch, so it must load before the app does.
import './phone/airplane-mode';

import { Appearance } from 'react-native';

import { launch } from '@/launch';

import { mountDevPanel } from './panel/dev-panel';
import { browserPictureFiles, browserStorage, browserTokenVault } from './phone/browser-storage';
import { panelIncomingLinks } from './phone/incoming-links';
import { fetchPreviewConfig } from './phone/phone-client';
import { browserSearchIndex } from './phone/search-index';
import { browserShareSheet, panelSystemSettings } from './phone/system-ui';
import { serverTimerAlerts } from './phone/timer-alerts';

// react-native-web lacks this call.
Appearance.setColorScheme = (scheme) => {
  document.body.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
};

void fetchPreviewConfig().then((config) => {
  mountDevPanel(config);
  launch({
    apiUrl: config.apiUrl,
    storage: browserStorage,
    services: {
      incomingLinks: panelIncomingLinks,
      pictureFiles: browserPictureFiles,
      searchIndex: browserSearchIndex,
      shareSheet: browserShareSheet,
      systemSettings: panelSystemSettings,
      timerAlerts: serverTimerAlerts,
      tokenVault: browserTokenVault,
    },
  });
});
