import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from '../hooks/use-stack-options';

export function GuestLayout(): ReactNode {
  // The full-screen back gesture of iOS would compete with the swipe between intro pages.
  return <Stack screenOptions={{ ...useStackOptions(), fullScreenGestureEnabled: false }} />;
}
