import { countSamples, doRangesOverlap, SAMPLES_PER_SECOND } from '../sampling.ts';
import { isOnLine } from './bounds.ts';
import { isClearText, type TextSpan } from './text-span.ts';

/**
 * - `clearText`: a title, an amount or a note.
 * - `faintText`: low in contrast or tiny, and possibly not text.
 * - `rapidText`: one of many on its line, so either subtitles or a fast list of ingredients.
 * - `subtitleWord`: one of more than any frame budget could hold. The audio has these words.
 */
export type TextKind = 'clearText' | 'faintText' | 'rapidText' | 'subtitleWord';

/** The texts on a span's line are counted this far before and after it. */
const CONTEXT_SAMPLES = 30 * SAMPLES_PER_SECOND;
const MAX_WORD_SAMPLES = 5;
const MIN_RAPID_WORD_COUNT = 14;
const MIN_SUBTITLE_COUNT = 40;

export function classifySpans(spans: TextSpan[]): (TextSpan & { kind: TextKind })[] {
  const clearSpans = spans.filter(isClearText).sort((left, right) => left.last - right.last);
  return spans.map((span) => {
    const lineSpans = clearSpans.filter(
      (other) =>
        Math.abs(other.first - span.first) <= CONTEXT_SAMPLES &&
        isOnLine(span.bounds, other.bounds),
    );
    return { ...span, kind: classifySpan(span, lineSpans) };
  });
}

function classifySpan(span: TextSpan, lineSpans: TextSpan[]): TextKind {
  const words = lineSpans.filter(isWordLength);
  // A slow word, or strokes that successive words have in common, make a longer span beside a word.
  const widenedSpan = { first: span.first - 1, last: span.last + 1 };
  const isWord =
    isWordLength(span) ||
    (countSamples(span) <= 2 * MAX_WORD_SAMPLES &&
      words.some((word) => doRangesOverlap(word, widenedSpan)));
  const wordCount = isWord ? countSuccessiveTexts(words) : 0;
  if (wordCount >= MIN_SUBTITLE_COUNT) return 'subtitleWord';
  if (!isClearText(span)) return 'faintText';
  const isRapid =
    wordCount >= MIN_RAPID_WORD_COUNT || countSuccessiveTexts(lineSpans) >= MIN_SUBTITLE_COUNT;
  return isRapid ? 'rapidText' : 'clearText';
}

function isWordLength(span: TextSpan): boolean {
  return countSamples(span) <= MAX_WORD_SAMPLES;
}

/** Spans that overlap in time count once. `spans` is ordered by last sample. */
function countSuccessiveTexts(spans: TextSpan[]): number {
  let count = 0;
  let previousLast = -1;
  for (const span of spans) {
    if (span.first <= previousLast) continue;
    count++;
    previousLast = span.last;
  }
  return count;
}
