import { basename } from 'node:path';

import { execa } from 'execa';

import type { Settings } from '../../settings.ts';
import { ImportError } from '../import-error.ts';
import { parseYtDlpError } from './yt-dlp-errors.ts';

export type YtDlpSettings = Pick<Settings, 'YT_DLP_PATH' | 'FFMPEG_PATH' | 'INSTAGRAM_PROXY'>;

const MAX_OUTPUT_LENGTH = 20_000_000;

function buildCommonArguments({ FFMPEG_PATH, INSTAGRAM_PROXY }: YtDlpSettings): string[] {
  return [
    ['--ignore-config', '--no-plugin-dirs', '--no-cache-dir', '--no-update', '--no-progress'],
    ['--color', 'never'],
    // The generic extractor would fetch any site.
    ['--use-extractors', 'Instagram'],
    ['--socket-timeout', '15'],
    ['--retries', '2'],
    INSTAGRAM_PROXY ? ['--proxy', INSTAGRAM_PROXY] : [],
    // yt-dlp reads a bare command name as a relative path.
    basename(FFMPEG_PATH) === FFMPEG_PATH ? [] : ['--ffmpeg-location', FFMPEG_PATH],
  ].flat();
}

function terminateProcessGroup(leaderPid: number | undefined): void {
  try {
    if (leaderPid !== undefined) process.kill(-leaderPid, 'SIGTERM');
  } catch {
    // Every process of the group has exited already.
  }
}

/** Runs yt-dlp without a shell and returns its standard output. */
export async function runYtDlp(
  settings: YtDlpSettings,
  commandArguments: string[],
  { signal, timeoutMs }: { signal?: AbortSignal; timeoutMs: number },
): Promise<string> {
  signal?.throwIfAborted();
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const cancelSignal = signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal;
  const subprocess = execa(
    settings.YT_DLP_PATH,
    [...buildCommonArguments(settings), ...commandArguments],
    // `detached` starts a process group, so that an abort also ends yt-dlp's child processes.
    { stdin: 'ignore', reject: false, detached: true, cancelSignal, maxBuffer: MAX_OUTPUT_LENGTH },
  );
  const handleAbort = (): void => terminateProcessGroup(subprocess.pid);
  cancelSignal.addEventListener('abort', handleAbort);
  const result = await subprocess;
  cancelSignal.removeEventListener('abort', handleAbort);

  signal?.throwIfAborted();
  if (timeoutSignal.aborted) {
    throw new ImportError('timeout', `yt-dlp timed out after ${timeoutMs} ms`);
  }
  if (result.exitCode === undefined) {
    const reason = result.code ?? result.signal;
    throw new ImportError('server_error', `Cannot run "${settings.YT_DLP_PATH}" (${reason})`);
  }
  if (result.failed) throw parseYtDlpError(result.stderr);
  return result.stdout;
}
