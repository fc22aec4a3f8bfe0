import { useWindowDimensions } from 'react-native';

import { type DeviceSize, MAX_FONT_SCALE } from './typography';

// Enlarged text leaves less room, so these three limits grow with the font scale.
const MIN_SCREEN_WIDTH = 320;
const NARROW_SCREEN_WIDTH = 360;
const SHORT_SCREEN_HEIGHT = 720;

const SHORT_SCREEN_ILLUSTRATION_SCALE = 0.6;
const TABLET_SHORT_SIDE = 700;
const LARGE_FONT_SCALE = 1.25;

export function useDeviceSize(): DeviceSize {
  const { width, height } = useWindowDimensions();
  if (width < NARROW_SCREEN_WIDTH) return 'smallPhone';
  return Math.min(width, height) < TABLET_SHORT_SIDE ? 'phone' : 'tablet';
}

/** The factor by which the system's text size enlarges body text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export function useIsLargeText(): boolean {
  return useFontScale() > LARGE_FONT_SCALE;
}

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH * useFontScale();
}

/** Whether enlarged text leaves less room than the smallest phone has at the default size. */
export function useNeedsFewerColumns(): boolean {
  return useWindowDimensions().width < MIN_SCREEN_WIDTH * useFontScale();
}

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT * useFontScale();
}

export function useIllustrationScale(): number {
  return useIsShortScreen() ? SHORT_SCREEN_ILLUSTRATION_SCALE : 1;
}
