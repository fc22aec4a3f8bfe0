import type { GrayImage } from './gray-image.ts';
import { measureSharpness } from './measure-sharpness.ts';
import { type SampleRange, SAMPLES_PER_SNAPSHOT } from './sampling.ts';
import { findSceneChanges, type SceneChange } from './shots/find-scene-changes.ts';
import { findShots } from './shots/find-shots.ts';
import { createThumbnail } from './shots/thumbnail.ts';
import { TextDetector } from './text/text-detector.ts';
import type { TextSpan } from './text/text-span.ts';

export interface VideoContent {
  shots: SampleRange[];
  sceneChanges: SceneChange[];
  textSpans: TextSpan[];
  sharpnessBySnapshot: number[];
}

/** Runs while ffmpeg decodes. Of the samples older than a few seconds, only thumbnails are kept. */
export async function analyzeSamples(samples: AsyncIterable<GrayImage>): Promise<VideoContent> {
  const textDetector = new TextDetector();
  const thumbnails: GrayImage[] = [];
  const sharpnessBySnapshot: number[] = [];
  for await (const sample of samples) {
    const hasSnapshot = thumbnails.length % SAMPLES_PER_SNAPSHOT === 0;
    if (hasSnapshot) sharpnessBySnapshot.push(measureSharpness(sample));
    thumbnails.push(createThumbnail(sample));
    textDetector.addSample(sample);
  }
  const shots = findShots(thumbnails);
  const sceneChanges = shots.flatMap((shot) => findSceneChanges(shot, thumbnails));
  return { shots, sceneChanges, textSpans: textDetector.getSpans(), sharpnessBySnapshot };
}
