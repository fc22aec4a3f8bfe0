import type { GrayImage } from '../gray-image.ts';
import { measureChangedShare } from '../measure-changed-share.ts';
import { type Sample, SAMPLES_PER_SECOND } from '../sampling.ts';
import { isWithinLine } from './bounds.ts';
import { chooseRows } from './choose-rows.ts';
import { findStrokeRows, type FourSamples } from './find-candidate-pixels.ts';
import { type Edge, findStillEdges } from './find-still-edges.ts';
import { groupEdges, type Region } from './group-edges.ts';
import { hasShiftedEdges } from './match-edges.ts';
import { measureRegion } from './measure-region.ts';
import { measureSurroundings } from './measure-surroundings.ts';
import { BASE_SCORE, scoreFeatures } from './score-features.ts';
import { isClearText, MIN_TEXT_SCORE, type TextSpan } from './text-span.ts';
import { TextTrack } from './text-track.ts';

/** How far a track looks before and after its span. This bounds memory for any video length. */
const HISTORY_SAMPLES = 5 * SAMPLES_PER_SECOND;

/** How far the levels of one text vary. Compression blurs chroma more than luma. */
const LEVEL_TOLERANCES = { luma: 18, chroma: 44 };

/** The first pass reads one row in this many. Chroma is half as high, and its strokes are fainter. */
const STROKE_ROW_STRIDES = { luma: 6, chroma: 2 };

/** Finds on-screen text in one channel of a stream of samples, without reading it. */
export class TextDetector {
  private readonly channel: keyof Sample;
  /** Newest first. */
  private readonly history: GrayImage[] = [];
  private sampleIndex = -1;
  private activeTracks: TextTrack[] = [];
  /** The regions of the clear texts in the newest sample. */
  private visibleTexts: Region[] = [];
  private readonly finishedSpans: TextSpan[] = [];

  constructor(channel: keyof Sample) {
    this.channel = channel;
  }

  addSample(sample: GrayImage): void {
    this.sampleIndex++;
    this.copyToHistory(sample);
    this.finishOldTracks();
    for (const track of this.activeTracks) track.observeSample(sample, this.sampleIndex);
    this.visibleTexts = this.activeTracks
      .filter((track) => track.range.last === this.sampleIndex && isClearText(track.getScore()))
      .map((track) => track.region);

    const [, third, second, first] = this.history;
    if (!first || !second || !third) return;
    const samples: FourSamples = [first, second, third, sample];
    const rows = chooseRows(
      sample.height,
      findStrokeRows(samples, STROKE_ROW_STRIDES[this.channel]),
      this.visibleTexts.map((text) => text.bounds),
    );
    const { appeared, vanished } = findStillEdges(samples, rows);
    this.startTracks(appeared, this.sampleIndex - 1, samples);
    this.startTracks(vanished, this.sampleIndex - 2, [sample, third, second, first]);
  }

  /** One text usually has several spans: for its appearance, its removal, its fill and its outline. */
  getSpans(): TextSpan[] {
    return [...this.finishedSpans, ...getLikelySpans(this.activeTracks)];
  }

  private copyToHistory(sample: GrayImage): void {
    const expiredSample = this.history.length > HISTORY_SAMPLES ? this.history.pop() : undefined;
    const pixels = expiredSample?.pixels ?? new Uint8Array(sample.pixels.length);
    pixels.set(sample.pixels);
    this.history.unshift({ width: sample.width, height: sample.height, pixels });
  }

  private finishOldTracks(): void {
    const oldestIndex = this.sampleIndex - HISTORY_SAMPLES;
    const oldTracks = this.activeTracks.filter(({ range }) => range.last < oldestIndex);
    this.finishedSpans.push(...getLikelySpans(oldTracks));
    this.activeTracks = this.activeTracks.filter(({ range }) => range.last >= oldestIndex);
  }

  /** The first of `samples` lacks the edges. The middle one of the other three is at `middleIndex`. */
  private startTracks(edges: Edge[], middleIndex: number, samples: FourSamples): void {
    const [sampleWithoutEdges, , middleSample] = samples;
    const regions = groupEdges(edges, middleSample, LEVEL_TOLERANCES[this.channel]);
    let cutShare: number | undefined;

    for (const region of regions) {
      const context = {
        isChroma: Number(this.channel === 'chroma'),
        isWithinText: Number(this.isWithinVisibleText(region)),
      };
      const regionScore =
        BASE_SCORE + scoreFeatures(context) + scoreFeatures(measureRegion(region, middleSample));
      if (regionScore < MIN_TEXT_SCORE) continue;
      // A cut only lowers the score, so most samples are never measured for one.
      cutShare ??= measureCutShare(samples);
      const score = regionScore + scoreFeatures({ cutShare });
      if (score < MIN_TEXT_SCORE || hasShiftedEdges(sampleWithoutEdges, region.edges)) continue;
      const track = new TextTrack(
        region,
        { first: middleIndex - 1, last: middleIndex + 1 },
        {
          channel: this.channel,
          score,
          surroundings: measureSurroundings(region, samples, this.channel),
        },
      );
      this.history.forEach((sample, age) => track.observeSample(sample, this.sampleIndex - age));
      this.activeTracks.push(track);
    }
  }

  private isWithinVisibleText({ bounds, level }: Region): boolean {
    return this.visibleTexts.some(
      (text) =>
        isWithinLine(bounds, text.bounds) &&
        Math.abs(level - text.level) <= LEVEL_TOLERANCES[this.channel],
    );
  }
}

/** Returns how much more of the picture changes from the first sample to the second than from the second to the third. */
function measureCutShare([first, second, third]: FourSamples): number {
  return Math.max(
    0,
    measureChangedShare(first.pixels, second.pixels) -
      measureChangedShare(second.pixels, third.pixels),
  );
}

function getLikelySpans(tracks: TextTrack[]): TextSpan[] {
  return tracks.map((track) => track.getSpan()).filter((span) => span.score >= MIN_TEXT_SCORE);
}
