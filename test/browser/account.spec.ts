import { readFile } from 'node:fs/promises';

import { sessions } from '@tamarindo/server/accounts/tables';

import { findLatestCode, generateEmail } from '../support/api-client.ts';
import { buildRecipe } from '../support/recipe-builder.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ allowsFailedRequests: true });

async function startRiceTimer(phone) {
  await phone.getRow('Steamed rice').click();
  await phone.tap('Start 12 min timer');
  await expect.poll(() => listAlerts(phone)).toHaveLength(1);
  await phone.tap('Back');
}

function listAlerts(phone) {
  return phone.page.evaluate(() => JSON.parse(localStorage.phone).state.alerts);
}

async function openSignOutDialog(phone) {
  await phone.tap('Settings');
  await phone.tap('Sign out');
}

test('a wrong code shows a toast, a field error and Retry, and a resent code signs in', async ({
  phone,
  stack,
}) => {
  const email = generateEmail();
  await phone.requestCode(email);
  await phone
    .getField('6-digit code')
    .fill(findLatestCode(stack.inbox, email).replace(/\d/, (digit) => (Number(digit) + 1) % 10));
  await expect(phone.app.getByRole('alert')).toContainText([
    'Check the digits',
    'That code is wrong',
  ]);
  await expect(phone.getButton('Retry')).toBeVisible();

  await phone.tap('Resend code');
  await phone.getText('A new code is on its way').waitFor();
  await phone.enterMailedCode(email);

  await expect(phone.getHeading('My Recipes')).toBeVisible();
});

test('an unreachable server shows an error, and Retry sends the code', async ({ phone }) => {
  await phone.page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await phone.getField('Email').fill(generateEmail());
  await phone.tap('Sign in');
  await expect(phone.app.getByRole('alert')).toContainText('Could not reach Tamarindo');

  await phone.tap('Retry');

  await expect(phone.getHeading('Check your email')).toBeVisible();
});

test('the code step survives a restart', async ({ phone }) => {
  const email = generateEmail();
  await phone.requestCode(email);

  await phone.restart();

  await expect(phone.getText(`We sent a code to ${email}`)).toBeVisible();
});

test('a guest who opens a signed-in screen gets Sign-in', async ({ phone }) => {
  await phone.open('/settings');

  await expect(phone.getField('Email')).toBeVisible();
});

test('the next account on the phone sees nothing of the previous one', async ({
  phone,
  signInWithRecipes,
}) => {
  await signInWithRecipes(buildRecipe());
  await startRiceTimer(phone);
  await openSignOutDialog(phone);
  await phone.tap('Sign out', phone.dialog);

  await phone.signIn();

  await expect(phone.getHeading('No recipes yet')).toBeVisible();
  await expect(phone.getButton('Timers')).toBeVisible();
  expect(await listAlerts(phone)).toEqual([]);
  await phone.submitInPanel('Phone search', 'rice');
  await expect(phone.panel).toContainText('No results');
});

test('signing out offline says how many changes would be lost', async ({
  phone,
  signInWithRecipes,
}) => {
  await signInWithRecipes(buildRecipe());
  await phone.getRow('Steamed rice').click();
  await phone.setPhoneSetting('Airplane mode', true);
  await phone.deleteOpenRecipe();

  await openSignOutDialog(phone);

  await expect(phone.dialog).toContainText('1 change has not reached your account');
});

test('an expired session keeps the outbox for the next sign-in', async ({
  phone,
  stack,
  account,
  signInWithRecipes,
}) => {
  const recipe = buildRecipe();
  await signInWithRecipes(recipe);
  await phone.getRow('Steamed rice').click();
  await phone.setPhoneSetting('Airplane mode', true);
  await phone.deleteOpenRecipe();
  await stack.context.database.delete(sessions);
  await phone.setPhoneSetting('Airplane mode', false);
  const deletion = phone.page.waitForResponse(
    (response) => response.url().includes(recipe.id) && response.status() === 204,
  );

  await phone.signIn(account.user.email);

  expect((await deletion).request().method()).toBe('DELETE');
});

test('deleting the account ends its other sessions', async ({
  phone,
  account,
  signInWithRecipes,
}) => {
  await signInWithRecipes(buildRecipe());
  await phone.tap('Settings');
  await phone.tap('Delete account');
  await phone.tap('Delete everything');

  await expect(phone.getField('Email')).toBeVisible();
  expect((await account.get('/me')).status).toBe(401);
});

test('a deletion whose reply is lost still erases the phone', async ({
  phone,
  signInWithRecipes,
}) => {
  await signInWithRecipes(buildRecipe());
  await startRiceTimer(phone);
  await phone.tap('Settings');
  await phone.page.route('**/me', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await phone.tap('Delete account');
  await phone.tap('Delete everything');
  await phone.getText('Could not reach').waitFor();

  await phone.app.getByRole('radio', { name: 'Dark' }).click();

  await expect(phone.getField('Email')).toBeVisible();
  expect(await listAlerts(phone)).toEqual([]);
});

test('theme and language follow the account to another phone', async ({
  phone,
  account,
  signInWithRecipes,
}) => {
  await account.patch('/me', { locale: 'es', theme: 'mono' });

  await signInWithRecipes();

  await expect(phone.getHeading(/mis recetas/i)).toHaveCSS('color', 'rgb(22, 22, 22)');
});

test('About shows the text of a licence offline', async ({ phone }) => {
  await phone.signIn();
  await phone.setPhoneSetting('Airplane mode', true);
  await phone.tap('Settings');
  await phone.getRow('About').click();

  await phone.getRow('Nunito').click();

  await expect(phone.dialog).toContainText(/The Nunito Project Authors.+SIL OPEN FONT LICENSE/);
});

test('Export my recipes gives schema.org JSON', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(buildRecipe());
  await phone.getRow('Steamed rice').waitFor();
  await phone.tap('Settings');
  const download = phone.page.waitForEvent('download');

  await phone.tap('Export my recipes');

  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject([
    {
      '@type': 'Recipe',
      name: 'Steamed rice',
      totalTime: 'PT20M',
      recipeIngredient: ['200 g rice', 'salt'],
    },
  ]);
});
