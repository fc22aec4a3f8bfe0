import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from '../hooks/use-stack-options';

export function GuestLayout(): ReactNode {
  return <Stack screenOptions={useStackOptions()} />;
}
