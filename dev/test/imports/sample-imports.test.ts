import { statSync } from 'node:fs';

import { buildPostUrl, IMPORT_STAGES } from '@tamarindo/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { runImport } from '../../../server/test/imports/support/import-api.ts';
import { isFfmpegMissing } from '../../../test/support/ffmpeg.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { getReelPath, SAMPLE_REELS } from '../../server/imports/reels/index.ts';
import { createSampleVideoSource } from '../../server/imports/sample-video-source.ts';
import { createStagedImportRunner } from '../../server/imports/staged-import-runner.ts';
import { startModelStandIn } from '../../server/model/index.ts';

const FAILING_LINKS = [
  ['Private', 'private'],
  ['Removed', 'removed'],
  ['TooLong', 'too_long'],
  ['NoRecipe', 'no_recipe'],
  ['RateLimited', 'instagram_blocked'],
  ['Restricted', 'restricted'],
  ['DownloadFailed', 'download_failed'],
];

/** Starts a server for the enclosing suite, and returns a function that imports a post by code. */
function setUpServer(serviceOverrides) {
  let model;
  let server;
  beforeAll(async () => {
    model = await startModelStandIn();
    server = await startTestServer({
      environment: { AI_BASE_URL: model.baseUrl },
      serviceOverrides,
    });
  });
  afterAll(() => Promise.all([server.close(), model.close()]));
  return async (postCode) => runImport(await server.signIn(), { url: buildPostUrl(postCode) });
}

it.each(Object.values(SAMPLE_REELS))('keeps the $name reel under 1 MB', (reel) => {
  expect(statSync(getReelPath(reel, 'mp4')).size).toBeLessThan(1_000_000);
});

it('refuses a link that is not a named one unless acceptsAnyLink is set', async () => {
  const source = createSampleVideoSource({ acceptsAnyLink: false, delayMs: 0 });
  await expect(source.fetchPost(buildPostUrl('C'), {})).rejects.toMatchObject({ code: 'removed' });
});

describe.skipIf(isFfmpegMissing)('sample reels through the real pipeline', () => {
  const importPost = setUpServer({
    videoSource: createSampleVideoSource({ acceptsAnyLink: true, delayMs: 0 }),
  });

  describe.each([
    ['Narrated', ['caption', 'estimated', 'heard', 'seen']],
    ['MusicOnly', ['estimated', 'seen']],
    ['Caption', ['caption', 'estimated']],
  ])('the draft of %s', (postCode, expectedSources) => {
    let recipe;
    let sources;
    beforeAll(async () => {
      ({ recipe } = await importPost(postCode));
      sources = recipe.ingredients.map(({ evidence }) => evidence.source);
    });

    it(`has the evidence ${expectedSources.join(', ')}`, () => {
      expect(new Set(sources)).toEqual(new Set(expectedSources));
    });

    it('has one estimated amount', () => {
      expect(sources.filter((source) => source === 'estimated')).toHaveLength(1);
    });

    it('has a different picture for each step', () => {
      const stepImageUrls = new Set(recipe.steps.flatMap(({ imageUrl }) => imageUrl ?? []));
      expect(stepImageUrls.size).toBe(recipe.steps.length);
    });

    it("has the last step's picture as its cover", () => {
      expect(recipe.imageUrl).toBe(recipe.steps.at(-1).imageUrl);
    });
  });

  it.each(FAILING_LINKS)('fails %s as %s', async (postCode, expectedCause) => {
    expect((await importPost(postCode)).job.cause).toBe(expectedCause);
  });
});

describe('staged import runner', () => {
  const importPost = setUpServer({ importRunner: createStagedImportRunner(0) });

  it('makes a draft with a cover of any link', async () => {
    expect((await importPost('C')).recipe).toMatchObject({
      title: SAMPLE_REELS.Narrated.recipe.title,
      sourceUrl: buildPostUrl('C'),
      imageUrl: expect.any(String),
    });
  });

  it('reports the stages after fetching in order', async () => {
    const stages = [];
    await createStagedImportRunner(0).runImport({
      url: buildPostUrl('C'),
      reportProgress: ({ stage }) => stage && stages.push(stage),
      reportThumbnail() {},
    });
    expect(stages).toEqual(IMPORT_STAGES.slice(1));
  });

  it.each(FAILING_LINKS)('fails %s as %s', async (postCode, expectedCause) => {
    expect((await importPost(postCode)).job.cause).toBe(expectedCause);
  });
});
