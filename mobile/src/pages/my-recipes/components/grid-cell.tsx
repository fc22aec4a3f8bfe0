import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** Drops late layout events: FlashList throws on one whose index a search has since removed. */
export function GridCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const currentIndexRef = useRef<number | null>(null);
  useLayoutEffect(() => {
    currentIndexRef.current = index;
    return () => {
      currentIndexRef.current = null;
    };
  }, [index]);
  return (
    <View {...props} onLayout={(event) => currentIndexRef.current === index && onLayout?.(event)} />
  );
}
