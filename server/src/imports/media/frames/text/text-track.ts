import { getMean, getShare } from '../../statistics.ts';
import type { GrayImage } from '../gray-image.ts';
import type { SampleRange } from '../sampling.ts';
import type { Edge } from './find-still-edges.ts';
import type { Region } from './group-edges.ts';
import { hasContrast, hasEdge, measureMatch, MIN_MATCH, pickProbes } from './match-edges.ts';
import { scoreFeatures } from './score-features.ts';
import type { TextSpan } from './text-span.ts';

/** Fewer edges than one changed digit makes. */
const MAX_MISSING_EDGES_IN_REPEAT = 1;
/** Other texts and busy scenes have up to this share of any region's contrasts by chance. */
const MAX_CHANCE_PERSISTENCE = 0.55;
const PERSISTENCE_SAMPLE_STRIDE = 4;

/** Follows one region through the samples before and after those it was found in. */
export class TextTrack {
  readonly range: SampleRange;
  readonly region: Region;
  private readonly initialScore: number;
  private readonly probes: Edge[];
  /** The share of the edges that remain in the sample just before or after the range. */
  private matchPastSpan = 0;
  private hasRepeated = false;
  /** For samples outside the range, the share of the edges that remain at any gray level. */
  private readonly persistences: number[] = [];

  constructor(region: Region, range: SampleRange, initialScore: number) {
    this.range = range;
    this.region = region;
    this.initialScore = initialScore;
    this.probes = pickProbes(region.edges);
  }

  /** On each side of the range, samples must be observed from the nearest to the farthest. */
  observeSample(sample: GrayImage, sampleIndex: number): void {
    const distance = Math.max(this.range.first - sampleIndex, sampleIndex - this.range.last);
    if (distance === 1) this.extendRange(sample, sampleIndex);
    if (distance <= 1) return;

    this.hasRepeated ||= this.isRepeatedIn(sample);
    if (distance % PERSISTENCE_SAMPLE_STRIDE === 0) {
      this.persistences.push(getShare(this.probes, (edge) => hasContrast(sample, edge)));
    }
  }

  getSpan(): TextSpan {
    const features = {
      matchPastSpan: this.matchPastSpan,
      repeats: Number(this.hasRepeated),
      persistence: Math.max(0, getMean(this.persistences) - MAX_CHANCE_PERSISTENCE),
    };
    const { first, last } = this.range;
    return {
      first,
      last,
      bounds: this.region.bounds,
      score: this.initialScore + scoreFeatures(features),
    };
  }

  private extendRange(sample: GrayImage, sampleIndex: number): void {
    const match = measureMatch(sample, this.probes);
    if (match >= MIN_MATCH) {
      this.range.first = Math.min(this.range.first, sampleIndex);
      this.range.last = Math.max(this.range.last, sampleIndex);
    } else {
      this.matchPastSpan = Math.max(this.matchPastSpan, match);
    }
  }

  private isRepeatedIn(sample: GrayImage): boolean {
    let missingCount = 0;
    for (const edge of this.region.edges) {
      if (!hasEdge(sample, edge)) missingCount++;
      if (missingCount > MAX_MISSING_EDGES_IN_REPEAT) return false;
    }
    return true;
  }
}
