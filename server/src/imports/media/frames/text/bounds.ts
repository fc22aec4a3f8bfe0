/** Sample pixels. All four sides are inclusive. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** True when the vertical middle of `bounds` lies within `line`. */
function isOnLine(bounds: Bounds, line: Bounds): boolean {
  const middle = (bounds.top + bounds.bottom) / 2;
  return middle >= line.top && middle <= line.bottom;
}

export function areOnOneLine(first: Bounds, second: Bounds): boolean {
  return isOnLine(first, second) || isOnLine(second, first);
}

/** A line's first or last character may lie this far outside the edges that were found. */
const LINE_END_MARGIN = 6;

export function isWithinLine(bounds: Bounds, line: Bounds): boolean {
  return (
    isOnLine(bounds, line) &&
    bounds.left <= line.right + LINE_END_MARGIN &&
    bounds.right >= line.left - LINE_END_MARGIN
  );
}

/** One or two characters are at most this many times as wide as they are high. */
const MAX_CHARACTER_ASPECT = 2;

export function isCharacterSized({ left, top, right, bottom }: Bounds): boolean {
  return right - left <= MAX_CHARACTER_ASPECT * (bottom - top);
}

/** `points` must not be empty. */
export function getBounds(points: { x: number; y: number }[]): Bounds {
  const { x = 0, y = 0 } = points[0] ?? {};
  const bounds = { left: x, top: y, right: x, bottom: y };
  for (const point of points) {
    bounds.left = Math.min(bounds.left, point.x);
    bounds.top = Math.min(bounds.top, point.y);
    bounds.right = Math.max(bounds.right, point.x);
    bounds.bottom = Math.max(bounds.bottom, point.y);
  }
  return bounds;
}
