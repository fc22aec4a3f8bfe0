import type { GrayImage } from '../gray-image.ts';
import type { SampleRange } from '../sampling.ts';
import type { Edge } from './find-still-edges.ts';
import type { Region } from './group-edges.ts';
import { hasEdge, measureMatch, pickProbes } from './match-edges.ts';
import type { TextSpan } from './text-span.ts';

/** The span lasts while samples have this share of the region's edges. */
const MIN_MATCH = 0.75;
/** Fewer edges than one changed digit makes. */
const MAX_MISSING_EDGES_IN_REPEAT = 2;
/** What comes back unchanged is usually the scene, which a hand had covered. */
const REPEAT_SCORE_FACTOR = 0.5;
/** Text goes at once, and a scene drifts away. A match above this, just past the span, costs score. */
const MAX_MATCH_PAST_SPAN = 0.35;

/** Follows one region through the samples before and after those it was found in. */
export class TextTrack {
  readonly span: TextSpan;
  private readonly edges: Edge[];
  private readonly probes: Edge[];
  private hasRepeated = false;

  constructor({ edges, bounds }: Region, range: SampleRange, score: number) {
    this.span = { ...range, bounds, score };
    this.edges = edges;
    this.probes = pickProbes(edges);
  }

  /** On each side of the span, samples must be observed from the nearest to the farthest. */
  observeSample(sample: GrayImage, sampleIndex: number): void {
    const { span } = this;
    const distance = Math.max(span.first - sampleIndex, sampleIndex - span.last);
    if (distance === 1) {
      this.extendSpan(sample, sampleIndex);
    } else if (distance > 1 && !this.hasRepeated && this.isRepeatedIn(sample)) {
      this.hasRepeated = true;
      span.score *= REPEAT_SCORE_FACTOR;
    }
  }

  private extendSpan(sample: GrayImage, sampleIndex: number): void {
    const { span } = this;
    const match = measureMatch(sample, this.probes);
    if (match >= MIN_MATCH) {
      span.first = Math.min(span.first, sampleIndex);
      span.last = Math.max(span.last, sampleIndex);
    } else {
      span.score *= 1 - Math.max(0, match - MAX_MATCH_PAST_SPAN);
    }
  }

  private isRepeatedIn(sample: GrayImage): boolean {
    let missingCount = 0;
    for (const edge of this.edges) {
      if (!hasEdge(sample, edge)) missingCount++;
      if (missingCount > MAX_MISSING_EDGES_IN_REPEAT) return false;
    }
    return true;
  }
}
