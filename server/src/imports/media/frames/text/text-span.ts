import type { Sample, SampleRange } from '../sampling.ts';
import type { Bounds } from './bounds.ts';
import type { Surroundings } from './measure-surroundings.ts';

/** Something that looks like text, and the samples that show it. */
export interface TextSpan extends SampleRange {
  bounds: Bounds;
  channel: keyof Sample;
  /** The mean level of the edges in `channel`. */
  level: number;
  /** How much the edges resemble text, roughly as log-odds. */
  score: number;
  edgeCount: number;
  meanContrast: number;
  surroundings: Surroundings;
  /** The largest share of the edges that a sample outside the span has, at any gray level. */
  peakPersistence: number;
  /** The samples at which a few of the edges come or go for good, in order. */
  characterChangeIndexes: number[];
}

/** Below this score a span is nearly always part of the scene. */
export const MIN_TEXT_SCORE = -6;
/** From this score up a span is more likely text than not. */
const CLEAR_TEXT_SCORE = 0;

export function isClearText(score: number): boolean {
  return score >= CLEAR_TEXT_SCORE;
}
