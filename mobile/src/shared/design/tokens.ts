export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type SpaceName = keyof typeof SPACE;

export const RADIUS = { field: 12, card: 16, sheet: 20, full: 999 } as const;
export type RadiusName = keyof typeof RADIUS;

export const TOUCH_TARGET_SIZE = 44;

/** Reading screens and sheets stop growing at this width. */
const MAX_CONTENT_WIDTH = 640;

export const CENTERED_CONTENT = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

/** Bottom padding that lets a list scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 104;
