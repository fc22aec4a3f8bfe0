import { focusManager, onlineManager } from '@tanstack/react-query';
import * as Network from 'expo-network';
import { AppState } from 'react-native';
import { z } from 'zod';

import { getApi } from '@/shared/api';

const PROBE_INTERVAL_MS = 10_000;

function applyNetworkState({ isConnected }: Network.NetworkState): void {
  // Undefined means unknown, not offline.
  onlineManager.setOnline(isConnected !== false);
}

function refreshNetworkState(): void {
  void Network.getNetworkStateAsync().then(applyNetworkState);
}

/** Android can go on reporting "offline" after the app was in the background. A response from the API overrides that. */
async function probeServerIfOffline(): Promise<void> {
  if (onlineManager.isOnline() || !focusManager.isFocused()) return;
  const response = await getApi()
    .sendRequest('/health', z.object({ status: z.string() }))
    .catch(() => null);
  if (response) onlineManager.setOnline(true);
}

/** Feeds the phone's network and foreground state to react-query, which the whole app reads them from. */
export function monitorConnectivity(): () => void {
  const networkSubscription = Network.addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') refreshNetworkState();
  });
  const probeInterval = setInterval(probeServerIfOffline, PROBE_INTERVAL_MS);
  refreshNetworkState();

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
    clearInterval(probeInterval);
  };
}
