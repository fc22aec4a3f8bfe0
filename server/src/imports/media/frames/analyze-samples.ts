import type { GrayImage } from './gray-image.ts';
import { measureSharpness } from './measure-sharpness.ts';
import { type Sample, type SampleRange, SAMPLES_PER_SNAPSHOT } from './sampling.ts';
import { findSceneChanges, type SceneChange } from './shots/find-scene-changes.ts';
import { findShots } from './shots/find-shots.ts';
import { createThumbnail } from './shots/thumbnail.ts';
import { TextDetector } from './text/text-detector.ts';
import type { TextSpan } from './text/text-span.ts';

/** Spans are later compared in pairs. Only the best are kept, which bounds that work. */
const MAX_SPAN_COUNT = 12_000;

export interface VideoContent {
  sampleCount: number;
  shots: SampleRange[];
  sceneChanges: SceneChange[];
  textSpans: TextSpan[];
  sharpnessBySnapshot: number[];
}

/** Runs while ffmpeg decodes. Of the samples older than a few seconds, only thumbnails are kept. */
export async function analyzeSamples(samples: AsyncIterable<Sample>): Promise<VideoContent> {
  const lumaDetector = new TextDetector('luma');
  // Coloured text can be exactly as bright as its background.
  const chromaDetector = new TextDetector('chroma');
  let sampleHeight = 0;
  const thumbnails: GrayImage[] = [];
  const sharpnessBySnapshot: number[] = [];
  for await (const sample of samples) {
    const hasSnapshot = thumbnails.length % SAMPLES_PER_SNAPSHOT === 0;
    if (hasSnapshot) sharpnessBySnapshot.push(measureSharpness(sample.luma));
    thumbnails.push(createThumbnail(sample.luma));
    lumaDetector.addSample(sample.luma);
    chromaDetector.addSample(sample.chroma);
    sampleHeight = sample.luma.height;
  }
  const shots = findShots(thumbnails);
  const sceneChanges = shots.flatMap((shot) => findSceneChanges(shot, thumbnails));
  const textSpans = [
    ...lumaDetector.getSpans(),
    ...chromaDetector.getSpans().map((span) => scaleChromaSpan(span, sampleHeight)),
  ]
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_SPAN_COUNT);
  return { sampleCount: thumbnails.length, shots, sceneChanges, textSpans, sharpnessBySnapshot };
}

/** Converts bounds in either of the stacked chroma planes to luma pixels. */
function scaleChromaSpan(span: TextSpan, sampleHeight: number): TextSpan {
  const { left, top, right, bottom } = span.bounds;
  const planeTop = 2 * top < sampleHeight ? 0 : sampleHeight;
  return {
    ...span,
    bounds: {
      left: 2 * left,
      right: 2 * right,
      top: 2 * top - planeTop,
      bottom: 2 * bottom - planeTop,
    },
  };
}
