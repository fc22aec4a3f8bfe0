/** Sample pixels. All four sides are inclusive. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** True when the vertical middle of `bounds` lies within `line`. */
export function isOnLine(bounds: Bounds, line: Bounds): boolean {
  const middle = (bounds.top + bounds.bottom) / 2;
  return middle >= line.top && middle <= line.bottom;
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
