import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';

import { buildInputArguments, type MediaOptions, runProcess } from '../../ffmpeg.ts';
import type { VideoInfo } from '../../probe-video.ts';
import { fitSize, type Size } from '../gray-image.ts';
import { SAMPLES_PER_SECOND, SAMPLES_PER_SNAPSHOT } from '../sampling.ts';
import { buildSnapshotArguments } from './snapshots.ts';
import type { Section } from './split-into-sections.ts';

/** The strokes of the smallest legible text are still one pixel wide at this size. */
const SAMPLE_PIXELS = 288 * 512;
const SNAPSHOT_PIXELS = 540 * 960;
/** Rows are read four pixels at a time, also in the half-width chroma planes. */
const SAMPLE_SIZE_STEP = 8;
const SNAPSHOT_SIZE_STEP = 2;
/** From this rate up, the reference frames alone are dense enough to sample. */
const MIN_FRAME_RATE_TO_SKIP = 23;

export interface Decoding {
  /** A growing file of raw YUV 4:2:0 samples. */
  samplesPath: string;
  sampleSize: Size;
  /** Settles when ffmpeg has exited. */
  completion: Promise<unknown>;
}

/**
 * Starts ffmpeg on one section. It writes the snapshots as well as the samples, because seeking
 * back to the selected frames afterwards would cost more than a second decode.
 */
export function startDecoding(
  video: VideoInfo,
  section: Section,
  snapshotDirectory: string,
  options: MediaOptions,
): Decoding {
  const samplesPath = resolve(options.workDirectory, `samples-${randomUUID()}.yuv`);
  const sampleSize = fitSize(video, SAMPLE_PIXELS, SAMPLE_SIZE_STEP);
  const completion = runProcess(
    options.ffmpegPath,
    [
      // Frames that no other frame depends on are about half of a typical H.264 stream.
      ['-skip_frame', canSkipFrames(video) ? 'noref' : 'default'],
      ['-threads', String(section.threadCount)],
      // Keeps the whole file's clock. The filter graph drops the frames before the section.
      section.startSec > 0 ? ['-noaccurate_seek', '-ss', String(section.startSec)] : [],
      ['-copyts', '-start_at_zero'],
      buildInputArguments(video.path),
      // A corrupt section must not cost the frames of the others.
      ['-max_error_rate', '1'],
      // Splitting such small frames among threads costs more than it saves.
      ['-filter_complex_threads', '1'],
      ['-filter_complex', buildFilterGraph(video, section, sampleSize)],
      ['-map', '[samples]', '-fps_mode', 'passthrough', '-threads', '1'],
      // The reader may have created the file, and ext4 flushes a truncated file to disk when it closes.
      ['-f', 'rawvideo', '-truncate', '0', '-y', samplesPath],
      ['-map', '[snapshots]', '-fps_mode', 'passthrough', '-threads', String(section.threadCount)],
      buildSnapshotArguments(snapshotDirectory),
    ].flat(),
    options.signal,
  );
  // A failure is thrown when the section is read. Until then it must not be an unhandled rejection.
  completion.catch(() => undefined);
  return { samplesPath, sampleSize, completion };
}

function canSkipFrames(video: VideoInfo): boolean {
  return video.frameRate >= MIN_FRAME_RATE_TO_SKIP;
}

/** The addend keeps rounding errors from putting a period's first instant in the period before. */
function buildPeriodIndex(timeVariable: string): string {
  return `floor(${timeVariable}*${SAMPLES_PER_SECOND}+1e-6)`;
}

function buildFilterGraph(video: VideoInfo, section: Section, sampleSize: Size): string {
  const snapshotSize = fitSize(video, SNAPSHOT_PIXELS, SNAPSHOT_SIZE_STEP);
  const timingFilters = [
    // A slide show or screen recording has long gaps between frames, which repeats fill.
    canSkipFrames(video) ? 'null' : `fps=${Math.max(video.frameRate, SAMPLES_PER_SECOND)}:round=up`,
    `trim=start=${section.startSec}:end=${section.endSec}`,
    // The first frame of each sampling period. Unlike fps, select keeps the frame's own timestamp.
    `select='isnan(prev_selected_t)+gt(${buildPeriodIndex('t')},${buildPeriodIndex('prev_selected_t')})'`,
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
