import { buildPostUrl } from '@tamarindo/core';
import { createSession, revokeSession } from '@tamarindo/server/accounts/sessions';
import { findOrCreateUser } from '@tamarindo/server/accounts/users';
import type { ServerContext } from '@tamarindo/server/context';
import { writeRecipe } from '@tamarindo/server/recipes/write-recipe';

import type { SamplePostCode } from './imports/sample-links.ts';
import { buildSampleRecipes } from './samples/index.ts';

export const SAMPLE_EMAIL = 'sample@example.com';

/** The narrated reel is left for the developer to import. */
const IMPORTED_POST_CODES: SamplePostCode[] = ['MusicOnly', 'Caption'];

async function importSampleReels(
  { database, settings }: ServerContext,
  userId: string,
): Promise<void> {
  const token = await createSession(database, userId);
  for (const postCode of IMPORTED_POST_CODES) {
    await fetch(`http://${settings.HOST}:${settings.PORT}/imports`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        'x-timezone': Intl.DateTimeFormat().resolvedOptions().timeZone,
      },
      body: JSON.stringify({ url: buildPostUrl(postCode) }),
    });
  }
  await revokeSession(database, token);
}

/** Creates the sample account with a full cookbook, unless it exists already. */
export async function seedSampleAccount(
  context: ServerContext,
  { importsReels }: { importsReels: boolean },
): Promise<void> {
  const { user, isNewUser } = await findOrCreateUser(context.database, SAMPLE_EMAIL, 'en');
  if (!isNewUser) return;
  for (const recipe of buildSampleRecipes(user.id)) await writeRecipe(context, recipe);
  if (importsReels) await importSampleReels(context, user.id);
}
