import { z } from 'zod';

import { createPersistedStore } from '@/shared/storage';

const CODE_LIFETIME_MS = 10 * 60 * 1000;

/** The phone may end the app while the user reads the code in their mail. */
export const codeRequestStore = createPersistedStore(
  'code-request',
  z.object({ email: z.string(), sentAt: z.number() }),
  { email: '', sentAt: 0 },
);

/** Returns the address whose sign-in code is still valid, or "". */
export function getAwaitedEmail(): string {
  const { email, sentAt } = codeRequestStore.getState();
  return Date.now() - sentAt < CODE_LIFETIME_MS ? email : '';
}

export function setAwaitedEmail(email: string): void {
  void codeRequestStore.update({ email, sentAt: Date.now() });
}
