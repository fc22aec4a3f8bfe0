import { randomUUID } from 'node:crypto';

import { buildPostUrl, LANGUAGES } from '@tamarindo/core';

import { getVoiceGuide } from '../../mobile/src/shared/voice/index.ts';
import { buildRecipe } from '../support/recipe-builder.ts';
import { expect, test } from './support/fixtures.ts';

const REEL_URL = buildPostUrl('Narrated');

function getStartPhrase(language) {
  return getVoiceGuide('ios', language).phrases.find(({ action }) => action === 'startRecipe').text;
}

async function signOut(phone) {
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.tap('Sign out', phone.dialog);
}

test('"start a recipe" opens Describe in every language', async ({ phone }) => {
  await phone.signIn();
  for (const language of LANGUAGES) {
    await phone.submitInPanel('Words to say', getStartPhrase(language));
    await expect(phone.getHeading('Describe a dish'), language).toBeVisible();
    await phone.tap('Back');
    await phone.getHeading('My Recipes').waitFor();
  }
});

// Signing out between languages is faster than loading the app nine times.
test('"start a recipe" opens Describe after sign-in in every language', async ({ phone }) => {
  for (const language of LANGUAGES) {
    await phone.getField('Email').waitFor();
    await phone.submitInPanel('Words to say', getStartPhrase(language));
    await phone.signIn();
    await expect(phone.getHeading('Describe a dish'), language).toBeVisible();
    await phone.tap('Back');
    await signOut(phone);
  }
});

test('a recipe can be cooked by its name', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(buildRecipe());
  await phone.getRow('Steamed rice').waitFor();

  await phone.submitInPanel('Words to say', 'cook steamed rice with Tamarind');

  await expect(phone.getHeading('Step 1 of 2')).toBeVisible();
});

test('a share to a closed, signed-out app opens Import filled in, once', async ({ phone }) => {
  await phone.getField('Email').waitFor();
  await phone.submitInPanel('Text to share', `Look at this! ${REEL_URL}`);
  await phone.restart();
  await phone.signIn();
  await expect(phone.getField('Instagram link')).toHaveValue(new RegExp(REEL_URL));

  await phone.restart();

  await expect(phone.getTab('Drafts 1')).toBeVisible();
});

test('a link fills Describe in without spending a request', async ({ phone }) => {
  await phone.signIn();

  await phone.submitInPanel('Deep link', 'tamarindo://describe?text=miso%20soup');

  await expect(phone.getField('What do you feel like?')).toHaveValue('miso soup');
  await expect(phone.getText('50 of 50 requests left')).toBeVisible();
});

test('Back from a link leads to My Recipes, whatever was open', async ({ phone }) => {
  await phone.signIn();
  await phone.tap('Settings');
  await phone.getRow('Language').click();
  await phone.submitInPanel('Deep link', 'tamarindo://ingredients');
  await phone.getHeading('Use my ingredients').waitFor();

  await phone.tap('Back');

  await expect(phone.getHeading('My Recipes')).toBeVisible();
});

test('an unknown link lands on My Recipes', async ({ phone }) => {
  await phone.signIn();
  await phone.tap('Settings');

  await phone.submitInPanel('Deep link', 'tamarindo://nowhere');

  await expect(phone.getHeading('My Recipes')).toBeVisible();
});

test('a search link fills the search field in', async ({ phone }) => {
  await phone.signIn();

  await phone.submitInPanel('Deep link', 'tamarindo://search?text=rice');

  await expect(phone.app.getByRole('searchbox')).toHaveValue('rice');
});

test('phone search lists saved recipes and no drafts', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(buildRecipe(), buildRecipe({ title: 'Fried rice', status: 'draft' }));
  await phone.getRow('Steamed rice').waitFor();

  await phone.submitInPanel('Phone search', 'rice');

  await expect(phone.getRow(/(Steamed|Fried) rice/, phone.panel)).toHaveText([/Steamed rice/]);
});

test('a stale search result says that the recipe was deleted', async ({ phone }) => {
  await phone.signIn();

  await phone.submitInPanel('Deep link', `tamarindo://recipe/${randomUUID()}`);

  await expect(phone.app.getByRole('alert')).toContainText('Recipe was deleted');
  await expect(phone.getHeading('My Recipes')).toBeVisible();
});
