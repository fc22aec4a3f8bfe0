import { randomUUID } from 'node:crypto';

import { buildRecipe } from '../support/recipe-builder.ts';
import { expect, test } from './support/fixtures.ts';

async function startCooking(phone) {
  await phone.getRow('Steamed rice').click();
  await phone.tap('Start cooking');
}

test('a step shows its share of an ingredient at the chosen servings', async ({
  phone,
  signInWithRecipes,
}) => {
  const ingredientId = randomUUID();
  await signInWithRecipes(
    buildRecipe({
      ingredients: [{ id: ingredientId, name: 'butter', quantity: 40, unit: 'g' }],
      steps: [{ text: 'Melt half of the butter.', ingredients: [{ ingredientId, share: 0.5 }] }],
    }),
  );
  await phone.getRow('Steamed rice').click();
  await phone.tap('More servings');

  await phone.tap('Start cooking');

  await phone.getHeading('Step 1 of 1').waitFor();
  await expect(phone.getText('30 g butter')).toBeVisible();
});

test('a swipe turns to the next step', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(buildRecipe());
  await startCooking(phone);
  await phone.getHeading('Step 1 of 2').waitFor();

  await phone.page.mouse.move(330, 500);
  await phone.page.mouse.down();
  await phone.page.mouse.move(60, 500, { steps: 10 });
  await phone.page.mouse.up();

  await expect(phone.getHeading('Step 2 of 2')).toBeVisible();
});

test('the current step is remembered across a restart', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(buildRecipe());
  await startCooking(phone);
  await phone.tap('Next');
  await phone.getHeading('Step 2 of 2').waitFor();
  await phone.restart();

  await phone.getRow('Steamed rice').click();
  await phone.tap('Continue cooking');

  await expect(phone.getHeading('Step 2 of 2')).toBeVisible();
});

test('a step without a duration takes one from the picker', async ({
  phone,
  signInWithRecipes,
}) => {
  await signInWithRecipes(buildRecipe());
  await startCooking(phone);

  await phone.tap('Set a timer');
  await phone.tap('1 h 30 min');
  await phone.tap('Start 1 h 30 min timer');

  await expect(phone.app.getByRole('timer')).toHaveText(/1:(30:00|29:\d\d)/);
});

test('the eleventh timer is refused with a message', async ({ phone, signInWithRecipes }) => {
  await signInWithRecipes(
    buildRecipe({ steps: Array.from({ length: 11 }, () => ({ text: 'Stir.', durationSec: 600 })) }),
  );
  await phone.getRow('Steamed rice').click();

  for (let count = 0; count < 11; count += 1) {
    await phone.getButton('Start 10 min timer').first().click();
  }

  await expect(phone.app.getByRole('alert')).toContainText('Up to 10 timers');
});

test('a timer rings in the app, and its notification opens its step', async ({
  phone,
  signInWithRecipes,
}) => {
  await signInWithRecipes(
    buildRecipe({ steps: [{ text: 'Rinse.' }, { text: 'Toast.', durationSec: 2 }] }),
  );
  await phone.getRow('Steamed rice').click();
  await phone.tap('Start 2 s timer');
  await expect(phone.app.getByRole('alert')).toContainText('Time is up: Step 2');

  await phone.tap('Time is up: Steamed rice', phone.panel);

  await expect(phone.getHeading('Step 2 of 2')).toBeVisible();
});
