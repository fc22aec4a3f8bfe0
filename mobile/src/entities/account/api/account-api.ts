import {
  type SessionResponse,
  sessionResponseSchema,
  type User,
  userSchema,
  type UserUpdate,
} from '@tamarindo/core';
import { z } from 'zod';

import { getApi } from '@/shared/api';

/** Signing out must not wait long on a connection that hangs. */
const SIGN_OUT_TIMEOUT_MS = 3000;

export async function requestSignInCode(email: string, locale: string): Promise<void> {
  await getApi().sendRequest('/auth/code', z.null(), { method: 'POST', data: { email, locale } });
}

export function createSession(email: string, code: string): Promise<SessionResponse> {
  return getApi().sendRequest('/auth/session', sessionResponseSchema, {
    method: 'POST',
    data: { email, code },
  });
}

export async function deleteSession(): Promise<void> {
  await getApi().sendRequest('/auth/session', z.null(), {
    method: 'DELETE',
    timeout: SIGN_OUT_TIMEOUT_MS,
  });
}

export function fetchAccount(): Promise<User> {
  return getApi().sendRequest('/me', userSchema);
}

export function updateAccount(update: UserUpdate): Promise<User> {
  return getApi().sendRequest('/me', userSchema, { method: 'PATCH', data: update });
}

export async function deleteAccount(): Promise<void> {
  await getApi().sendRequest('/me', z.null(), { method: 'DELETE' });
}
