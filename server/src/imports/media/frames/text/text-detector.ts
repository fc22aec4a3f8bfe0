import type { GrayImage } from '../gray-image.ts';
import { SAMPLES_PER_SECOND } from '../sampling.ts';
import { type Edge, findStillEdges } from './find-still-edges.ts';
import { groupEdges } from './group-edges.ts';
import { isShiftedInSample, scoreRegion } from './score-region.ts';
import { MIN_TEXT_SCORE, type TextSpan } from './text-span.ts';
import { TextTrack } from './text-track.ts';

/** How far a track looks before and after its span. This bounds memory for any video length. */
const HISTORY_SAMPLES = 5 * SAMPLES_PER_SECOND;

/** Finds on-screen text in a stream of samples, without reading it. */
export class TextDetector {
  /** Newest first. */
  private history: GrayImage[] = [];
  private sampleIndex = -1;
  private activeTracks: TextTrack[] = [];
  private readonly spans: TextSpan[] = [];

  addSample(sample: GrayImage): void {
    this.sampleIndex++;
    this.history = [sample, ...this.history.slice(0, HISTORY_SAMPLES)];
    this.activeTracks = this.activeTracks.filter(
      ({ span }) => span.score >= MIN_TEXT_SCORE && this.sampleIndex - span.last <= HISTORY_SAMPLES,
    );
    for (const track of this.activeTracks) track.observeSample(sample, this.sampleIndex);

    const [, third, second, first] = this.history;
    if (!first || !second || !third) return;
    const { appeared, vanished } = findStillEdges([first, second, third, sample]);
    this.startTracks(appeared, this.sampleIndex - 1, third, first);
    this.startTracks(vanished, this.sampleIndex - 2, second, sample);
  }

  /** One text usually has several spans: for its appearance, its removal, its fill and its outline. */
  getSpans(): TextSpan[] {
    return this.spans.filter((span) => span.score >= MIN_TEXT_SCORE);
  }

  /** `middleSample`, at `middleIndex`, is the second of the three samples that have the edges. */
  private startTracks(
    edges: Edge[],
    middleIndex: number,
    middleSample: GrayImage,
    sampleWithoutEdges: GrayImage,
  ): void {
    for (const region of groupEdges(edges, middleSample)) {
      const score = scoreRegion(region, middleSample);
      if (score < MIN_TEXT_SCORE || isShiftedInSample(region, sampleWithoutEdges)) continue;
      const track = new TextTrack(region, { first: middleIndex - 1, last: middleIndex + 1 }, score);
      this.history.forEach((sample, age) => track.observeSample(sample, this.sampleIndex - age));
      this.activeTracks.push(track);
      this.spans.push(track.span);
    }
  }
}
