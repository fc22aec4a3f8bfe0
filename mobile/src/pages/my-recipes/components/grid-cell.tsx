import type { FlashListRef } from '@shopify/flash-list';
import type { Recipe } from '@tamarindo/core';
import { createContext, type ReactNode, type RefObject, use } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

export const GridRefContext = createContext<RefObject<FlashListRef<Recipe> | null>>({
  current: null,
});

/**
 * Drops late layout events: FlashList throws on one whose index a search has removed. It removes
 * the index while rendering, so the cell can still be mounted when the event arrives.
 */
export function GridCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const gridRef = use(GridRefContext);

  function handleLayout(event: LayoutChangeEvent): void {
    if (gridRef.current?.getLayout(index)) onLayout?.(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}
