import { countSamples, doRangesOverlap, SAMPLES_PER_SECOND, widenRange } from '../sampling.ts';
import { areOnOneLine, type Bounds } from './bounds.ts';
import type { RatedSpan } from './rate-spans.ts';
import { isClearText } from './text-span.ts';

/**
 * - `ordinaryText`: a title, an amount or a note.
 * - `rapidText`: one of many on its line, so either subtitles or a fast list of ingredients.
 * - `subtitleWord`: one of more than any frame budget could hold. The audio has these words.
 */
export type TextKind = 'ordinaryText' | 'rapidText' | 'subtitleWord';

/** The texts on a span's line are counted in a window of this length around it. */
const WINDOW_SAMPLES = 60 * SAMPLES_PER_SECOND;
const MAX_WORD_SAMPLES = 5;
const MIN_RAPID_WORD_COUNT = 14;
const MIN_SUBTITLE_COUNT = 40;

/** What one line of the picture shows within a window. */
interface Line {
  words: RatedSpan[];
  wordCount: number;
  textCount: number;
}

export function classifySpans(spans: RatedSpan[]): (RatedSpan & { kind: TextKind })[] {
  const clearSpans = spans
    .filter((span) => isClearText(span.score))
    .sort((left, right) => left.last - right.last);
  const latestWindowStart = (clearSpans.at(-1)?.last ?? 0) - WINDOW_SAMPLES;
  // Hundreds of subtitle words share a few lines.
  const lineCache = new Map<string, Line>();
  return spans.map((span) => {
    // Near either end of the video, the window moves inwards to keep its length.
    const windowStart = Math.max(0, Math.min(span.first - WINDOW_SAMPLES / 2, latestWindowStart));
    const cacheKey = [span.bounds.top, span.bounds.bottom, windowStart].join();
    const line = lineCache.get(cacheKey) ?? summarizeLine(clearSpans, span.bounds, windowStart);
    lineCache.set(cacheKey, line);
    return { ...span, kind: classifySpan(span, line) };
  });
}

function summarizeLine(clearSpans: RatedSpan[], bounds: Bounds, windowStart: number): Line {
  const window = { first: windowStart, last: windowStart + WINDOW_SAMPLES };
  const texts = clearSpans.filter(
    (span) => doRangesOverlap(span, window) && areOnOneLine(span.bounds, bounds),
  );
  const words = texts.filter(isWordLength);
  return { words, wordCount: countSuccessiveTexts(words), textCount: countSuccessiveTexts(texts) };
}

function classifySpan(span: RatedSpan, line: Line): TextKind {
  // A slow word, or strokes that successive words have in common, make a longer span beside a word.
  const widenedSpan = widenRange(span, 1);
  const isWord =
    isWordLength(span) ||
    (countSamples(span) <= 2 * MAX_WORD_SAMPLES &&
      line.words.some((word) => doRangesOverlap(word, widenedSpan)));
  const wordCount = isWord ? line.wordCount : 0;
  if (wordCount >= MIN_SUBTITLE_COUNT) return 'subtitleWord';
  const isRapid = wordCount >= MIN_RAPID_WORD_COUNT || line.textCount >= MIN_SUBTITLE_COUNT;
  return isRapid ? 'rapidText' : 'ordinaryText';
}

function isWordLength(span: RatedSpan): boolean {
  return countSamples(span) <= MAX_WORD_SAMPLES;
}

/** Spans that overlap in time count once. `spans` is ordered by last sample. */
function countSuccessiveTexts(spans: RatedSpan[]): number {
  let count = 0;
  let previousLast = -1;
  for (const span of spans) {
    if (span.first <= previousLast) continue;
    count++;
    previousLast = span.last;
  }
  return count;
}
