import { useWindowDimensions } from 'react-native';

// Enlarged text leaves less room, so both limits grow with the font scale.
const NARROW_SCREEN_WIDTH = 360;
const SHORT_SCREEN_HEIGHT = 720;
const SHORT_SCREEN_ILLUSTRATION_SCALE = 0.6;

export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < NARROW_SCREEN_WIDTH * fontScale;
}

export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < SHORT_SCREEN_HEIGHT * fontScale;
}

export function useIllustrationScale(): number {
  return useIsShortScreen() ? SHORT_SCREEN_ILLUSTRATION_SCALE : 1;
}
