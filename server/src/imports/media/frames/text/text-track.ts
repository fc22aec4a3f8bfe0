import { getMean, getShare } from '../../statistics.ts';
import type { GrayImage } from '../gray-image.ts';
import { countSamples, type SampleRange } from '../sampling.ts';
import { countErasedEdges, findCharacterChanges } from './find-character-changes.ts';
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

/** What was measured in the samples that the region was found in. */
type Detection = Pick<TextSpan, 'channel' | 'score' | 'surroundings'>;

/** Follows one region through the samples before and after those it was found in. */
export class TextTrack {
  readonly range: SampleRange;
  readonly region: Region;
  private readonly detection: Detection;
  private readonly probes: Edge[];
  /** The share of the edges that remain in the sample just before or after the range. */
  private matchPastSpan = 0;
  private hasRepeated = false;
  /** For samples outside the range, the share of the edges that remain at any gray level. */
  private readonly persistences: number[] = [];
  /** For each sample of the range, how many of the edges are erased. */
  private readonly erasedEdgeCounts: number[];

  constructor(region: Region, range: SampleRange, detection: Detection) {
    this.range = range;
    this.region = region;
    this.detection = detection;
    this.probes = pickProbes(region.edges);
    this.erasedEdgeCounts = new Array(countSamples(range)).fill(0);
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

  getScore(): number {
    const features = {
      matchPastSpan: this.matchPastSpan,
      repeats: Number(this.hasRepeated),
      persistence: Math.max(0, getMean(this.persistences) - MAX_CHANCE_PERSISTENCE),
    };
    return this.detection.score + scoreFeatures(features);
  }

  getSpan(): TextSpan {
    const { first, last } = this.range;
    return {
      first,
      last,
      bounds: this.region.bounds,
      channel: this.detection.channel,
      level: this.region.level,
      score: this.getScore(),
      edgeCount: this.region.edges.length,
      meanContrast: getMean(this.probes.map((edge) => Math.abs(edge.contrast))),
      surroundings: this.detection.surroundings,
      peakPersistence: Math.max(0, ...this.persistences),
      characterChangeIndexes: findCharacterChanges(this.erasedEdgeCounts).map(
        (offset) => first + offset,
      ),
    };
  }

  private extendRange(sample: GrayImage, sampleIndex: number): void {
    const match = measureMatch(sample, this.probes);
    if (match < MIN_MATCH) {
      this.matchPastSpan = Math.max(this.matchPastSpan, match);
    } else if (sampleIndex < this.range.first) {
      this.range.first = sampleIndex;
      this.erasedEdgeCounts.unshift(countErasedEdges(sample, this.region.edges));
    } else {
      this.range.last = sampleIndex;
      this.erasedEdgeCounts.push(countErasedEdges(sample, this.region.edges));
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
