import { expect, test as base } from '@playwright/test';

import { signInByMail } from '../../support/api-client.ts';
import { startPreviewStack } from '../../support/preview-stack.ts';
import { Phone } from './phone.ts';

export { expect };

export const test = base.extend({
  stack: [
    async ({}, use) => {
      const stack = await startPreviewStack();
      await use(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],

  /** Chromium logs each failed request as a console error. Tests that cause one opt in. */
  allowsFailedRequests: [false, { option: true }],

  /** The app at Sign-in. The test fails if the app logs an error. */
  phone: async ({ page, context, stack, allowsFailedRequests }, use) => {
    const errors = [];
    context.on('weberror', (webError) => errors.push(webError.error().stack));
    context.on('console', (message) => {
      const isAllowed =
        allowsFailedRequests && message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isAllowed) errors.push(message.text());
    });
    const phone = new Phone(page, stack);
    await phone.open();
    await use(phone);
    expect(errors).toEqual([]);
  },

  /** An API client for a new account. */
  account: ({ stack }, use) => signInByMail(stack.config.apiUrl, stack.inbox).then(use),

  /** Stores `recipes` in `account`, and signs the phone in to it. */
  signInWithRecipes: ({ phone, account }, use) =>
    use(async (...recipes) => {
      for (const recipe of recipes) await account.put(`/recipes/${recipe.id}`, recipe);
      await phone.signIn(account.user.email);
    }),
});
