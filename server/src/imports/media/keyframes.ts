import { z } from 'zod';

/** Every 2 s for a minute and a half, and then every 10 s up to ten minutes. */
const SEEK_TIMES_SEC = [
  ...Array.from({ length: 45 }, (_, index) => 2 * index),
  ...Array.from({ length: 51 }, (_, index) => 90 + 10 * index),
];
/** Audio packets may come before the keyframe. */
const PACKETS_PER_SEEK = 3;

/** Makes ffprobe report the keyframe before each seek time, without reading the whole file. */
export const KEYFRAME_ARGUMENTS = [
  ['-show_entries', 'packet=stream_index,pts_time,flags'],
  ['-read_intervals', SEEK_TIMES_SEC.map((time) => `${time}%+#${PACKETS_PER_SEEK}`).join(',')],
].flat();

export const packetSchema = z.object({
  stream_index: z.number(),
  pts_time: z.coerce.number().default(0),
  flags: z.string(),
});

export function getKeyframeTimes(
  packets: z.infer<typeof packetSchema>[],
  streamIndex: number,
): number[] {
  const keyframes = packets.filter(
    (packet) => packet.stream_index === streamIndex && packet.flags.includes('K'),
  );
  return [...new Set(keyframes.map((packet) => packet.pts_time))];
}
