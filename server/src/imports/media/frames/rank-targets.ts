import type { VideoContent } from './analyze-samples.ts';
import { countSamples, doRangesOverlap, type SampleRange } from './sampling.ts';
import { classifySpans, type TextKind } from './text/classify-spans.ts';
import { findLineVersions } from './text/find-line-versions.ts';
import { needsFrame, type RatedSpan, rateSpans } from './text/rate-spans.ts';

/** A range that should contain a frame. */
export interface Target extends SampleRange {
  /** An optional target may move another target's frame into its range, but never adds a frame. */
  isOptional?: boolean;
}

/** A span below this confidence is less certain than a detected shot, so it ranks after every shot. */
const MIN_CONFIDENCE_BEFORE_SHOTS = 2;

/** Lists the video's targets, the most valuable first. */
export function rankTargets(content: VideoContent): Target[] {
  const { sampleCount, shots, sceneChanges, textSpans } = content;
  const ratedSpans = rateSpans(textSpans);
  const spans = classifySpans([...ratedSpans, ...findLineVersions(ratedSpans)])
    .filter((span) => span.kind !== 'subtitleWord')
    .sort((left, right) => right.confidence - left.confidence);
  const getLikelySpans = (kind: TextKind): RatedSpan[] =>
    spans.filter((span) => span.kind === kind && needsFrame(span));
  const unlikelySpans = spans.filter((span) => !needsFrame(span));
  const texts = getLikelySpans('ordinaryText');
  const hasText = (shot: SampleRange): boolean => texts.some((text) => doRangesOverlap(shot, text));
  const longestShots = shots.toSorted((left, right) => countSamples(right) - countSamples(left));

  return [
    // These share a frame with one of their texts. Going first spreads a tight budget over the video.
    ...longestShots.filter(hasText),
    ...texts.filter((text) => text.confidence >= MIN_CONFIDENCE_BEFORE_SHOTS),
    ...longestShots.filter((shot) => !hasText(shot)),
    ...texts.filter((text) => text.confidence < MIN_CONFIDENCE_BEFORE_SHOTS),
    ...getLikelySpans('rapidText'),
    ...sceneChanges.toSorted((left, right) => right.changedShare - left.changedShare),
    // Guarantees one frame, also when every shot is too short to hold a snapshot.
    { first: 0, last: sampleCount - 1 },
    ...unlikelySpans.map(({ first, last }) => ({ first, last, isOptional: true })),
  ];
}
