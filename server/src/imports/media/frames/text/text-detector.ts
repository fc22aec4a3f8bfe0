import type { GrayImage } from '../gray-image.ts';
import { measureChangedShare } from '../measure-changed-share.ts';
import { type Sample, SAMPLES_PER_SECOND } from '../sampling.ts';
import { chooseRows } from './choose-rows.ts';
import type { FourSamples } from './find-candidate-pixels.ts';
import { type Edge, findStillEdges } from './find-still-edges.ts';
import { type Bounds, groupEdges } from './group-edges.ts';
import { hasShiftedEdges } from './match-edges.ts';
import { scoreRegion } from './score-region.ts';
import { SCORE_WEIGHTS } from './score-weights.ts';
import { isClearText, MIN_TEXT_SCORE, type TextSpan } from './text-span.ts';
import { TextTrack } from './text-track.ts';

/** How far a track looks before and after its span. This bounds memory for any video length. */
const HISTORY_SAMPLES = 5 * SAMPLES_PER_SECOND;

/** Finds on-screen text in one channel of a stream of samples, without reading it. */
export class TextDetector {
  /** Newest first. */
  private readonly history: GrayImage[] = [];
  private sampleIndex = -1;
  private activeTracks: TextTrack[] = [];
  private readonly finishedSpans: TextSpan[] = [];
  private readonly channelScore: number;

  constructor(channel: keyof Sample) {
    this.channelScore = channel === 'chroma' ? SCORE_WEIGHTS.isChroma : 0;
  }

  addSample(sample: GrayImage): void {
    this.sampleIndex++;
    this.copyToHistory(sample);
    this.finishOldTracks();
    for (const track of this.activeTracks) track.observeSample(sample, this.sampleIndex);

    const [, third, second, first] = this.history;
    if (!first || !second || !third) return;
    const rows = chooseRows(sample.height, this.getVisibleTexts());
    const { appeared, vanished } = findStillEdges([first, second, third, sample], rows);
    this.startTracks(appeared, this.sampleIndex - 1, [first, second, third, sample]);
    this.startTracks(vanished, this.sampleIndex - 2, [sample, third, second, first]);
  }

  /** One text usually has several spans: for its appearance, its removal, its fill and its outline. */
  getSpans(): TextSpan[] {
    return [...this.finishedSpans, ...getLikelySpans(this.activeTracks)];
  }

  private getVisibleTexts(): Bounds[] {
    const visibleTracks = this.activeTracks.filter(({ range }) => range.last === this.sampleIndex);
    return getLikelySpans(visibleTracks)
      .filter(isClearText)
      .map((span) => span.bounds);
  }

  private copyToHistory(sample: GrayImage): void {
    const expiredSample = this.history.length > HISTORY_SAMPLES ? this.history.pop() : undefined;
    const pixels = expiredSample?.pixels ?? new Uint8Array(sample.pixels.length);
    pixels.set(sample.pixels);
    this.history.unshift({ width: sample.width, height: sample.height, pixels });
  }

  private finishOldTracks(): void {
    const isOld = (track: TextTrack): boolean =>
      this.sampleIndex - track.range.last > HISTORY_SAMPLES;
    this.finishedSpans.push(...getLikelySpans(this.activeTracks.filter(isOld)));
    this.activeTracks = this.activeTracks.filter((track) => !isOld(track));
  }

  /** The first of `samples` lacks the edges. The middle one of the other three is at `middleIndex`. */
  private startTracks(edges: Edge[], middleIndex: number, samples: FourSamples): void {
    const [sampleWithoutEdges, adjacentSample, middleSample] = samples;
    const cutShare =
      measureChangedShare(sampleWithoutEdges.pixels, adjacentSample.pixels) -
      measureChangedShare(adjacentSample.pixels, middleSample.pixels);
    const contextScore = this.channelScore + SCORE_WEIGHTS.cutShare * Math.max(0, cutShare);
    for (const region of groupEdges(edges, middleSample)) {
      const score = contextScore + scoreRegion(region, middleSample);
      if (score < MIN_TEXT_SCORE || hasShiftedEdges(sampleWithoutEdges, region.edges)) continue;
      const track = new TextTrack(region, { first: middleIndex - 1, last: middleIndex + 1 }, score);
      this.history.forEach((sample, age) => track.observeSample(sample, this.sampleIndex - age));
      this.activeTracks.push(track);
    }
  }
}

function getLikelySpans(tracks: TextTrack[]): TextSpan[] {
  return tracks.map((track) => track.getSpan()).filter((span) => span.score >= MIN_TEXT_SCORE);
}
