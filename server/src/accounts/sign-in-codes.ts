import { hash, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH } from '@tamarindo/core';
import { and, eq, gt, lt, lte } from 'drizzle-orm';

import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { checkRateLimit, consumeRateLimit, refundRateLimit } from '../rate-limits/rate-limits.ts';
import { composeSignInMail } from './sign-in-mail.ts';
import { signInCodes } from './tables.ts';

const HOUR_SEC = 60 * 60;
const DAY_SEC = 24 * HOUR_SEC;

interface CodeRequest {
  email: string;
  locale: string;
  clientNetwork: string;
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function hashCode(code: string, salt: string): string {
  return hash('sha256', salt + code);
}

/** Mails a new code. It replaces the address's previous code only once the mail is accepted. */
export async function sendSignInCode(
  { database, limits, services, logger }: ServerContext,
  { email, locale, clientNetwork }: CodeRequest,
): Promise<void> {
  const addressLimit = {
    name: 'codes per hour for an address',
    subject: email,
    maxCount: limits.codesPerAddressPerHour,
    windowSec: HOUR_SEC,
  };
  await consumeRateLimit(database, {
    name: 'codes per hour for a client',
    subject: clientNetwork,
    maxCount: limits.codesPerClientPerHour,
    windowSec: HOUR_SEC,
  });
  await consumeRateLimit(database, addressLimit);

  const code = generateCode();
  try {
    await services.mailer.send({ to: email, ...composeSignInMail(code, locale) });
  } catch (error) {
    logger.error({ err: error }, 'Could not send a sign-in code');
    await refundRateLimit(database, addressLimit);
    throw new ApiError('mail_unavailable', 'The mail server did not accept the message');
  }

  const salt = randomUUID();
  const expiresAt = new Date(Date.now() + limits.codeLifetimeSec * 1000);
  const row = { email, locale, salt, codeHash: hashCode(code, salt), attemptCount: 0, expiresAt };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row });
}

/** Uses up the code and returns the locale it was requested in, or null when it is not valid. */
export async function redeemSignInCode(
  { database, limits }: ServerContext,
  { email, code }: { email: string; code: string },
): Promise<{ locale: string } | null> {
  const matchesEmail = eq(signInCodes.email, email);
  const wrongCodeLimit = {
    name: 'wrong codes per day for an address',
    subject: email,
    maxCount: limits.wrongCodesPerAddressPerDay,
    windowSec: DAY_SEC,
  };

  return database.transaction(async (transaction) => {
    // The row lock makes concurrent attempts count one after another.
    const [row] = await transaction
      .select()
      .from(signInCodes)
      .where(
        and(
          matchesEmail,
          gt(signInCodes.expiresAt, new Date()),
          lt(signInCodes.attemptCount, limits.attemptsPerCode),
        ),
      )
      .for('update');
    await checkRateLimit(transaction, wrongCodeLimit);
    if (!row) return null;

    if (timingSafeEqual(Buffer.from(hashCode(code, row.salt)), Buffer.from(row.codeHash))) {
      await transaction.delete(signInCodes).where(matchesEmail);
      return { locale: row.locale };
    }
    await transaction
      .update(signInCodes)
      .set({ attemptCount: row.attemptCount + 1 })
      .where(matchesEmail);
    await consumeRateLimit(transaction, wrongCodeLimit);
    return null;
  });
}

export async function deleteExpiredCodes(database: Database): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, new Date()));
}
