import { buildPostUrl } from '@tamarindo/core';

import { isFfmpegMissing } from '../support/ffmpeg.ts';
import { buildRecipe } from '../support/recipe-builder.ts';
import { expect, test } from './support/fixtures.ts';

const REEL_URL = buildPostUrl('Narrated');

test.use({ allowsFailedRequests: true });

test('each failure shows its reason and Retry', async ({ phone }) => {
  const reasons = {
    Private: 'This post is private',
    TooLong: 'This video is too long',
    NoRecipe: 'No recipe found',
    RateLimited: 'Instagram is not letting us in',
  };
  await phone.signIn();
  await phone.tap('Paste link');
  for (const [postCode, reason] of Object.entries(reasons)) {
    await phone.getField('Instagram link').fill(buildPostUrl(postCode));
    await phone.tap('Get the recipe');
    await expect(phone.getHeading(reason)).toBeVisible();
    await expect(phone.getButton('Retry')).toBeEnabled();
    await phone.tap('Try another link');
  }
});

test('an import that the cook leaves ends as a draft in Drafts', async ({ phone }) => {
  await phone.signIn();
  await phone.importLink(REEL_URL);
  await phone.getButton('Back to My Recipes').waitFor();

  await phone.restart();

  await phone.getTab('Drafts').click();
  await expect(phone.getRow('shakshuka')).toBeVisible();
});

test('a reel shared while offline waits in Drafts until it is imported', async ({ phone }) => {
  await phone.signIn();
  await phone.setPhoneSetting('Airplane mode', true);
  await phone.submitInPanel('Text to share', REEL_URL);
  await expect(phone.getText('Waiting for a connection')).toBeVisible();

  await phone.setPhoneSetting('Airplane mode', false);
  await phone.tap('Get the recipe');

  await expect(phone.getRow('shakshuka')).toBeVisible();
  await expect(phone.getTab('Drafts 1')).toBeVisible();
});

test('a post that was imported before offers its recipe', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(buildRecipe({ origin: 'imported', sourceUrl: REEL_URL }));
  await phone.submitInPanel('Text to share', 'https://instagram.com/p/Narrated?igsh=x');

  await phone.tap('Open the recipe');

  await expect(phone.getHeading('Steamed rice')).toBeVisible();
});

test('a share link to a post that was imported before offers its recipe', async ({
  phone,
  signInWithRecipes,
}) => {
  await signInWithRecipes(buildRecipe({ origin: 'imported', sourceUrl: REEL_URL }));
  await phone.submitInPanel('Text to share', 'https://www.instagram.com/share/reel/Narrated/');
  await phone.tap('Get the recipe');

  await phone.tap('Open the recipe');

  await expect(phone.getHeading('Steamed rice')).toBeVisible();
});

test('a tap on an amount that was heard shows the words', async ({ phone }) => {
  test.skip(isFfmpegMissing, 'ffmpeg is missing');
  await phone.signIn();
  await phone.importLink(REEL_URL);
  await phone.waitForDraft();

  await phone
    .getRow(/Heard \d:\d\d/)
    .first()
    .click();

  await expect(phone.dialog).toContainText(/The cook says this.+“.*onion.*”/);
});

test('pictures show after a restart in airplane mode', async ({ phone }) => {
  test.skip(isFfmpegMissing, 'ffmpeg is missing');
  await phone.signIn();
  await phone.importLink(REEL_URL);
  await phone.waitForDraft();
  await phone.preview.locator('img[src^="blob:"]').waitFor();
  await phone.tap('Save to cookbook');
  await phone.setPhoneSetting('Airplane mode', true);

  await phone.restart();

  await expect(phone.getRow('shakshuka').locator('img[src^="blob:"]')).toBeVisible();
});
