import { buildRecipe } from '../support/recipe-builder.ts';
import { expect, test } from './support/fixtures.ts';

const SMALL_SCREEN = { width: 320, height: 640 };

async function changeRiceAmount(phone, amount) {
  await phone.getRow('Steamed rice').click();
  await phone.tap('Edit with assistant');
  await phone.getRow('200 g rice').click();
  await phone.getField('Amount').fill(amount);
  await phone.tap('Done');
}

function getRiceTile(phone) {
  return phone.app.getByRole('listitem').filter({ hasText: 'Rice' });
}

test('Describe writes a draft that follows the chosen wishes', async ({ phone }) => {
  await phone.signIn();
  await phone.tap('Describe a dish');
  await phone.tap('Weeknight tacos');
  await phone.app.getByRole('checkbox', { name: 'Vegan' }).click();
  await phone.tap('More servings');
  await phone.tap('Write my recipe');
  await phone.waitForDraft();

  await expect(phone.preview).toContainText(/tacos.*2 servings/i);
  await expect(phone.preview).not.toContainText(/beef|chicken/);
});

test('Describe remembers the diet and clears the prompt after a draft', async ({ phone }) => {
  await phone.signIn();
  await phone.tap('Describe a dish');
  await phone.tap('Crunchy salad');
  await phone.app.getByRole('checkbox', { name: 'Vegetarian' }).click();
  await phone.tap('Write my recipe');
  await phone.waitForDraft();

  await phone.tap('Back');
  await phone.tap('Describe a dish');

  await expect(phone.app.getByRole('checkbox', { name: 'Vegetarian' })).toBeChecked();
  await expect(phone.getField('What do you feel like?')).toBeEmpty();
});

test('a request that is not about food gets an answer and no draft', async ({ phone }) => {
  await phone.signIn();
  const response = phone.page.waitForResponse('**/assistant/describe');
  await phone.describeDish('what is the weather tomorrow?');
  await response;
  await phone.getButton('Cancel').waitFor({ state: 'detached' });

  await expect(phone.app.getByRole('log')).toContainText(/tomorrow\?.{20}/);
  await expect(phone.preview).toHaveCount(0);
});

test('Save overwrites the recipe that the draft edits', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(buildRecipe());
  await changeRiceAmount(phone, '250');

  await phone.tap('Save to cookbook');

  await expect(getRiceTile(phone)).toContainText('250 g');
  await phone.tap('Back');
  await expect(phone.app.getByRole('tab')).toHaveText(['Saved 1', 'Created 1', 'Drafts']);
});

test('Discard leaves the saved recipe unchanged', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(buildRecipe());
  await changeRiceAmount(phone, '250');

  await phone.tap('Discard');
  await phone.tap('Discard draft');

  await expect(getRiceTile(phone)).toContainText('200 g');
});

test('Save asks before it replaces a recipe that another phone has changed', async ({
  phone,
  account,
  signInWithRecipes,
}) => {
  const recipe = buildRecipe();
  await signInWithRecipes(recipe);
  await changeRiceAmount(phone, '250');
  await account.put(`/recipes/${recipe.id}`, {
    ...recipe,
    title: 'Saffron rice',
    draftVersion: 2,
    updatedAt: new Date().toISOString(),
  });
  await phone.restart();
  await phone.getRow('Saffron rice').click();
  await phone.tap('Edit with assistant');

  await phone.tap('Save to cookbook');

  await expect(phone.dialog).toContainText('Replace the newer version?');
});

test('an Editor that is reopened during a request gets its reply', async ({
  phone,
  signInWithRecipes,
}) => {
  await signInWithRecipes(buildRecipe());
  await phone.getRow('Steamed rice').click();
  await phone.tap('Edit with assistant');
  const heldRoute = new Promise((resolve) => phone.page.route('**/assistant/chat', resolve));
  await phone.sendMessage('double the portions');
  await phone.tap('Back');
  await phone.tap('Edit with assistant');
  await phone.getText('Thinking').waitFor();

  await (await heldRoute).continue();

  await expect(phone.getRow('400 g rice')).toBeVisible();
});

