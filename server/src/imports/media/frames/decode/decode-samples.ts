import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';

import type { MediaOptions } from '../../ffmpeg.ts';
import type { VideoInfo } from '../../probe-video.ts';
import { type Sample, SAMPLES_PER_SNAPSHOT } from '../sampling.ts';
import { readGrowingFile } from './read-growing-file.ts';
import { splitIntoSections } from './split-into-sections.ts';
import { type Decoding, startDecoding } from './start-decoding.ts';

/** The videos that this process is decoding. They share the cores, since more processes would only compete. */
let activeVideoCount = 0;

/**
 * Yields the video's samples in order, and writes its snapshots to `snapshotDirectory`.
 * Later sections decode while an earlier one is read. A sample's pixels are valid only until the next.
 */
export async function* decodeSamples(
  video: VideoInfo,
  snapshotDirectory: string,
  options: MediaOptions,
): AsyncGenerator<Sample> {
  const coreCount = Math.max(1, Math.floor(availableParallelism() / (activeVideoCount + 1)));
  const { sections, processCount } = splitIntoSections(video, coreCount);
  const controller = new AbortController();
  const signal = AbortSignal.any([options.signal, controller.signal]);
  const decodings: Decoding[] = [];
  const startSections = (count: number): void => {
    for (const section of sections.slice(decodings.length, decodings.length + count)) {
      decodings.push(startDecoding(video, section, snapshotDirectory, { ...options, signal }));
    }
  };

  activeVideoCount++;
  try {
    startSections(processCount);
    // The loop also visits the decodings that it appends.
    for (const [index, decoding] of decodings.entries()) {
      const samples = readSamples(decoding);
      yield* index < sections.length - 1 ? padToSnapshotPeriod(samples) : samples;
      startSections(1);
    }
  } finally {
    activeVideoCount--;
    controller.abort();
    await Promise.allSettled(decodings.map((decoding) => decoding.completion));
  }
}

async function* readSamples({
  samplesPath,
  sampleSize,
  completion,
}: Decoding): AsyncGenerator<Sample> {
  const { width, height } = sampleSize;
  const pixelCount = width * height;
  for await (const planes of readGrowingFile(samplesPath, 1.5 * pixelCount, completion)) {
    yield {
      luma: { width, height, pixels: planes.subarray(0, pixelCount) },
      chroma: { width: width / 2, height, pixels: planes.subarray(pixelCount) },
    };
  }
  await rm(samplesPath);
}

/**
 * Every section starts with a snapshot. When dropped frames leave one short of samples, repeating
 * its last sample keeps the next section's snapshots on every third index.
 */
async function* padToSnapshotPeriod(samples: AsyncIterable<Sample>): AsyncGenerator<Sample> {
  let sampleCount = 0;
  let lastSample: Sample | undefined;
  for await (lastSample of samples) {
    yield lastSample;
    sampleCount++;
  }
  for (; lastSample && sampleCount % SAMPLES_PER_SNAPSHOT !== 0; sampleCount++) yield lastSample;
}
