import { availableParallelism } from 'node:os';

import { LIMITS } from '@tamarindo/core';

import { buildInputArguments, type MediaOptions, streamProcessOutput } from '../ffmpeg.ts';
import type { VideoInfo } from '../probe-video.ts';
import { readBlocks } from '../read-blocks.ts';
import { fitSize, type Size } from './gray-image.ts';
import { type Sample, SAMPLES_PER_SECOND, SAMPLES_PER_SNAPSHOT } from './sampling.ts';
import { buildSnapshotArguments } from './snapshots.ts';

/** The strokes of the smallest legible text are still one pixel wide at this size. */
const SAMPLE_PIXELS = 288 * 512;
const SNAPSHOT_PIXELS = 540 * 960;
/** Rows are read four pixels at a time, also in the half-width chroma planes. */
const SAMPLE_SIZE_STEP = 8;
const SNAPSHOT_SIZE_STEP = 2;
/** From this rate up, the reference frames alone are dense enough to sample. */
const MIN_FRAME_RATE_TO_SKIP = 23;
/** A skipped frame still takes a decoder thread's turn, so one thread a core would leave cores idle. */
const DECODER_THREAD_COUNT = Math.min(16, 3 * availableParallelism());

/**
 * Decodes the video once. Yields its samples, and writes its snapshots to `snapshotDirectory`,
 * because seeking back to the selected frames afterwards would cost more than a second decode.
 * A sample's pixels are valid only until the next sample.
 */
export async function* decodeSamples(
  video: VideoInfo,
  snapshotDirectory: string,
  options: MediaOptions,
): AsyncGenerator<Sample> {
  const { width, height } = fitSize(video, SAMPLE_PIXELS, SAMPLE_SIZE_STEP);
  const output = streamProcessOutput(
    options.ffmpegPath,
    [
      // Frames that no other frame depends on are about half of a typical H.264 stream.
      ['-skip_frame', canSkipFrames(video) ? 'noref' : 'default'],
      ['-threads', String(DECODER_THREAD_COUNT)],
      // The declared duration may be false, so the limit applies to the decoded timestamps.
      ['-t', String(LIMITS.videoDurationSec)],
      buildInputArguments(video.path),
      // Splitting such small frames among threads costs more than it saves.
      ['-filter_complex_threads', '1'],
      ['-filter_complex', buildFilterGraph(video, { width, height })],
      ['-map', '[samples]', '-fps_mode', 'passthrough'],
      // The fifo muxer writes from a bounded queue, so decoding continues during a slow analysis.
      ['-threads', '1', '-c:v', 'rawvideo', '-f', 'fifo', '-fifo_format', 'rawvideo', 'pipe:1'],
      ['-map', '[snapshots]', '-fps_mode', 'passthrough'],
      buildSnapshotArguments(snapshotDirectory),
    ].flat(),
    options.signal,
  );
  const pixelCount = width * height;
  for await (const planes of readBlocks(output, 1.5 * pixelCount)) {
    yield {
      luma: { width, height, pixels: planes.subarray(0, pixelCount) },
      chroma: { width: width / 2, height, pixels: planes.subarray(pixelCount) },
    };
  }
}

function canSkipFrames(video: VideoInfo): boolean {
  return video.frameRate >= MIN_FRAME_RATE_TO_SKIP;
}

function buildFilterGraph(video: VideoInfo, sampleSize: Size): string {
  const snapshotSize = fitSize(video, SNAPSHOT_PIXELS, SNAPSHOT_SIZE_STEP);
  const timingFilters = [
    // A slide show or screen recording has long gaps between frames, which repeats fill.
    canSkipFrames(video) ? 'null' : `fps=${Math.max(video.frameRate, SAMPLES_PER_SECOND)}:round=up`,
    // The first frame of each sampling period. Unlike fps, select keeps the frame's own timestamp.
    `select='isnan(prev_selected_t)+gt(floor(t*${SAMPLES_PER_SECOND}),floor(prev_selected_t*${SAMPLES_PER_SECOND}))'`,
  ];
  const sampleFilters = [
    // Nearest-neighbour scaling does not blend a thin stroke with the moving scene behind it.
    // Equal ranges skip a conversion that the analysis does not need.
    `scale=${sampleSize.width}:${sampleSize.height}:flags=neighbor:in_range=full:out_range=full`,
    'format=yuv420p',
    // Doubling chroma lets it share the thresholds of luma.
    'hue=s=2',
  ];
  const snapshotFilters = [
    `select='not(mod(n,${SAMPLES_PER_SNAPSHOT}))'`,
    `scale=${snapshotSize.width}:${snapshotSize.height}:flags=bilinear:out_range=limited`,
    'format=yuv420p',
    'setsar=1',
  ];
  return [
    `[0:V:0]${timingFilters.join(',')},split[small][large]`,
    `[small]${sampleFilters.join(',')}[samples]`,
    `[large]${snapshotFilters.join(',')}[snapshots]`,
  ].join(';');
}
