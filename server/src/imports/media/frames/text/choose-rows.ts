import type { Bounds } from './bounds.ts';
import { NEIGHBOR_DISTANCE } from './find-candidate-pixels.ts';

/** Letters are many rows high, so every second row finds them at half the cost. */
export const SPARSE_ROW_STRIDE = 2;
/** Takes in the rest of the letters, and the surroundings that a region is compared with. */
const STROKE_ROW_MARGIN = 20;

/** Returns the rows to scan. Visible text gets every row, since a changed digit is only a few pixels. */
export function chooseRows(height: number, strokeRows: number[], visibleTexts: Bounds[]): number[] {
  const isNearStrokes = new Uint8Array(height);
  for (const row of strokeRows) {
    isNearStrokes.fill(1, Math.max(0, row - STROKE_ROW_MARGIN), row + STROKE_ROW_MARGIN + 1);
  }
  const isTextRow = new Uint8Array(height);
  for (const { top, bottom } of visibleTexts) isTextRow.fill(1, top, bottom + 1);

  const rows: number[] = [];
  for (let row = NEIGHBOR_DISTANCE; row < height - NEIGHBOR_DISTANCE; row++) {
    if (isTextRow[row] || (isNearStrokes[row] && row % SPARSE_ROW_STRIDE === 0)) rows.push(row);
  }
  return rows;
}
