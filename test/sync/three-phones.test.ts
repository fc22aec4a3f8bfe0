import { setTimeout } from 'node:timers/promises';

import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { buildRecipe } from '../support/recipe-builder.ts';
import { startTestServer } from '../support/test-server.ts';
import { SimulatedPhone } from './simulated-phone.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

let server;
beforeAll(async () => {
  server = await startTestServer({ environment: { ROLE: 'api' }, limits: { changesPerPage: 3 } });
});
afterAll(() => server.close());

const ACTIONS = {
  create: (phone, { title, ownerId }) =>
    phone.repository.saveRecipe(buildRecipe({ title, ownerId })),
  edit: (phone, { title, recipe }) => recipe && phone.repository.saveRecipe({ ...recipe, title }),
  delete: (phone, { recipe }) => recipe && phone.repository.deleteRecipe(recipe.id),
  sync: (phone, { network }) => Object.assign(phone, { network }).sync(),
  restart: (phone) => phone.restart(),
};

const clockErrorsArbitrary = fc.array(
  fc.constantFrom(0, -90_000, 90_000, -400 * DAY_MS, 400 * DAY_MS),
  { minLength: 3, maxLength: 3 },
);
const commandsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(
      'create',
      'edit',
      'edit',
      'edit',
      'delete',
      'sync',
      'sync',
      'sync',
      'restart',
    ),
    phoneIndex: fc.nat(2),
    recipeIndex: fc.nat(3),
    network: fc.constantFrom('up', 'offline', 'losingReplies'),
  }),
  { maxLength: 40, size: 'max' },
);

async function syncUntilConverged(phones) {
  // A push that loses queues a conflict draft, which the second round sends and the third spreads.
  for (const phone of [...phones, ...phones, ...phones]) {
    await ACTIONS.sync(phone, { network: 'up' });
  }
}

function mapById(recipes) {
  return new Map(recipes.map((recipe) => [recipe.id, recipe]));
}

/** Each saved recipe must end as its latest write left it, which for a delete means absent. */
function expectLatestWriteWins(writes, recipesById) {
  for (const id of new Set(writes.map((write) => write.id))) {
    const recipeWrites = writes.filter((write) => write.id === id);
    const latestStamp = recipeWrites
      .map(({ changedAt }) => changedAt)
      .sort()
      .at(-1);
    const latestTitles = recipeWrites
      .filter(({ changedAt }) => changedAt === latestStamp)
      .map(({ title }) => title);
    expect(latestTitles).toContain(recipesById.get(id)?.title ?? null);
  }
}

test(
  'three phones converge on the latest writes despite lost replies, wrong clocks and restarts',
  { timeout: 240_000 },
  async () => {
    const property = fc.asyncProperty(
      clockErrorsArbitrary,
      commandsArbitrary,
      async (clockErrors, commands) => {
        const { token, user } = await server.signIn();
        const writes = [];
        const createPhone = (clockErrorMs) =>
          new SimulatedPhone({
            baseUrl: server.url,
            token,
            clockErrorMs,
            onWrite: (write) => writes.push(write),
          });
        const phones = clockErrors.map(createPhone);
        // Signing in is a request, so every phone has seen the server's clock before its first edit.
        for (const phone of phones) await phone.restart().then(() => phone.sync());
        await ACTIONS.create(phones[0], { title: 'Shared', ownerId: user.id });
        for (const phone of phones) await phone.sync();

        const savedIds = new Set();
        for (const [index, { action, phoneIndex, recipeIndex, network }] of commands.entries()) {
          const savedRecipes = phones[phoneIndex]
            .listRecipes()
            .filter(({ status }) => status === 'saved');
          const recipe = savedRecipes[recipeIndex % savedRecipes.length];
          savedIds.add(recipe?.id);
          await ACTIONS[action](phones[phoneIndex], {
            title: `Edit ${index}`,
            ownerId: user.id,
            recipe,
            network,
          });
          // Taps are never less than a millisecond apart, which is the resolution of updatedAt.
          await setTimeout(2);
        }
        await syncUntilConverged(phones);

        const newPhone = createPhone(0);
        await newPhone.restart().then(() => newPhone.sync());
        const serverRecipes = mapById(newPhone.listRecipes());
        for (const phone of phones) {
          expect(phone.repository.listOutboxIds()).toEqual([]);
          expect(mapById(phone.listRecipes())).toEqual(serverRecipes);
        }
        expectLatestWriteWins(
          writes.filter(({ id }) => savedIds.has(id)),
          serverRecipes,
        );
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 30 });
  },
);
