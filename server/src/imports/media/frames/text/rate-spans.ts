import {
  countSamples,
  doRangesOverlap,
  type SampleRange,
  SAMPLES_PER_SECOND,
  widenRange,
} from '../sampling.ts';
import { areOnOneLine, isCharacterSized, isWithinLine } from './bounds.ts';
import type { TextSpan } from './text-span.ts';

export interface RatedSpan
  extends SampleRange, Pick<TextSpan, 'bounds' | 'score' | 'characterChangeIndexes'> {
  /** How sure it is that the span is a whole text, given its context. See `needsFrame`. */
  confidence: number;
}

/** The weights come from a logistic regression, adjusted to miss fewer texts; see docs/frame-selection.md. */
const BASE_CONFIDENCE = -5.7;

const WEIGHTS = {
  score: 0.69,

  // Text stays long enough to be read, in lines. An object that pauses is brief and tall.
  log2SampleCount: 2.9,
  log2LineCount: -3.7,

  // A scene's texture continues above and below the region, and changes when the region does.
  log2SimilarEdgeShare: -0.59,
  log2SurroundingChangeRatio: -0.85,

  // A scene that a hand or a text uncovers is also visible at other times.
  peakPersistence: -4.7,

  // Texts follow each other in one position and colour, and seldom come and go during another.
  isInSequence: 3.1,
  isDuringLongerText: -1.2,

  // A missed digit makes a wrong amount, which is worse than an extra frame.
  isChangedCharacter: 3.5,

  // A scene seldom has many black-on-white edges, and a tall, boxed title does.
  hasManyStrongEdges: 4,
} as const;

type FeatureName = keyof typeof WEIGHTS;

/** A large line of text, in sample pixels. */
const LINE_HEIGHT = 28;
/** Beyond these limits, confidence no longer changes. */
const MAX_RATED_LINE_COUNT = 3;
const MAX_RATED_SAMPLE_COUNT = SAMPLES_PER_SECOND;
/** Shares below these are noise. */
const NOISE_FLOORS = { similarEdges: 0.004, changes: 0.02, persistence: 0.4 };
/** Only spans from this score up count as evidence about other spans. */
const MIN_REFERENCE_SCORE = 3;
const MIN_STRONG_EDGE_COUNT = 64;
const MIN_STRONG_CONTRAST = 128;
const LEVEL_TOLERANCE = 30;

/** Tells whole texts apart from scenes that resemble text, and from fragments of another span's text. */
export function rateSpans(spans: TextSpan[]): RatedSpan[] {
  const references = spans.filter((span) => span.score >= MIN_REFERENCE_SCORE);
  const names = Object.keys(WEIGHTS) as FeatureName[];
  return spans.map((span) => {
    const nearbyRange = widenRange(span, SAMPLES_PER_SECOND);
    const nearbyTexts = references.filter((text) => doRangesOverlap(text, nearbyRange));
    const features = measureContext(span, nearbyTexts);
    const weightedSum = names.reduce((sum, name) => sum + WEIGHTS[name] * features[name], 0);
    const { first, last, bounds, score, characterChangeIndexes } = span;
    // Spreading `span` here makes the pairwise comparisons that follow several times slower.
    return {
      first,
      last,
      bounds,
      score,
      characterChangeIndexes,
      confidence: BASE_CONFIDENCE + weightedSum,
    };
  });
}

export function needsFrame(span: RatedSpan): boolean {
  return span.confidence >= 0;
}

function measureContext(span: TextSpan, nearbyTexts: TextSpan[]): Record<FeatureName, number> {
  const { similarEdgeShare, changedAtTransitionShare, changedWhileStillShare } = span.surroundings;
  const lineCount = Math.max(1, (span.bounds.bottom - span.bounds.top) / LINE_HEIGHT);
  return {
    score: span.score,
    log2SampleCount: Math.log2(Math.min(countSamples(span), MAX_RATED_SAMPLE_COUNT)),
    log2LineCount: Math.log2(Math.min(lineCount, MAX_RATED_LINE_COUNT)),
    log2SimilarEdgeShare: Math.log2(similarEdgeShare + NOISE_FLOORS.similarEdges),
    log2SurroundingChangeRatio:
      Math.log2(changedAtTransitionShare + NOISE_FLOORS.changes) -
      Math.log2(changedWhileStillShare + NOISE_FLOORS.changes),
    peakPersistence: Math.max(span.peakPersistence, NOISE_FLOORS.persistence),
    isInSequence: Number(nearbyTexts.some((text) => areInSequence(span, text))),
    isDuringLongerText: Number(nearbyTexts.some((text) => isDuringLongerText(span, text))),
    isChangedCharacter: Number(nearbyTexts.some((text) => isChangedCharacter(span, text))),
    hasManyStrongEdges: Number(hasManyStrongEdges(span)),
  };
}

function hasManyStrongEdges({ channel, edgeCount, meanContrast }: TextSpan): boolean {
  return (
    channel === 'luma' && edgeCount >= MIN_STRONG_EDGE_COUNT && meanContrast >= MIN_STRONG_CONTRAST
  );
}

function areInSequence(span: TextSpan, text: TextSpan): boolean {
  return (
    !doRangesOverlap(span, text) &&
    areOnOneLine(span.bounds, text.bounds) &&
    haveSameColor(span, text)
  );
}

function isChangedCharacter(span: TextSpan, text: TextSpan): boolean {
  return (
    isCharacterSized(span.bounds) &&
    isWithinLine(span.bounds, text.bounds) &&
    isDuringLongerText(span, text) &&
    haveSameColor(span, text)
  );
}

function haveSameColor(left: TextSpan, right: TextSpan): boolean {
  return left.channel === right.channel && Math.abs(left.level - right.level) <= LEVEL_TOLERANCE;
}

/** Spans of one text may differ by a sample at each end. */
function isDuringLongerText(span: TextSpan, text: TextSpan): boolean {
  return (
    text.score > span.score &&
    text.first <= span.first + 1 &&
    text.last >= span.last - 1 &&
    countSamples(text) > countSamples(span) + 2
  );
}
