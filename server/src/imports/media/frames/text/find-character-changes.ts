import type { GrayImage } from '../gray-image.ts';
import { SAMPLES_PER_SNAPSHOT } from '../sampling.ts';
import type { Edge } from './find-still-edges.ts';

/** An edge is erased when its pixel has moved this many levels towards its neighbour's. */
const MIN_ERASING_CHANGE = 40;
/** The fewest edges that a changed character erases. */
const MIN_ERASED_EDGE_COUNT = 4;

/** Reads no neighbour, so a scene that moves behind an opaque text erases nothing. */
export function countErasedEdges({ pixels }: GrayImage, edges: Edge[]): number {
  let erasedCount = 0;
  for (const { pixelIndex, level, contrast } of edges) {
    const change = level - (pixels[pixelIndex] ?? 0);
    if (Math.sign(contrast) * change >= MIN_ERASING_CHANGE) erasedCount++;
  }
  return erasedCount;
}

/**
 * Returns the indexes where `erasedEdgeCounts` steps between zero and another constant count.
 * A hand that passes, or a fade, changes the count from sample to sample instead.
 */
export function findCharacterChanges(erasedEdgeCounts: number[]): number[] {
  const indexes: number[] = [];
  const lastIndex = erasedEdgeCounts.length - SAMPLES_PER_SNAPSHOT;
  for (let index = SAMPLES_PER_SNAPSHOT; index <= lastIndex; index++) {
    const before = erasedEdgeCounts.slice(index - SAMPLES_PER_SNAPSHOT, index);
    const after = erasedEdgeCounts.slice(index, index + SAMPLES_PER_SNAPSHOT);
    if (isStep(before, after) || isStep(after, before)) indexes.push(index);
  }
  return indexes;
}

function isStep(lowCounts: number[], highCounts: number[]): boolean {
  return (
    lowCounts.every((count) => count === 0) &&
    highCounts.every((count) => count === highCounts[0] && count >= MIN_ERASED_EDGE_COUNT)
  );
}
