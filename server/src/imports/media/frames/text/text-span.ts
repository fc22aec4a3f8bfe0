import type { SampleRange } from '../sampling.ts';
import type { Bounds } from './bounds.ts';

/** Something that looks like text, and the samples that show it. */
export interface TextSpan extends SampleRange {
  bounds: Bounds;
  /** Roughly the log-odds that this is text. */
  score: number;
}

/** Below this score a span is nearly always part of the scene. */
export const MIN_TEXT_SCORE = -4;
/** From this score up a span is nearly always text. */
const CLEAR_TEXT_SCORE = 0;

export function isClearText(span: TextSpan): boolean {
  return span.score >= CLEAR_TEXT_SCORE;
}
