export { playHaptic } from './haptics';
export { type ColorName, PALETTES } from './palettes';
export { ThemeProvider, useTheme } from './theme';
export {
  CENTERED_CONTENT,
  FLOATING_BUTTON_CLEARANCE,
  RADIUS,
  SPACE,
  TOUCH_TARGET_SIZE,
} from './tokens';
export { FONT_SOURCES, MAX_BAR_FONT_SCALE } from './typography';
export {
  useDeviceSize,
  useFontScale,
  useIllustrationScale,
  useIsLargeText,
  useIsNarrowScreen,
  useIsShortScreen,
  useNeedsFewerColumns,
} from './screen-size';
