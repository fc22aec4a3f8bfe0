import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type DownloadLimits, downloadThumbnail, downloadVideo } from './download-media.ts';
import { parsePostMetadata } from './post-metadata.ts';
import { runYtDlp, type YtDlpSettings } from './run-yt-dlp.ts';
import { resolveShareLink } from './share-link.ts';
import type { VideoSource } from './video-source.ts';

const METADATA_TIMEOUT_MS = 60_000;
/** Ten minutes at Instagram's usual bit rate is about 175 MB. */
const DEFAULT_VIDEO_LIMITS: DownloadLimits = { maxBytes: 300 * 1024 * 1024, timeoutMs: 120_000 };

export function createYtDlpSource(
  settings: YtDlpSettings,
  videoLimits = DEFAULT_VIDEO_LIMITS,
): VideoSource {
  return {
    resolveShareLink: (shareUrl, signal) =>
      resolveShareLink(shareUrl, { signal, proxyUrl: settings.INSTAGRAM_PROXY }),

    async fetchPost(postUrl, { workDirectory, signal }) {
      // Without --ignore-no-formats-error, a post that holds any photo fails.
      const json = await runYtDlp(settings, ['-J', '--ignore-no-formats-error', '--', postUrl], {
        signal,
        timeoutMs: METADATA_TIMEOUT_MS,
      });
      const { entry, hasVideo, ...metadata } = parsePostMetadata(json);
      const entryPath = join(workDirectory, 'entry.json');
      await writeFile(entryPath, JSON.stringify(entry));

      const download = { settings, entryPath, workDirectory, signal };
      return {
        ...metadata,
        downloadVideo: async () => (hasVideo ? downloadVideo(download, videoLimits) : null),
        downloadThumbnail: () => downloadThumbnail(download),
      };
    },
  };
}
