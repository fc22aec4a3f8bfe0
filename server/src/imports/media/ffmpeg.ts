import { resolve } from 'node:path';

import { execa } from 'execa';

import { UnreadableVideoError } from './unreadable-video-error.ts';

export interface MediaOptions {
  ffmpegPath: string;
  /** Holds intermediate files. The caller creates and removes it. */
  workDirectory: string;
  /** An abort kills ffmpeg, and the call rejects with the signal's reason. */
  signal: AbortSignal;
}

/** 4K in either orientation, with room for the decoder's padding. */
export const MAX_FRAME_PIXELS = 4096 * 2304;

/** Ends a file that is slow to decode within every other limit, such as one with frozen timestamps. */
const PROCESS_TIMEOUT_MS = 5 * 60_000;
const MAX_ERROR_LENGTH = 500;

/** Arguments that make ffmpeg or ffprobe open an untrusted file, and nothing that it refers to. */
export function buildInputArguments(videoPath: string): string[] {
  return [
    ['-protocol_whitelist', 'file'],
    // MP4 and WebM. Playlist formats such as HLS and concat would open other files.
    ['-format_whitelist', 'mov,matroska'],
    // The decoder enforces this, so it also holds when the resolution changes mid-stream.
    ['-max_pixels', String(MAX_FRAME_PIXELS)],
    ['-i', `file:${resolve(videoPath)}`],
  ].flat();
}

/** Runs ffmpeg or ffprobe and returns its standard output. */
export async function runProcess(
  executablePath: string,
  processArguments: string[],
  signal: AbortSignal,
): Promise<string> {
  signal.throwIfAborted();
  const subprocess = execa(executablePath, ['-loglevel', 'error', ...processArguments], {
    stdin: 'ignore',
    // A corrupt file can log an error for every packet, so only the end of stderr is kept.
    buffer: { stderr: false },
    reject: false,
    cancelSignal: signal,
    timeout: PROCESS_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  let errorOutput = '';
  subprocess.stderr.on('data', (chunk: Buffer) => {
    errorOutput = (errorOutput + chunk.toString()).slice(-MAX_ERROR_LENGTH);
  });

  const result = await subprocess;
  signal.throwIfAborted();
  if (result.timedOut) {
    throw new UnreadableVideoError(`${executablePath} timed out after ${PROCESS_TIMEOUT_MS} ms`);
  }
  // No exit code means a missing executable or an external kill, which says nothing about the file.
  if (result.exitCode === undefined) throw new Error(result.shortMessage, { cause: result.cause });
  if (result.exitCode !== 0) {
    throw new UnreadableVideoError(
      `${executablePath} exited with code ${result.exitCode}: ${errorOutput.trim()}`,
    );
  }
  return result.stdout;
}
