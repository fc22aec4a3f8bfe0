import { NEIGHBOR_DISTANCE } from './find-candidate-pixels.ts';
import type { Bounds } from './group-edges.ts';

/** Letters are many rows high, so every second row finds them at half the cost. */
export const SPARSE_ROW_STRIDE = 2;

/** Returns the rows to scan. Visible text gets every row, since a changed digit is only a few pixels. */
export function chooseRows(height: number, visibleTexts: Bounds[]): number[] {
  const rows: number[] = [];
  for (let row = NEIGHBOR_DISTANCE; row < height - NEIGHBOR_DISTANCE; row++) {
    const hasText = visibleTexts.some(({ top, bottom }) => row >= top && row <= bottom);
    if (hasText || row % SPARSE_ROW_STRIDE === 0) rows.push(row);
  }
  return rows;
}
