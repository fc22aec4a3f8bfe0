import { buildPostUrl } from '@tamarindo/core';

import { buildSampleRecipes } from '../../../dev/server/samples/index.ts';
import { generateEmail, signInByMail } from '../../support/api-client.ts';

async function closeSheet(phone) {
  await phone.tap(phone.t('common.close'), phone.dialog);
  await phone.dialog.waitFor({ state: 'detached' });
}

async function signInToFullCookbook(phone) {
  const account = await signInByMail(phone.stack.config.apiUrl, phone.stack.inbox);
  for (const recipe of buildSampleRecipes(account.user.id)) {
    await account.put(`/recipes/${recipe.id}`, recipe);
  }
  await account.patch('/me', { locale: phone.language, displayName: 'Sample' });
  await phone.signIn(account.user.email);
}

async function tourGuestScreens(phone, visit) {
  const { t } = phone;
  await phone.getField(t('signIn.email')).waitFor();
  await visit('sign-in');
  await phone.tap(t('settings.themes.warm'));
  await visit('theme-sheet');
  await closeSheet(phone);
  await phone.tap(t('signIn.openIntro'));
  await visit('intro');
  await phone.tap(t('intro.skip'));
  const email = generateEmail();
  await phone.requestCode(email);
  await visit('code');
  await phone.enterMailedCode(email);
  await phone.getHeading(t('cookbook.empty.all.title')).waitFor();
  await visit('empty-cookbook');
  await phone.tap(t('timers.title'));
  await visit('no-timers');
}

async function tourImportScreens(phone, visit) {
  const { t } = phone;
  await phone.signIn();
  await phone.importLink('https://www.instagram.com/some.cook/');
  await visit('import-form');
  await phone.getField(t('importing.link')).fill(buildPostUrl('NoRecipe'));
  await phone.tap(t('importing.submit'));
  await phone.getButton(t('common.retry')).waitFor();
  await visit('import-failure');
  await phone.tap(t('common.back'));
  await phone.getTab(t('cookbook.tabs.drafts')).click();
  await visit('import-card');

  // Holds the screen at one stage, however fast the import is.
  await phone.page.route('**/imports/*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), status: 'analysing', stage: 'watching', recipeId: null },
    });
  });
  await phone.importLink(buildPostUrl('Narrated'));
  await phone.getText(t('importing.speech.heard')).waitFor();
  await visit('import-progress');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });

  await phone.waitForDraft();
  await visit('imported-draft');
  await phone
    .getRow(new RegExp(t('evidence.seen.tag', { time: '.+' })))
    .first()
    .click();
  await visit('evidence');
  await closeSheet(phone);
  await phone.tap(t('editor.expand'));
  await phone.getTab(t('recipe.steps')).click();
  await visit('draft-steps');
}

async function tourCookingScreens(phone, visit) {
  const { t } = phone;
  await phone.setPhoneSetting('Notifications denied', true);
  await phone.signIn();
  await phone.importLink(buildPostUrl('Narrated'));
  await phone.waitForDraft();
  await phone.tap(t('editor.save'));
  await visit('recipe');
  await phone.tap(t('recipe.moreActions'));
  await visit('recipe-actions');
  await phone.tap(t('common.delete'));
  await visit('delete-dialog');
  await phone.tap(t('common.cancel'));
  await phone
    .getRow(new RegExp(t('timers.start', { duration: '.+' })))
    .last()
    .click();
  await visit('recipe-steps');
  await phone
    .getRow(t('timers.pillLabel', { status: '' }))
    .first()
    .click();
  await visit('timers');
  await closeSheet(phone);
  await phone.setPhoneSetting('Notifications denied', false);
  await phone.tap(t('cooking.start'));
  await visit('cook-mode');
  await phone.tap(t('recipe.ingredients'));
  await visit('checklist');
  await closeSheet(phone);
  await phone
    .getRow(new RegExp(`^${t('timers.step', { number: '.' })}$`))
    .last()
    .click();
  await phone.tap(t('timers.set'));
  await visit('timer-picker');
  await closeSheet(phone);
  await phone.tap(t('cooking.finish'));
  await visit('cook-finish');
}

async function tourDraftingScreens(phone, visit) {
  const { t } = phone;
  await phone.signIn();
  await phone.tap(t('create.actions.ingredients.title'));
  await phone.getField(t('pantry.heading')).fill('eggs, spinach, feta, half a red onion\n');
  await visit('ingredients');
  await phone.tap(t('common.back'));
  await phone.tap(t('create.actions.describe.title'));
  await phone.getField(t('describe.heading')).fill('A smoky beef chilli for a cold evening');
  await visit('describe');
  await phone.tap(t('create.submit'));
  await visit('writing');
  await phone.waitForDraft();
  await phone.tap(t('prompts.suggestions.vegetarian'));
  await phone.getText(t('editor.changes.removed')).first().waitFor();
  await visit('chat-edit');
  await phone.sendMessage('now a lemon cake');
  await phone.getButton(t('chat.keepDraft')).waitFor();
  await visit('keep-or-discard');
  await phone.tap(t('chat.keepDraft'));
  await phone.getRow(/lemon.*cake/i, phone.preview).click();
  await visit('details-form');
  await phone.tap(t('common.cancel'));
  await phone.getRow('flour', phone.preview).click();
  await visit('ingredient-form');
  await phone.tap(t('common.cancel'));
  await phone.getTab(t('recipe.steps')).click();
  await phone.getRow('flour', phone.preview).first().click();
  await visit('step-form');
}

async function tourCookbookScreens(phone, visit) {
  const { t } = phone;
  await signInToFullCookbook(phone);
  await phone
    .getRow(t('recipe.calories', { value: '' }))
    .first()
    .waitFor();
  await visit('my-recipes');
  await phone.tap(t('create.newRecipe'));
  await visit('create-sheet');
  await closeSheet(phone);
  await phone.setPhoneSetting('Airplane mode', true);
  await visit('offline');
  await phone.setPhoneSetting('Airplane mode', false);
  await phone.app.getByRole('searchbox').fill('durian');
  await visit('no-results');
  await phone.tap(t('settings.title'));
  await visit('settings');
  await phone.getRow(t('settings.language')).click();
  await visit('language-sheet');
  await closeSheet(phone);
  for (const screenName of ['voice', 'privacy']) {
    await phone.getRow(t(`${screenName}.title`)).click();
    await visit(screenName);
    await phone.tap(t('common.back'));
  }
  await phone.getRow(t('about.title')).click();
  await visit('about');
  await phone.getRow('Nunito').click();
  await visit('license');
  await closeSheet(phone);
  await phone.tap(t('common.back'));
  await phone.getRow('Sample').click();
  await visit('account-form');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('account.delete'));
  await visit('delete-account');
}

/** Together these reach every screen and sheet. Each starts at Sign-in and calls `visit(name)` on the way. */
export const TOURS = {
  guest: tourGuestScreens,
  import: tourImportScreens,
  cooking: tourCookingScreens,
  drafting: tourDraftingScreens,
  cookbook: tourCookbookScreens,
};
