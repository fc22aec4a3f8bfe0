import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 720;
const SHORT_SCREEN_SCALE = 0.6;

/** Illustrations shrink on a short screen, and when the text is enlarged. */
export function useIllustrationScale(): number {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_SCREEN_HEIGHT ? SHORT_SCREEN_SCALE : 1;
}
