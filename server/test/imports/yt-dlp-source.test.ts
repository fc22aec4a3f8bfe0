import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { parseYtDlpError } from '../../src/imports/source/yt-dlp-errors.ts';
import { createYtDlpSource } from '../../src/imports/source/yt-dlp-source.ts';
import { waitUntil } from '../support/waits.ts';
import { printMetadata, setUpScriptedYtDlp } from './support/scripted-yt-dlp.ts';

const POST_URL = 'https://www.instagram.com/reel/-C/';
const ytDlp = setUpScriptedYtDlp();
const filePath = join(ytDlp.directory, 'source.bin');
writeFileSync(filePath, Buffer.alloc(2000));

function fetchPost(
  scenario,
  { settings = {}, limits = {}, signal = new AbortController().signal } = {},
) {
  ytDlp.setScenario(scenario);
  const source = createYtDlpSource(
    { YT_DLP_PATH: ytDlp.path, FFMPEG_PATH: 'ffmpeg', ...settings },
    { maxBytes: 10_000, timeoutMs: 50_000, ...limits },
  );
  return source.fetchPost(POST_URL, { workDirectory: ytDlp.directory, signal });
}

describe('fetchPost', () => {
  it('reads the caption, the handle and the duration', async () => {
    const post = await fetchPost({
      metadata: printMetadata({ description: 'Soup', duration: 44.8 }),
    });
    expect(post).toMatchObject({
      caption: 'Soup',
      creatorHandle: 'sample.kitchen',
      durationSec: 44.8,
    });
  });

  it('accepts metadata in which every field is absent', async () => {
    const post = await fetchPost({ metadata: { stdout: '{"comments": [{"text": "add sugar"}]}' } });
    expect(post).toMatchObject({
      caption: '',
      comments: [],
      creatorHandle: null,
      durationSec: null,
    });
  });

  it('passes the link after the end of the options', async () => {
    await fetchPost({});
    expect(ytDlp.listCalls()[0].commandArguments.slice(-2)).toEqual(['--', POST_URL]);
  });

  it.each([
    [{}, '--use-extractors Instagram --'],
    [{ INSTAGRAM_PROXY: 'http://127.0.0.1:1' }, '--proxy http://127.0.0.1:1'],
    [{ FFMPEG_PATH: '/opt/bin/ffmpeg' }, '--ffmpeg-location /opt/bin/ffmpeg'],
  ])('with the settings %j passes %s', async (settings, expectedArguments) => {
    await fetchPost({}, { settings });
    expect(ytDlp.listCalls()[0].commandArguments.join(' ')).toContain(expectedArguments);
  });

  it('reports a missing executable as a server error', async () => {
    const settings = { YT_DLP_PATH: join(ytDlp.directory, 'missing') };
    await expect(fetchPost({}, { settings })).rejects.toMatchObject({ code: 'server_error' });
  });
});

describe('downloadVideo', () => {
  it('downloads the video of a carousel whose first slide is a photo', async () => {
    const videoSlide = { id: 'Slide2', formats: [{ format_id: '0' }] };
    const entries = [{ id: 'Slide1', formats: [] }, videoSlide];
    const post = await fetchPost({
      metadata: printMetadata({ formats: undefined, entries }),
      video: { filePath },
    });
    await post.downloadVideo();

    const { commandArguments } = ytDlp.listCalls()[1];
    const entryPath = commandArguments[commandArguments.indexOf('--load-info-json') + 1];
    expect(JSON.parse(readFileSync(entryPath, 'utf8'))).toEqual(videoSlide);
  });

  it('returns null for a photo post', async () => {
    const post = await fetchPost({ metadata: printMetadata({ formats: [] }) });
    expect(await post.downloadVideo()).toBeNull();
  });

  it.each([
    ['yt-dlp skips', {}],
    ['is still growing', { filePath, stalls: true }],
    ['is complete', { filePath }],
  ])('refuses an oversized file that %s', async (_, video) => {
    const post = await fetchPost({ video }, { limits: { maxBytes: 1000 } });
    await expect(post.downloadVideo()).rejects.toMatchObject({ code: 'too_large' });
  });

  it('reports tracks that yt-dlp could not merge as a server error', async () => {
    const post = await fetchPost({ video: { stdout: join(ytDlp.directory, 'unmerged.mp4') } });
    await expect(post.downloadVideo()).rejects.toMatchObject({ code: 'server_error' });
  });

  it('ends a stalled download at the timeout', async () => {
    const post = await fetchPost({ video: { stalls: true } }, { limits: { timeoutMs: 300 } });
    await expect(post.downloadVideo()).rejects.toMatchObject({ code: 'timeout' });
  });

  it('ends yt-dlp when the signal aborts', async () => {
    const controller = new AbortController();
    const post = await fetchPost({ video: { stalls: true } }, { signal: controller.signal });
    const download = post.downloadVideo();
    const { pid } = await waitUntil(() => ytDlp.listCalls()[1]);
    controller.abort(new Error('Cancelled'));

    await expect(download).rejects.toThrow('Cancelled');
    expect(() => process.kill(pid, 0)).toThrow('ESRCH');
  });
});

describe('downloadThumbnail', () => {
  it('returns null when the download fails', async () => {
    const post = await fetchPost({ thumbnail: { stderr: 'ERROR: HTTP Error 403: Forbidden' } });
    expect(await post.downloadThumbnail()).toBeNull();
  });
});

describe('parseYtDlpError', () => {
  it.each([
    ['This content is only available for registered users who follow this account', 'private'],
    ['Instagram sent an empty media response.', 'removed'],
    ['The webpage request was redirected to the login page.', 'instagram_blocked'],
    ['Unable to download webpage: HTTP Error 429: Too Many Requests', 'instagram_blocked'],
    ['Unable to extract LSD token', 'instagram_blocked'],
    [
      'Requested content is not available, rate-limit reached or login required',
      'instagram_blocked',
    ],
    ['Restricted Video: You must be 18 years old or over to see this video', 'restricted'],
    ["This content may be inappropriate: It's unavailable for certain audiences.", 'restricted'],
    ['Not available here: This is due to a legal request.', 'restricted'],
    ['An extractor error has occurred; please report this issue on GitHub.', 'download_failed'],
    ['Requested format is not available.', 'download_failed'],
    ['Unable to download webpage: Failed to perform, curl: (28)', 'download_failed'],
    ['unable to download video data: HTTP Error 403: Forbidden', 'download_failed'],
  ])('classifies "%s" as %s, whatever the warnings say', (text, expectedCause) => {
    const stderr = `WARNING: HTTP Error 429\nERROR: [Instagram] C: ${text} Use --cookies to log in.`;
    expect(parseYtDlpError(stderr).code).toBe(expectedCause);
  });

  it("leaves the proxy's password out of the message", () => {
    const { message } = parseYtDlpError('ERROR: Unsupported proxy http://user:secret@127.0.0.1:1');
    expect(message).not.toContain('secret');
  });
});