test('a Describe request that the cook leaves reopens from its card in Drafts', async ({
  phone,
}) => {
  await phone.signIn();
  const heldRoute = new Promise((resolve) => phone.page.route('**/assistant/describe', resolve));
  await phone.describeDish('beef chilli');
  await phone.getText('Thinking').waitFor();
  await phone.tap('Back');
  await phone.getTab('Drafts 1').click();

  await phone.getRow('Writing the recipe').click();
  await phone.getText('Thinking').waitFor();
  await (await heldRoute).continue();

  await expect(phone.getRow('Beef chilli', phone.preview)).toBeVisible();
});

test('a 320 × 640 screen shows three ingredient rows', async ({ phone }) => {
  await phone.page.setViewportSize(SMALL_SCREEN);
  await phone.signIn();

  await phone.describeDish('beef chilli');
  await phone.waitForDraft();

  await expect(phone.getRow('3 cloves garlic')).toBeInViewport({ ratio: 1 });
});

test('submitting an empty prompt scrolls to its error', async ({ phone }) => {
  await phone.page.setViewportSize(SMALL_SCREEN);
  await phone.signIn();
  await phone.tap('Describe a dish');
  await phone.getButton('Crunchy salad').scrollIntoViewIfNeeded();

  await phone.tap('Write my recipe');

  await expect(phone.getText('Say what you would like to cook.')).toBeInViewport();
});

test('the food table settles nutrition after a hand edit', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(buildRecipe());

  await changeRiceAmount(phone, '400');

  await expect(phone.preview).toContainText(/min · 7\d\d kcal/);
});

test('an amount that is not a number shows its error beside the field', async ({
  phone,
  signInWithRecipes,
}) => {
  await signInWithRecipes(buildRecipe());

  await changeRiceAmount(phone, 'lots');

  await expect(phone.app.getByRole('alert')).toContainText('Enter a number');
});

test('undo works after a restart', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(buildRecipe());
  await changeRiceAmount(phone, '1½');
  await phone.getRow('1.5 g rice').waitFor();
  await phone.restart();
  await phone.getRow('Steamed rice').click();
  await phone.tap('Edit with assistant');

  await phone.tap('Undo last change');

  await expect(phone.getRow('200 g rice')).toBeVisible();
});

test.describe('when a request fails', () => {
  test.use({ allowsFailedRequests: true });

  test('the prompt survives a restart', async ({ phone }) => {
    await phone.signIn();
    await phone.page.route('**/assistant/describe', (route) => route.abort());
    await phone.describeDish('beef chilli');
    await phone.getButton('Retry').waitFor();

    await phone.restart();
    await phone.tap('Describe a dish');

    await expect(phone.getField('What do you feel like?')).toHaveValue('beef chilli');
  });

  test('Retry sends the chat message again', async ({ phone, signInWithRecipes }) => {
    await signInWithRecipes(buildRecipe());
    await phone.getRow('Steamed rice').click();
    await phone.tap('Edit with assistant');
    await phone.page.route('**/assistant/chat', (route) => route.abort(), { times: 1 });
    await phone.sendMessage('double the portions');
    await expect(phone.app.getByRole('alert')).toContainText('Could not reach');
    await expect(phone.getRow('200 g rice')).toBeVisible();

    await phone.tap('Retry');

    await expect(phone.getRow('400 g rice')).toBeVisible();
  });
});

test('at the daily limit, the reset time shows and a recipe can be written by hand', async ({
  phone,
  account,
  signInWithRecipes,
}) => {
  await Promise.all(
    Array.from({ length: 50 }, () => account.post('/assistant/describe', { prompt: 'pancakes' })),
  );
  await signInWithRecipes();
  await phone.tap('Describe a dish');
  await expect(phone.app.getByRole('alert')).toContainText(
    /used all of today’s requests.+resets \w+ at \d/,
  );

  await phone.tap('Write it myself');
  await phone.tap('Add ingredient');
  await phone.getField('Ingredient').fill('toast');
  await phone.tap('Done');
  await phone.tap('Save to cookbook');

  await expect(phone.app.getByRole('listitem')).toContainText('Toast');
});
