import { afterAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { findLatestCode } from '../../../test/support/api-client.ts';
import { buildRecipe } from '../../../test/support/recipe-builder.ts';
import { respondWithError, startScriptedModel } from '../../../test/support/scripted-model.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createLogger } from '../../src/logger.ts';
import { putRecipe } from '../recipes/support/recipe-api.ts';

const RECIPE_TEXT = 'quince';
const API_KEY = 'sk-logs-test';

const write = vi.fn();
const model = await startScriptedModel();
const server = await startTestServer({
  environment: { AI_BASE_URL: model.baseUrl, AI_API_KEY: API_KEY },
  logger: createLogger('debug', { write }),
});
const client = await server.signIn();

afterAll(() => Promise.all([server.close(), model.close()]));
beforeEach(() => {
  write.mockClear();
});

/** Returns the test's log once it holds the last line of `response`. */
async function readLog(response) {
  const requestId = response.headers.get('x-request-id');
  await vi.waitUntil(() =>
    write.mock.calls.some(
      ([line]) => line.includes(requestId) && line.includes('request completed'),
    ),
  );
  return write.mock.calls.join('');
}

it('holds no code, token, e-mail address or client address of a sign-in', async () => {
  const { get, token, user } = await server.signIn();
  const log = await readLog(await get('/me'));
  expect(log).not.toMatch(new RegExp(`\\b${findLatestCode(server.inbox, user.email)}\\b`));
  expect(log).not.toContain(token);
  expect(log).not.toContain(user.email);
  expect(log).not.toContain('127.0.0.1');
});

it('names the route, and holds no text from the URL', async () => {
  const log = await readLog(await client.get(`/pictures/${RECIPE_TEXT}?search=${RECIPE_TEXT}`));
  expect(log).toContain('/pictures/:id');
  expect(log).not.toContain(RECIPE_TEXT);
});

it.each([
  ['a stored recipe', buildRecipe({ title: RECIPE_TEXT })],
  ['an invalid recipe', { ...buildRecipe(), servings: RECIPE_TEXT }],
  ['malformed JSON', Buffer.from(`{${RECIPE_TEXT}`)],
])('holds no text of %s', async (_name, body) => {
  const log = await readLog(await client.put(`/recipes/${crypto.randomUUID()}`, body));
  expect(log).not.toContain(RECIPE_TEXT);
});

it('holds the cause of a failed query, but not its parameters', async () => {
  await server.runSql`alter table recipes add constraint refuse_all check (false) not valid`;
  onTestFinished(() => server.runSql`alter table recipes drop constraint refuse_all`);
  const log = await readLog(await putRecipe(client, buildRecipe({ title: RECIPE_TEXT })));
  expect(log).toContain('refuse_all');
  expect(log).not.toContain(RECIPE_TEXT);
});

it('holds no API key when the AI service quotes it', async () => {
  model.queueReplies(respondWithError(401, { message: `Incorrect API key: ${API_KEY}` }));
  const log = await readLog(await client.post('/assistant/describe', { prompt: 'a pilaf' }));
  expect(log).toContain('Assistant request failed');
  expect(log).not.toContain(API_KEY);
});
