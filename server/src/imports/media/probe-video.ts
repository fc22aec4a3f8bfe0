import { format, parse } from 'node:path';

import { z } from 'zod';

import { buildInputArguments, MAX_FRAME_PIXELS, type MediaOptions, runProcess } from './ffmpeg.ts';
import { getKeyframeTimes, KEYFRAME_ARGUMENTS, packetSchema } from './keyframes.ts';
import { UnreadableVideoError } from './unreadable-video-error.ts';

export interface VideoInfo {
  path: string;
  durationSec: number;
  hasAudio: boolean;
  /** The displayed size: after rotation, in square pixels. */
  width: number;
  height: number;
  /** Average frames per second, or 0 when the file does not say. */
  frameRate: number;
  /** ffmpeg's name for the YUV matrix, such as "bt709". */
  colorSpace: string | undefined;
  /** Some of the times, from the start of the file, at which decoding can begin. */
  keyframeTimesSec: number[];
}

/** Parses "30000/1001" or "4:3". An unknown ratio ("0/0", "N/A") becomes 0. */
const ratioSchema = z
  .string()
  .transform((ratio) => {
    const [numerator = 0, denominator = 0] = ratio.split(/[/:]/).map(Number);
    return numerator > 0 && denominator > 0 ? numerator / denominator : 0;
  })
  .default(0);

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: ratioSchema,
  avg_frame_rate: ratioSchema,
  color_space: z.string().optional(),
  disposition: z.object({ attached_pic: z.number() }),
  side_data_list: z.array(z.object({ rotation: z.number().default(0) })).default([]),
});

const reportSchema = z.object({
  packets: z.array(packetSchema),
  streams: z.array(streamSchema),
  format: z.object({
    duration: z.coerce.number().positive(),
    start_time: z.coerce.number().default(0),
  }),
});

export async function probeVideo(videoPath: string, options: MediaOptions): Promise<VideoInfo> {
  const output = await runProcess(
    getFfprobePath(options.ffmpegPath),
    [
      ...buildInputArguments(videoPath),
      ...KEYFRAME_ARGUMENTS,
      '-show_format',
      '-show_streams',
      '-of',
      'json',
    ],
    options.signal,
  );
  const report = reportSchema.safeParse(JSON.parse(output));
  if (!report.success) {
    throw new UnreadableVideoError(`Incomplete ffprobe report: ${z.prettifyError(report.error)}`);
  }

  const { packets, streams } = report.data;
  const videoStream = streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  if (!videoStream) throw new UnreadableVideoError('The file has no video stream');
  const { width, height } = videoStream;
  if (width * height === 0 || width * height > MAX_FRAME_PIXELS) {
    throw new UnreadableVideoError(`Unsupported resolution ${width}x${height}`);
  }

  return {
    path: videoPath,
    durationSec: report.data.format.duration,
    hasAudio: streams.some((stream) => stream.codec_type === 'audio'),
    ...getDisplaySize(videoStream),
    frameRate: videoStream.avg_frame_rate,
    colorSpace: videoStream.color_space,
    keyframeTimesSec: getKeyframeTimes(packets, videoStream.index).map(
      (time) => time - report.data.format.start_time,
    ),
  };
}

/** ffprobe is installed beside ffmpeg. A bare "ffmpeg" gives a bare "ffprobe", found on PATH. */
export function getFfprobePath(ffmpegPath: string): string {
  return format({ dir: parse(ffmpegPath).dir, base: 'ffprobe' });
}

function getDisplaySize(stream: z.infer<typeof streamSchema>): Pick<VideoInfo, 'width' | 'height'> {
  const width = Math.ceil(stream.width * (stream.sample_aspect_ratio || 1));
  const isSideways = stream.side_data_list.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  return isSideways ? { width: stream.height, height: width } : { width, height: stream.height };
}
