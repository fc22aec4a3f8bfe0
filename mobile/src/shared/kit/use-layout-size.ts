import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Tracks the size of the view that gets `onLayout`. Both sides are 0 before the first layout. */
export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return {
    ...size,
    onLayout({ nativeEvent: { layout } }) {
      setSize({ width: layout.width, height: layout.height });
    },
  };
}
