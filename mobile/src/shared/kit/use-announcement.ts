import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Like `useAnnouncement`, but silent about the first value. */
export function useChangeAnnouncement(message: string): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message !== previousMessageRef.current) AccessibilityInfo.announceForAccessibility(message);
    previousMessageRef.current = message;
  }, [message]);
}
