import { describe, expect, it } from 'vitest';

import { isFfmpegMissing } from '../../../test/support/ffmpeg.ts';
import { respondWithError } from '../../../test/support/scripted-model.ts';
import { REPLY_TEXTS } from '../../src/imports/draft/reply-texts.ts';
import {
  countPictures,
  countUsedRequests,
  listRecipes,
  listWorkDirectories,
  runImport,
} from './support/import-api.ts';
import { printMetadata } from './support/scripted-yt-dlp.ts';
import { setUpPipeline } from './support/set-up-pipeline.ts';

const NO_RECIPE = { recipe: null, reply: '' };
const CDN_REFUSAL = { stderr: 'ERROR: unable to download video data: HTTP Error 403: Forbidden' };

describe.skipIf(isFfmpegMissing)('import pipeline with missing or failing input', () => {
  const {
    fixture,
    ytDlp,
    renderSilentVideo,
    renderVideoWithUnknownAudioCodec,
    setPost,
    setPhotoPost,
    listRequests,
    getSentMessage,
  } = setUpPipeline();

  describe('speech', () => {
    it('makes a draft without a transcription call when there is no audio track', async () => {
      setPost({ video: renderSilentVideo(2) });
      expect((await runImport(fixture.client)).job).toMatchObject({
        status: 'done',
        speech: 'none',
      });
      expect(listRequests('audio')).toEqual([]);
    });

    it('treats "Thanks for watching!" over music as no speech', async () => {
      fixture.model.setDefaultTranscript('Thanks for watching!');
      expect((await runImport(fixture.client)).job).toMatchObject({
        status: 'done',
        speech: 'none',
      });
      expect(getSentMessage().post.video.transcript).toEqual([]);
    });

    it('says in the reply that listening failed', async () => {
      fixture.model.setDefaultTranscript(respondWithError(401));
      const { recipe } = await runImport(fixture.client, { language: 'de' });
      expect(recipe.messages[0].text).toBe(`Here it is. ${REPLY_TEXTS.de.speechFailed}`);
    });

    it('keeps the frames when the audio track cannot be decoded', async () => {
      setPost({ video: renderVideoWithUnknownAudioCodec() });
      await runImport(fixture.client);
      const { post, frameParts } = getSentMessage();
      expect(post.video.speech).toBe('failed');
      expect(frameParts).not.toEqual([]);
    });

    it('reports the outage when listening failed and the rest holds no recipe', async () => {
      fixture.model.setDefaultTranscript(respondWithError(401));
      fixture.model.queueReplies(NO_RECIPE);
      expect((await runImport(fixture.client)).job.cause).toBe('ai_unavailable');
    });
  });

  describe('duration', () => {
    it.each([
      [30, null],
      [600, null],
      [601, 'too_long'],
    ])(
      'gives a %i s file without a stated duration the error %s',
      async (durationSec, errorCode) => {
        setPost({ video: renderSilentVideo(durationSec) });
        expect((await runImport(fixture.client)).job).toMatchObject({ durationSec, errorCode });
      },
    );

    it('refuses a stated duration of over ten minutes without a download', async () => {
      setPost({ metadata: printMetadata({ duration: 660 }) });
      expect((await runImport(fixture.client)).job.errorCode).toBe('too_long');
      expect(ytDlp.listCalls()).toHaveLength(1);
    });
  });

  describe.each([
    ['a photo post', { metadata: printMetadata({ formats: [] }) }, 'no_recipe'],
    ['a refused download', { video: CDN_REFUSAL }, 'download_failed'],
    ['a corrupt video', { video: { filePath: ytDlp.path } }, 'unreadable_video'],
  ])('%s', (_, steps, expectedCause) => {
    it('gives a draft whose reply says that only the caption was read', async () => {
      setPost(steps);
      const { recipe } = await runImport(fixture.client);
      expect(recipe.messages[0].text).toBe(`Here it is. ${REPLY_TEXTS.en.captionOnly}`);
    });

    it(`fails as ${expectedCause} when the caption holds no recipe`, async () => {
      setPost(steps);
      fixture.model.queueReplies(NO_RECIPE);
      expect((await runImport(fixture.client)).job.cause).toBe(expectedCause);
    });
  });

  describe('failure', () => {
    it('leaves no recipe, picture or file when the post holds no recipe', async () => {
      setPost({ metadata: printMetadata({ description: 'So good! Recipe in bio' }) });
      fixture.model.queueReplies(NO_RECIPE);
      const { job } = await runImport(fixture.client);
      expect(job).toMatchObject({ errorCode: 'no_recipe_found', imageUrl: null });
      expect(await listRecipes(fixture.client)).toEqual([]);
      expect(await countPictures(fixture.server, fixture.client)).toBe(0);
      expect(listWorkDirectories(job)).toEqual([]);
    });

    it('makes no AI call for a post with neither video nor text', async () => {
      setPhotoPost({ description: undefined });
      expect((await runImport(fixture.client)).job.cause).toBe('no_recipe');
      expect(fixture.model.requests).toEqual([]);
    });

    it("reports Instagram's rate limit as a network error that costs nothing", async () => {
      setPost({ metadata: { stderr: 'ERROR: [Instagram] C: HTTP Error 429: Too Many Requests' } });
      const { job } = await runImport(fixture.client);
      expect(job).toMatchObject({
        errorCode: 'network',
        cause: 'instagram_blocked',
        stage: 'fetching',
      });
      expect(await countUsedRequests(fixture.client)).toBe(0);
    });

    it('reports an AI outage as a network error', async () => {
      setPhotoPost();
      fixture.model.setDefaultReply(respondWithError(429, { type: 'insufficient_quota' }));
      const { job } = await runImport(fixture.client);
      expect(job).toMatchObject({
        errorCode: 'network',
        cause: 'ai_unavailable',
        stage: 'writing',
      });
    });
  });
});
