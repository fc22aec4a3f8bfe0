import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { getDeviceServices } from '@/modules/device-services';
import { FONT_SOURCES } from '@/shared/design';

import { receiveLink } from '../link-inbox';
import { restoreSession } from '../session';
import { monitorConnectivity } from '../sync';

/** Returns true once fonts and stored state are loaded. The splash screen stays until then. */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  const [restoration, setRestoration] = useState<{ error?: unknown } | null>(null);
  // The system font takes the place of one that fails to load.
  const isReady = restoration !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    restoreSession().then(
      () => setRestoration({}),
      (error) => setRestoration({ error }),
    );
    return monitorConnectivity();
  }, []);

  useEffect(() => {
    if (!isReady) return;
    hideSplashScreen();
    return getDeviceServices().incomingLinks.subscribe(receiveLink);
  }, [isReady]);

  if (restoration?.error) throw restoration.error;
  return isReady;
}
