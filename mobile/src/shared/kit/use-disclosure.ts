import { useNavigationContainerRef } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

/** The open state of a sheet or a dialog. */
export interface Disclosure {
  isOpen: boolean;
  close: () => void;
}

export function useDisclosure(): Disclosure & { open: () => void } {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return { isOpen, open, close };
}

/** Sheets and dialogs are drawn above every screen, so a new screen would open underneath them. */
export function useCloseOnNavigation({ isOpen, close }: Disclosure): void {
  const navigation = useNavigationContainerRef();
  useEffect(
    () => (isOpen ? navigation.addListener('state', close) : undefined),
    [isOpen, close, navigation],
  );
}
