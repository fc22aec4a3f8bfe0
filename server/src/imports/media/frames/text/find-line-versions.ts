import { countSamples, doRangesOverlap, SAMPLES_PER_SNAPSHOT } from '../sampling.ts';
import { isCharacterSized, isWithinLine } from './bounds.ts';
import { needsFrame, type RatedSpan } from './rate-spans.ts';

/** When "5 g" becomes "6 g", the line's span runs on. Returns a span for each version of such lines. */
export function findLineVersions(spans: RatedSpan[]): RatedSpan[] {
  return [...spans.flatMap(splitAtCharacterChanges), ...findVersionsAroundCharacters(spans)];
}

function splitAtCharacterChanges(line: RatedSpan): RatedSpan[] {
  if (line.characterChangeIndexes.length === 0) return [];
  const starts = [line.first, ...line.characterChangeIndexes];
  return starts.map((first, index) => {
    const nextStart = starts[index + 1] ?? line.last + 1;
    return { ...line, first, last: nextStart - 1 };
  });
}

/** The stroke that a new digit adds has its own span. The line differs before and after it. */
function findVersionsAroundCharacters(spans: RatedSpan[]): RatedSpan[] {
  const lines = spans.filter(needsFrame);
  const characters = spans.filter((span) => isCharacterSized(span.bounds));
  return characters.flatMap((character) => {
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

function isPartOfLine(character: RatedSpan, line: RatedSpan): boolean {
  return doRangesOverlap(character, line) && isWithinLine(character.bounds, line.bounds);
}
