import { useNavigationContainerRef } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { Column } from './layout';
import type { Disclosure } from './use-disclosure';

const useOverlayCount = create(() => 0);

/** While a sheet or dialog is open: hides the screens from screen readers, and closes it on navigation. */
export function useOverlay({ isOpen, close }: Disclosure): void {
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    if (!isOpen) return;
    useOverlayCount.setState((count) => count + 1);
    // Overlays are drawn above every screen, so a new screen would open underneath.
    const unsubscribe = navigation.addListener('state', close);
    return () => {
      useOverlayCount.setState((count) => count - 1);
      unsubscribe();
    };
  }, [isOpen, close, navigation]);
}

/** Wraps the screens that overlays cover. */
export function OverlaidContent({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useOverlayCount() > 0;
  return (
    <Column
      fill
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </Column>
  );
}
