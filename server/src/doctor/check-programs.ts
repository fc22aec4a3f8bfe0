import { execa } from 'execa';

import { getFfprobePath } from '../imports/media/index.ts';
import { runYtDlp } from '../imports/source/run-yt-dlp.ts';
import type { Settings } from '../settings.ts';
import type { Finding } from './finding.ts';

/** Older releases use an Instagram API that no longer answers. Versions sort as text. */
const MIN_YT_DLP_VERSION = '2026.08.19';
const PROCESS_OPTIONS = { timeoutMs: 30_000 };

export const YT_DLP_ADVICE = `Install yt-dlp ${MIN_YT_DLP_VERSION} or newer, in a build with curl_cffi, or set YT_DLP_PATH.`;

export async function checkFfmpeg({ FFMPEG_PATH }: Settings): Promise<Finding> {
  const versions: string[] = [];
  for (const path of [FFMPEG_PATH, getFfprobePath(FFMPEG_PATH)]) {
    const result = await execa(path, ['-version'], {
      reject: false,
      timeout: PROCESS_OPTIONS.timeoutMs,
    });
    if (result.failed) return { level: 'fail', message: `Cannot run "${path}"` };
    versions.push(result.stdout.replace(/ Copyright.*/s, ''));
  }
  return { level: 'ok', message: versions.join(', ') };
}

/** Neither call uses the network. */
export async function checkYtDlp(settings: Settings): Promise<Finding> {
  const version = await runYtDlp(settings, ['--version'], PROCESS_OPTIONS);
  if (version < MIN_YT_DLP_VERSION) {
    return { level: 'fail', message: `Version ${version} is too old` };
  }

  const targets = await runYtDlp(settings, ['--list-impersonate-targets'], PROCESS_OPTIONS);
  // A target that cannot be used ends in "(unavailable)".
  return /curl_cffi\s*$/m.test(targets)
    ? { level: 'ok', message: `Version ${version}, with curl_cffi` }
    : { level: 'fail', message: `Version ${version} lacks curl_cffi, which public reels need` };
}
