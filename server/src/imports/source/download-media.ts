import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { repeatTask } from '../../worker/repeat-task.ts';
import { ImportError } from '../import-error.ts';
import { runYtDlp, type YtDlpSettings } from './run-yt-dlp.ts';
import type { FetchOptions } from './video-source.ts';

const SIZE_CHECK_INTERVAL_MS = 200;
const THUMBNAIL_LIMITS = { maxBytes: 10 * 1024 * 1024, timeoutMs: 15_000 };

export interface DownloadLimits {
  maxBytes: number;
  timeoutMs: number;
}

interface Download extends FetchOptions {
  settings: YtDlpSettings;
  /** The post's entry as JSON. With it, yt-dlp contacts only the CDN. */
  entryPath: string;
}

async function checkFileSizes(directory: string, maxBytes: number): Promise<void> {
  for (const fileName of await readdir(directory)) {
    // yt-dlp renames and deletes its partial files while it runs.
    const stats = await stat(join(directory, fileName)).catch(() => null);
    if (stats && stats.size > maxBytes) {
      throw new ImportError('too_large', `The download exceeds ${maxBytes} bytes`);
    }
  }
}

/** Enforces `maxBytes` itself, because yt-dlp does so only when there is a Content-Length. */
async function runDownload(
  { settings, entryPath, workDirectory, signal }: Download,
  { maxBytes, timeoutMs }: DownloadLimits,
  mediaArguments: string[],
): Promise<{ directory: string; stdout: string }> {
  const directory = await mkdtemp(join(workDirectory, 'download-'));
  const commandArguments = [
    ['--load-info-json', entryPath],
    ['--max-filesize', String(maxBytes)],
    ['-o', join(directory, 'media.%(ext)s')],
    mediaArguments,
  ].flat();

  const sizeController = new AbortController();
  const sizeCheck = repeatTask(() => checkFileSizes(directory, maxBytes), {
    intervalMs: SIZE_CHECK_INTERVAL_MS,
    onError: (error) => sizeController.abort(error),
  });
  const stdout = await runYtDlp(settings, commandArguments, {
    timeoutMs,
    signal: AbortSignal.any([signal, sizeController.signal]),
  }).finally(sizeCheck.stop);
  await checkFileSizes(directory, maxBytes);
  return { directory, stdout };
}

export async function downloadVideo(download: Download, limits: DownloadLimits): Promise<string> {
  const videoArguments = [
    ['--format', 'bv*+ba/b/bv*'],
    // `res` is the shorter side, so this fits portrait and landscape video alike.
    ['--format-sort', 'res:720'],
    ['--merge-output-format', 'mp4'],
    ['--print', 'after_move:filepath'],
  ].flat();
  const { stdout: videoPath } = await runDownload(download, limits, videoArguments);
  // yt-dlp exits with code 0 in both of these cases.
  if (videoPath === '') {
    throw new ImportError('too_large', `yt-dlp skipped a file of over ${limits.maxBytes} bytes`);
  }
  if (!existsSync(videoPath)) {
    throw new ImportError('server_error', 'yt-dlp did not merge the tracks; check FFMPEG_PATH');
  }
  return videoPath;
}

export async function downloadThumbnail(download: Download): Promise<Buffer | null> {
  const thumbnailArguments = ['--skip-download', '--write-thumbnail', '--ignore-no-formats-error'];
  try {
    const { directory } = await runDownload(download, THUMBNAIL_LIMITS, thumbnailArguments);
    const [fileName] = await readdir(directory);
    return fileName ? await readFile(join(directory, fileName)) : null;
  } catch (error) {
    if (error instanceof ImportError) return null;
    throw error;
  }
}
