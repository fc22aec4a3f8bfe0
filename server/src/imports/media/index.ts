export { type AudioSegment, extractAudioSegments } from './audio/extract-audio-segments.ts';
export type { MediaOptions } from './ffmpeg.ts';
export { correctColors } from './frames/correct-colors.ts';
export { type Frame, selectFrames } from './frames/select-frames.ts';
export { getFfprobePath, probeVideo, type VideoInfo } from './probe-video.ts';
export { UnreadableVideoError } from './unreadable-video-error.ts';
