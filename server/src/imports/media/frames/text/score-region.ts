import { getMean, getMedian, getShare } from '../../statistics.ts';
import type { GrayImage } from '../gray-image.ts';
import { SPARSE_ROW_STRIDE } from './choose-rows.ts';
import type { Edge } from './find-still-edges.ts';
import type { Region } from './group-edges.ts';
import { pickProbes } from './match-edges.ts';
import { SCORE_WEIGHTS } from './score-weights.ts';

// Lengths are in sample pixels.
const MIN_TEXT_HEIGHT = 4;
const MAX_STROKE_WIDTH = 8;
const MAX_THIN_STROKE_WIDTH = 4;
/** Letters have both horizontal and vertical edges. A rim or a knife has only one kind. */
const MIN_ORIENTATION_SHARE = 0.03;
/** Beyond these sizes, a larger region is no more likely to be text. */
const MAX_SCORED_EDGE_COUNT = 1000;
const MAX_SCORED_EDGES_PER_ROW = 45;

/** Scores how much a region looks like text in one sample. */
export function scoreRegion(region: Region, sample: GrayImage): number {
  const { edges, bounds } = region;
  const isSparse = edges.every(
    (edge) => Math.floor(edge.pixelIndex / sample.width) % SPARSE_ROW_STRIDE === 0,
  );
  const rowStride = isSparse ? SPARSE_ROW_STRIDE : 1;
  const height = bounds.bottom - bounds.top + rowStride;
  if (height < MIN_TEXT_HEIGHT) return -Infinity;
  const probes = pickProbes(edges);
  const verticalShare = getShare(probes, (edge) => isVertical(edge, sample));
  if (Math.min(verticalShare, 1 - verticalShare) < MIN_ORIENTATION_SHARE) return -Infinity;

  const contrast = getMean(probes.map((edge) => Math.abs(edge.contrast)));
  const medianLevel = getMedian(probes.map((edge) => edge.level));
  const levelSpread = getMean(probes.map((edge) => Math.abs(edge.level - medianLevel)));
  const flicker = getMean(probes.map((edge) => edge.flicker));
  const strokeWidths = probes.map((edge) => measureStrokeWidth(edge, sample));
  const thinStrokeShare = getShare(strokeWidths, (width) => width <= MAX_THIN_STROKE_WIDTH);
  const edgeCount = edges.length * rowStride;
  const edgesPerRow = Math.min(edgeCount / height, MAX_SCORED_EDGES_PER_ROW);
  return (
    SCORE_WEIGHTS.intercept +
    SCORE_WEIGHTS.log2EdgeCount * Math.log2(Math.min(edgeCount, MAX_SCORED_EDGE_COUNT)) +
    SCORE_WEIGHTS.log2EdgesPerRow * Math.log2(edgesPerRow) +
    SCORE_WEIGHTS.log2Contrast * Math.log2(contrast) +
    SCORE_WEIGHTS.strokeShare * getShare(strokeWidths, Number.isFinite) +
    SCORE_WEIGHTS.thinStrokeShare * thinStrokeShare +
    SCORE_WEIGHTS.edgesPerCell * (edgeCount / region.cellCount) +
    SCORE_WEIGHTS.purity * region.purity +
    SCORE_WEIGHTS.levelSpread * (levelSpread / contrast) +
    SCORE_WEIGHTS.flicker * (flicker / contrast)
  );
}

/** Returns the distance to the opposite edge of a stroke, or Infinity for an object's outline. */
function measureStrokeWidth(edge: Edge, sample: GrayImage): number {
  const stepSize = isVertical(edge, sample) ? 1 : sample.width;
  const step = edge.pixelIndex > edge.neighborIndex ? stepSize : -stepSize;
  for (let width = 1; width <= MAX_STROKE_WIDTH; width++) {
    const oppositeLevel = sample.pixels[edge.pixelIndex + width * step] ?? edge.level;
    if ((edge.level - oppositeLevel) / edge.contrast >= 0.5) return width;
  }
  return Infinity;
}

/** A vertical edge lies between two pixels of one row. */
function isVertical(edge: Edge, { width }: GrayImage): boolean {
  return Math.abs(edge.pixelIndex - edge.neighborIndex) < width;
}
