import type { SampleRange } from '../sampling.ts';
import type { Bounds } from './group-edges.ts';

/** Something that looks like text, and the samples that show it. */
export interface TextSpan extends SampleRange {
  bounds: Bounds;
  /** Roughly the log-odds that this is text. */
  score: number;
}

/** Below this score a span is nearly always part of the scene. */
export const MIN_TEXT_SCORE = -2;
/** From this score up a span is nearly always text. */
const CLEAR_TEXT_SCORE = 1;

export function isClearText(span: TextSpan): boolean {
  return span.score >= CLEAR_TEXT_SCORE;
}

export function isOnLine({ bounds }: TextSpan, line: TextSpan): boolean {
  const middle = (bounds.top + bounds.bottom) / 2;
  return middle >= line.bounds.top && middle <= line.bounds.bottom;
}
