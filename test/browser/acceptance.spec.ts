import { buildPostUrl } from '@tamarindo/core';

import { PALETTES } from '../../mobile/src/shared/design/palettes.ts';
import { buildRecipe } from '../support/recipe-builder.ts';
import { expect, test } from './support/fixtures.ts';
import { Phone } from './support/phone.ts';

const ONE_MINUTE_STEP = { text: 'Let the rice rest.', durationSec: 60, label: 'Rest' };

function convertToRgb(hexColor) {
  return `rgb(${hexColor
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')})`;
}

test('1. Empty app', async ({ phone }) => {
  await phone.signIn();

  await expect(phone.getHeading('No recipes yet')).toBeVisible();
  for (const action of ['Paste link', 'Describe a dish', 'Use my ingredients']) {
    await expect(phone.getButton(action)).toBeEnabled();
  }
});

test('2. Link import', async ({ phone }) => {
  await phone.signIn();
  await phone.page.evaluate(
    (url) => navigator.clipboard.writeText(url),
    `${buildPostUrl('Narrated')}?igsh=abc==`,
  );
  await phone.tap('Paste link');
  await phone.tap('Paste');
  await expect(phone.getField('Instagram link')).toHaveValue(/Narrated/);
  await phone.tap('Get the recipe');

  await expect(phone.app).toContainText(/Fetching.+Listening.+Watching.+Writing/);
  await phone.waitForDraft();
  await expect(phone.preview).toContainText(/\d+ servings/);
  await expect(phone.getTab(/Ingredients [1-9]/)).toBeVisible();
  await phone.getTab(/Steps [1-9]/).click();
  await expect(phone.preview).toContainText(/1[A-Z].+2[A-Z].+3[A-Z]/);

  await phone.tap('Save to cookbook');
  await expect(phone.getButton('Open source video')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.getTab('Saved 1')).toBeVisible();
});

test('3. Invalid link', async ({ phone, account, signInWithRecipes }) => {
  await signInWithRecipes();
  await phone.importLink('https://example.com/pasta');

  await expect(phone.app.getByRole('alert')).toContainText('That link is not from Instagram');
  expect((await account.get('/imports')).body.imports).toEqual([]);
  expect((await account.get('/quota')).body.remaining).toBe(50);
});

test('4. Ingredient generation', async ({ phone }) => {
  await phone.signIn();
  await phone.tap('Use my ingredients');
  await phone.getField('What do you have?').pressSequentially('eggs, spinach, feta');
  await phone.tap('Write my recipe');
  await phone.waitForDraft();

  for (const ingredient of ['eggs', 'spinach', 'feta']) {
    await expect(phone.getRow(new RegExp(`^\\d.* ${ingredient}`), phone.preview)).toBeAttached();
  }
  await expect(phone.preview).toContainText(/[1-9]\d+ kcal/);
});

test('5. Chat edit', async ({ phone }) => {
  await phone.signIn();
  await phone.describeDish('beef chilli');
  await phone.waitForDraft();
  await expect(phone.preview).toContainText('minced beef');
  await phone.sendMessage('make it vegetarian');
  await expect(phone.preview).toContainText('Removed');

  await phone.restart();
  await phone.getTab('Drafts 1').click();
  await phone.getRow('chilli').click();

  await expect(phone.getRow('lentils', phone.preview)).toBeVisible();
  await expect(phone.getRow('beef', phone.preview)).toHaveCount(0);
  await expect(phone.app.getByRole('log')).toContainText('make it vegetarian');
});

for (const [choice, oldDraftCount] of [
  ['Keep draft', 1],
  ['Discard', 0],
]) {
  test(`6. New request mid-draft: ${choice}`, async ({ phone }) => {
    await phone.signIn();
    await phone.describeDish('beef chilli');
    await phone.waitForDraft();
    await phone.sendMessage('a lemon cake');
    await phone.tap(choice, phone.app.getByRole('group', { name: 'Keep this draft?' }));

    await expect(phone.preview).toContainText('Lemon cake');
    await phone.tap('Back');
    await phone.getTab('Drafts').click();
    await expect(phone.getRow('Lemon cake')).toBeVisible();
    await expect(phone.getRow('Beef chilli')).toHaveCount(oldDraftCount);
    await phone.tap('New recipe');
    await expect(phone.dialog).toContainText('48 of 50 requests left');
  });
}

