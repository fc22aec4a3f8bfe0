import type { GrayImage } from '../gray-image.ts';
import type { Edge } from './find-still-edges.ts';

/** Looser than the limits that found the edge, so that a keyframe's new noise does not lose it. */
const LEVEL_TOLERANCE = 24;
const MIN_CONTRAST = 10;
const PROBE_COUNT = 48;
/** A sample shows a region when it has this share of the region's edges. */
export const MIN_MATCH = 0.75;
/** A scene that held still for three samples is at most this many pixels away in the fourth. */
const MAX_SCENE_SHIFT = 3;

/** Returns an evenly spread subset that stands for all of `edges` in repeated comparisons. */
export function pickProbes(edges: Edge[]): Edge[] {
  const stride = Math.ceil(edges.length / PROBE_COUNT);
  return edges.filter((_, index) => index % stride === 0);
}

/** `offset` moves the edge by that many pixel indexes. */
export function hasEdge(sample: GrayImage, edge: Edge, offset = 0): boolean {
  const level = sample.pixels[edge.pixelIndex + offset] ?? 0;
  return Math.abs(level - edge.level) <= LEVEL_TOLERANCE && hasContrast(sample, edge, offset);
}

/** Like `hasEdge`, at any gray level. */
export function hasContrast({ pixels }: GrayImage, edge: Edge, offset = 0): boolean {
  const contrast =
    (pixels[edge.pixelIndex + offset] ?? 0) - (pixels[edge.neighborIndex + offset] ?? 0);
  return edge.contrast > 0 ? contrast >= MIN_CONTRAST : contrast <= -MIN_CONTRAST;
}

/** Returns the share of `edges` that the sample has. */
export function measureMatch(sample: GrayImage, edges: Edge[], offset = 0): number {
  let matchCount = 0;
  for (const edge of edges) if (hasEdge(sample, edge, offset)) matchCount++;
  return matchCount / edges.length;
}

/** True when `sample` has the edges too, slightly moved: the camera or an object only paused. */
export function hasShiftedEdges(sample: GrayImage, edges: Edge[]): boolean {
  const probes = pickProbes(edges);
  for (let y = -MAX_SCENE_SHIFT; y <= MAX_SCENE_SHIFT; y++) {
    for (let x = -MAX_SCENE_SHIFT; x <= MAX_SCENE_SHIFT; x++) {
      if (measureMatch(sample, probes, y * sample.width + x) >= MIN_MATCH) return true;
    }
  }
  return false;
}
