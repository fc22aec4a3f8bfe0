import { buildRecipe } from '../support/recipe-builder.ts';
import { expect, test } from './support/fixtures.ts';
import { Phone, PHONE_CONTEXT_OPTIONS } from './support/phone.ts';

test('search points to matches in another tab', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(buildRecipe(), buildRecipe({ title: 'Crème brûlée', status: 'draft' }));
  await phone.app.getByRole('searchbox').fill('CREME');

  await phone.tap('1 match in Drafts');

  await expect(phone.getRow('Crème brûlée')).toBeVisible();
});

test('a long press on a card offers Share as text', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(buildRecipe());
  await phone.getRow('Steamed rice').hover();
  await phone.page.mouse.down();
  await phone.dialog.waitFor();
  await phone.page.mouse.up();

  await phone.tap('Share as text');

  await expect(phone.panel).toContainText('• 200 g rice');
});

test.describe('offline', () => {
  test.use({ allowsFailedRequests: true });

  test('a delete made offline reaches the second phone of the account', async ({
    phone,
    browser,
    stack,
    account,
    signInWithRecipes,
  }) => {
    await signInWithRecipes(buildRecipe());
    const secondPhone = new Phone(await browser.newPage(PHONE_CONTEXT_OPTIONS), stack);
    await secondPhone.open();
    await secondPhone.signIn(account.user.email);
    await secondPhone.getRow('Steamed rice').waitFor();

    await phone.getRow('Steamed rice').click();
    await phone.page.context().setOffline(true);
    await phone.deleteOpenRecipe();
    await phone.page.context().setOffline(false);
    await expect.poll(async () => (await account.get('/recipes')).body.recipes).toEqual([]);
    await secondPhone.page.reload();

    await expect(secondPhone.getHeading('No recipes yet')).toBeVisible();
    await secondPhone.page.close();
  });

  test('a phone that wrongly reports being offline recovers', async ({ phone }) => {
    await phone.signIn();
    await phone.page.evaluate(() => {
      Object.defineProperty(Navigator.prototype, 'onLine', { get: () => false });
      dispatchEvent(new Event('offline'));
    });
    await expect(phone.getButton('Paste link')).toBeDisabled();

    await expect(phone.getButton('Paste link')).toBeEnabled();
  });
});
