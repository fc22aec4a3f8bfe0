import type { VideoContent } from './analyze-samples.ts';
import { countSamples, doRangesOverlap, type SampleRange } from './sampling.ts';
import { classifySpans, type TextKind } from './text/classify-spans.ts';
import { findLineVersions } from './text/find-line-versions.ts';
import type { TextSpan } from './text/text-span.ts';

/** A span below this score is less certain than a detected shot, so it ranks after every shot. */
const MIN_SCORE_BEFORE_SHOTS = 2;

/** Lists the ranges that should each contain a frame, the most valuable first. */
export function rankTargets(content: VideoContent): SampleRange[] {
  const { sampleCount, shots, sceneChanges, textSpans } = content;
  const spans = classifySpans([...textSpans, ...findLineVersions(textSpans)]).sort(
    (left, right) => right.score - left.score,
  );
  const getSpans = (kind: TextKind): TextSpan[] => spans.filter((span) => span.kind === kind);
  const clearTexts = getSpans('clearText');
  const hasText = (shot: SampleRange): boolean =>
    clearTexts.some((text) => doRangesOverlap(shot, text));
  const longestShots = shots.toSorted((left, right) => countSamples(right) - countSamples(left));

  return [
    // These share a frame with one of their texts. Going first spreads a tight budget over the video.
    ...longestShots.filter(hasText),
    ...clearTexts.filter((text) => text.score >= MIN_SCORE_BEFORE_SHOTS),
    ...longestShots.filter((shot) => !hasText(shot)),
    ...clearTexts.filter((text) => text.score < MIN_SCORE_BEFORE_SHOTS),
    ...getSpans('rapidText'),
    ...sceneChanges.toSorted((left, right) => right.changedShare - left.changedShare),
    ...getSpans('faintText'),
    // Guarantees one frame, also when every shot is too short to hold a snapshot.
    { first: 0, last: sampleCount - 1 },
  ];
}
