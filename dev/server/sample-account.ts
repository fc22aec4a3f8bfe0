import { setTimeout } from 'node:timers/promises';

import { buildPostUrl, importListSchema, type Recipe, recipeChangesSchema } from '@tamarindo/core';
import { createSession, revokeSession } from '@tamarindo/server/accounts/sessions';
import { findOrCreateUser } from '@tamarindo/server/accounts/users';
import type { ServerContext } from '@tamarindo/server/context';
import { writeRecipe } from '@tamarindo/server/recipes/write-recipe';

import type { SamplePostCode } from './imports/sample-links.ts';
import { buildSampleRecipes } from './samples/index.ts';

export const SAMPLE_EMAIL = 'sample@example.com';

/** The narrated reel is left for the developer to import. */
const IMPORTED_POST_CODES: SamplePostCode[] = ['MusicOnly', 'Caption'];
const DRAFT_COUNT = 2;
const POLL_INTERVAL_MS = 300;

/** Imports the reels through the API, as the app would, and returns their drafts. */
async function importSampleReels(
  { database, settings }: ServerContext,
  userId: string,
): Promise<Recipe[]> {
  const token = await createSession(database, userId);
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    'x-timezone': Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
  async function sendRequest(path: string, options?: RequestInit): Promise<unknown> {
    const response = await fetch(`http://${settings.HOST}:${settings.PORT}${path}`, {
      ...options,
      headers,
    });
    return response.json();
  }

  for (const postCode of IMPORTED_POST_CODES) {
    await sendRequest('/imports', {
      method: 'POST',
      body: JSON.stringify({ url: buildPostUrl(postCode) }),
    });
  }
  while (
    importListSchema
      .parse(await sendRequest('/imports'))
      .imports.some(({ status }) => status !== 'failed')
  ) {
    await setTimeout(POLL_INTERVAL_MS);
  }
  const { recipes } = recipeChangesSchema.parse(await sendRequest('/recipes'));
  await revokeSession(database, token);
  return recipes.filter(({ origin }) => origin === 'imported');
}

/** Creates the sample account with a full cookbook, unless it exists already. */
export async function seedSampleAccount(
  context: ServerContext,
  { importsReels }: { importsReels: boolean },
): Promise<void> {
  const { user, isNewUser } = await findOrCreateUser(context.database, SAMPLE_EMAIL, 'en');
  if (!isNewUser) return;

  const recipes = buildSampleRecipes(user.id);
  for (const [index, recipe] of recipes.entries()) {
    const status = index < recipes.length - DRAFT_COUNT ? 'saved' : 'draft';
    await writeRecipe(context, { ...recipe, status });
  }

  // The slow part comes last, so that a Ctrl-C during it does not leave the account empty.
  if (!importsReels || context.settings.ROLE !== 'all') return;
  for (const recipe of await importSampleReels(context, user.id)) {
    await writeRecipe(context, { ...recipe, status: 'saved', updatedAt: new Date().toISOString() });
  }
}