test('7. Scaling', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(buildRecipe());
  await phone.getRow('Steamed rice').click();
  const riceTile = phone.app.getByRole('listitem').filter({ hasText: 'Rice' });
  await expect(riceTile).toContainText('200 g');

  await phone.tap('More servings');
  await phone.tap('More servings');

  await expect(riceTile).toContainText('400 g');
  await expect(phone.app.getByRole('group', { name: 'kcal: 360' })).toBeVisible();
});

test('8. Background timer', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(buildRecipe({ steps: [ONE_MINUTE_STEP] }));
  await phone.getRow('Steamed rice').click();
  const scheduling = phone.page.waitForResponse(
    (response) =>
      response.url().endsWith('/alerts') && response.request().postData()?.includes('endsAt'),
  );
  await phone.tap('Start 1 min timer');
  const startedAt = Date.now();
  const messagesUrl = new URL('messages', (await scheduling).url());
  const fetchAlerts = async () => (await (await fetch(messagesUrl)).json()).deliveredAlerts;

  await phone.restart(() => expect.poll(fetchAlerts, { timeout: 70_000 }).toHaveLength(1));

  const [alert] = await fetchAlerts();
  expect(alert.label).toMatchObject({ title: 'Time is up: Steamed rice', body: 'Step 1 · Rest' });
  expect(alert.deliveredAt).toBeGreaterThanOrEqual(alert.endsAt);
  expect((alert.endsAt - startedAt) / 1000).toBeCloseTo(60, -1);
  await expect(phone.getButton('Timers: Done')).toBeVisible();
});

test('9. Notifications denied', async ({ phone, signInWithRecipes }) => {
  await phone.setPhoneSetting('Notifications denied', true);
  await signInWithRecipes(buildRecipe({ steps: [ONE_MINUTE_STEP] }));
  await phone.getRow('Steamed rice').click();
  await phone.tap('Start 1 min timer');

  await expect(phone.getRow(/Timers: 0:[45]\d/).first()).toBeVisible();
  await expect(phone.app.getByRole('alert')).toContainText('Notifications are off');
  await phone.tap('Settings');
  await expect(phone.panel.getByLabel('Notifications denied')).toBeVisible();
});

test('10. Delete', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(buildRecipe());
  await phone.getRow('Steamed rice').waitFor();
  await phone.submitInPanel('Phone search', 'rice');
  await phone.getRow('Steamed rice', phone.panel).click();

  await phone.deleteOpenRecipe();

  await expect(phone.getHeading('No recipes yet')).toBeVisible();
  await phone.submitInPanel('Phone search', 'rice');
  await expect(phone.panel).toContainText('No results');
});

test.describe(() => {
  test.use({ allowsFailedRequests: true });

  test('11. Offline', async ({ phone, signInWithRecipes }) => {
    await signInWithRecipes(buildRecipe());
    await phone.getRow('Steamed rice').waitFor();
    await phone.setPhoneSetting('Airplane mode', true);
    await phone.restart();

    await expect(phone.getButton('Paste link')).toBeDisabled();
    await expect(phone.getText('You are offline')).toBeVisible();
    await phone.getRow('Steamed rice').click();
    await expect(phone.getText('Rinse the rice')).toBeVisible();
    await phone.tap('Edit with assistant');
    await expect(phone.getField('Message')).not.toBeEditable();
    await expect(phone.getButton('Send')).toBeDisabled();
    await expect(phone.getText('You are offline')).toBeVisible();
  });
});

test('12. Theme and language', async ({ phone, stack }) => {
  const { t: german } = new Phone(phone.page, stack, 'de');
  const darkTextColor = convertToRgb(PALETTES.ocean.dark.text);
  await phone.signIn();
  await phone.tap('Settings');
  await phone.app.getByRole('radio', { name: 'Ocean' }).click();
  await phone.app.getByRole('radio', { name: 'Dark' }).click();
  await phone.getRow('Language').click();
  await phone.app.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(phone.getHeading(german('settings.title'))).toHaveCSS('color', darkTextColor);

  await phone.restart();

  await expect(phone.getHeading(german('cookbook.title'))).toHaveCSS('color', darkTextColor);
});
