import { useCallback, useState } from 'react';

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
