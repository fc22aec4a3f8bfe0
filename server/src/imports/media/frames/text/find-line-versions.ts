import { countSamples, doRangesOverlap, SAMPLES_PER_SNAPSHOT } from '../sampling.ts';
import { isWithinLine } from './bounds.ts';
import { isClearText, type TextSpan } from './text-span.ts';

/** One or two characters are at most this many times as wide as they are high. */
const MAX_CHARACTER_ASPECT = 2;

/**
 * When "5 g" becomes "6 g", the line's span runs on, and only the stroke that the 6 adds has a span
 * of its own. Returns spans for the line as it was before and after each such character.
 */
export function findLineVersions(spans: TextSpan[]): TextSpan[] {
  const lines = spans.filter(isClearText);
  return spans.filter(isCharacter).flatMap((character) => {
    const [line] = lines
      .filter((candidate) => isPartOfLine(character, candidate))
      .sort((left, right) => countSamples(right) - countSamples(left));
    if (!line) return [];
    return [
      { ...character, first: line.first, last: character.first - 1 },
      { ...character, first: character.last + 1, last: line.last },
    ].filter((version) => countSamples(version) >= SAMPLES_PER_SNAPSHOT);
  });
}

function isCharacter({ bounds }: TextSpan): boolean {
  return bounds.right - bounds.left <= MAX_CHARACTER_ASPECT * (bounds.bottom - bounds.top);
}

function isPartOfLine(character: TextSpan, line: TextSpan): boolean {
  return doRangesOverlap(character, line) && isWithinLine(character.bounds, line.bounds);
}
