import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useUser } from '@/entities/account';
import { ChosenThemeProvider } from '@/entities/settings';
import { useStartup } from '@/features/startup';
import { queryClient } from '@/shared/api';
import { OverlaidContent, ToastHost } from '@/shared/kit';

import { useStackOptions } from '../hooks/use-stack-options';

function GuardedStack(): ReactNode {
  const isSignedIn = useUser() !== null;
  return (
    <Stack screenOptions={{ ...useStackOptions(), animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  if (!useStartup()) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ChosenThemeProvider>
            <BottomSheetModalProvider>
              <OverlaidContent>
                <GuardedStack />
              </OverlaidContent>
            </BottomSheetModalProvider>
            <ToastHost />
          </ChosenThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
