import type { ImportCause } from '@tamarindo/core';

import { ImportError } from '../import-error.ts';

const MAX_MESSAGE_LENGTH = 300;

/** The first match wins. yt-dlp has no error codes, so its messages are sorted here and only here. */
const CAUSE_PATTERNS: [ImportCause, RegExp][] = [
  ['private', /only available for registered users|account is private/i],
  ['removed', /empty media response|Unable to download webpage: HTTP Error 404/],
  ['instagram_blocked', /redirected to the login page|HTTP Error 429|Unable to extract LSD token/],
  ['instagram_blocked', /Unable to download webpage: HTTP Error 40[13]/],
  // Only an outdated yt-dlp prints this; `npm run doctor` detects that.
  ['instagram_blocked', /rate-limit reached or login required/],
  ['server_error', /no such option|No suitable extractor|No space left on device/],
  ['download_failed', /unable to download|Requested format|\(caused by|please report this issue/i],
  // The extractor's remaining errors quote Instagram's reason for a gate, whose wording varies.
  ['restricted', /^ERROR: \[Instagram\] /],
];

/** Reads yt-dlp's last error line. Its warnings name HTTP statuses that are not the cause. */
export function parseYtDlpError(stderr: string): ImportError {
  const lines = stderr.trim().split('\n');
  const errorLine = lines.findLast((line) => line.startsWith('ERROR:')) ?? lines.at(-1) ?? '';
  const cause = CAUSE_PATTERNS.find(([, pattern]) => pattern.test(errorLine))?.[0];
  // A proxy URL can carry a password.
  const message = errorLine.replace(/\/\/\S+@/g, '//').slice(0, MAX_MESSAGE_LENGTH);
  return new ImportError(cause ?? 'download_failed', `yt-dlp failed: ${message}`);
}
