import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { type AppEnvironment, configureApp } from '@/features/startup';

const routes = require.context('./app');

function App(): ReactNode {
  return <ExpoRoot context={routes} />;
}

/** Starts the app on the API, storage and device services that the entry point hands in. */
export function launch(environment: AppEnvironment): void {
  void preventAutoHideAsync();
  configureApp(environment);
  registerRootComponent(App);
}
