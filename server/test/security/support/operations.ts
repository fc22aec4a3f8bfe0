import { buildCompleteRecipe } from '../../recipes/support/complete-recipe.ts';
import { buildEventBatch } from '../../usage/support/event-batch.ts';

const recipe = buildCompleteRecipe({ updatedAt: '2999-01-01T00:00:00.000Z' });
const assistantFields = { language: 'en', region: 'GB', draft: recipe, wishes: recipe.wishes };

/** A valid body for every operation that takes one. A test fails when a new route has none. */
const BODY_BY_OPERATION = {
  'POST /auth/code': { email: 'cook@example.com', locale: 'en' },
  'POST /auth/session': { email: 'nobody@example.com', code: '000000' },
  'PATCH /me': {
    displayName: 'Cook',
    locale: 'en',
    theme: 'mono',
    mode: 'dark',
    sharesUsage: true,
  },
  'PUT /recipes/{id}': { ...recipe, replacesDraftId: crypto.randomUUID() },
  'POST /imports': { url: 'https://www.instagram.com/reel/C/', language: 'en' },
  'POST /assistant/describe': { ...assistantFields, prompt: 'a pilaf' },
  'POST /assistant/ingredients': { ...assistantFields, ingredients: ['white rice', 'carrot'] },
  'POST /assistant/chat': { ...assistantFields, message: 'Add a carrot' },
  'POST /nutrition': { servings: 2, ingredients: recipe.ingredients },
  'POST /events': buildEventBatch([
    { name: 'app_crashed', crash: { errorName: 'Error', stack: 'at' } },
  ]),
};

/** Lists every operation in the server's OpenAPI document, so that tests cover new routes too. */
export async function listOperations(server) {
  const { paths } = (await server.guest.get('/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, definitions]) =>
    Object.entries(definitions).map(([lowerCaseMethod, definition]) => {
      const method = lowerCaseMethod.toUpperCase();
      const name = `${method} ${path}`;
      return { ...definition, name, method, path, body: BODY_BY_OPERATION[name] };
    }),
  );
}

export function callOperation(
  client,
  operation,
  { id = crypto.randomUUID(), query = '', body = operation.body } = {},
) {
  return client.sendRequest(operation.method, operation.path.replace('{id}', id) + query, body);
}
