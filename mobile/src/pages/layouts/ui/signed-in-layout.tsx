import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { trackEvent } from '@/entities/usage';
import { useLinkInbox } from '@/features/link-inbox';
import { useAutomaticSync } from '@/features/sync';
import { startSystemSearchUpdates } from '@/features/system-search';
import { TimerRinger } from '@/features/timer-ringing';
import { HeaderAccessoryContext } from '@/shared/kit';
import { TimerPill, TimersSheet } from '@/widgets/timers';

import { useStackOptions } from '../hooks/use-stack-options';

const HEADER_ACCESSORY = <TimerPill />;

/** A component of its own, so that its updates do not re-render the screens. */
function BackgroundTasks(): null {
  useAutomaticSync();
  useLinkInbox();
  useEffect(() => startSystemSearchUpdates(), []);
  useEffect(() => trackEvent('app_opened'), []);
  return null;
}

export function SignedInLayout(): ReactNode {
  return (
    <HeaderAccessoryContext value={HEADER_ACCESSORY}>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Screen name="index" />
        {/* The back gesture would compete with the swipe between steps. */}
        <Stack.Screen name="cook/[id]" options={{ animation: 'fade', gestureEnabled: false }} />
      </Stack>
      <TimersSheet />
      <TimerRinger />
      <BackgroundTasks />
    </HeaderAccessoryContext>
  );
}
