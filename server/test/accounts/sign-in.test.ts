import { LANGUAGES } from '@tamarindo/core';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { findLatestCode, generateEmail } from '../../../test/support/api-client.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { SIGN_IN_MAIL_TEXTS } from '../../src/accounts/sign-in-mail-texts.ts';

const server = await startTestServer({ environment: { ROLE: 'api' } });
let email;

afterAll(() => server.close());
beforeEach(() => {
  email = generateEmail();
});

async function requestCode(fields = {}) {
  await server.guest.post('/auth/code', { email, ...fields });
  return findLatestCode(server.inbox, email);
}

function submitCode(code) {
  return server.guest.post('/auth/session', { email, code });
}

async function sendConcurrently(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, sendRequest));
  return responses.map(({ status }) => status).sort();
}

function submitWrongCodes(code, attemptCount) {
  const wrongCode = code.replace(/^\d/, (digit) => (Number(digit) + 1) % 10);
  return sendConcurrently(attemptCount, () => submitCode(wrongCode));
}

function advanceClock(durationSec) {
  vi.setSystemTime(Date.now() + durationSec * 1000);
  onTestFinished(() => vi.useRealTimers());
}

describe('a code', () => {
  it('has six random digits', async () => {
    const codes = [await requestCode(), await requestCode(), await requestCode()];
    expect(codes).toEqual(Array(3).fill(expect.stringMatching(/^\d{6}$/)));
    expect(new Set(codes).size).toBeGreaterThan(1);
  });

  it('is stored as a hash', async () => {
    const code = await requestCode();
    const [row] = await server.runSql`select * from sign_in_codes where email = ${email}`;
    expect(row.code_hash).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.values(row)).not.toContain(code);
  });

  it.each([
    [540, 200],
    [601, 401],
  ])('submitted after %i s gets a %i', async (delaySec, expectedStatus) => {
    const code = await requestCode();
    advanceClock(delaySec);
    expect((await submitCode(code)).status).toBe(expectedStatus);
  });

  it('works once when it is submitted concurrently', async () => {
    const code = await requestCode();
    expect(await sendConcurrently(4, () => submitCode(code))).toEqual([200, 401, 401, 401]);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('submitted after %i wrong attempts gets a %i', async (attemptCount, expectedStatus) => {
    const code = await requestCode();
    await submitWrongCodes(code, attemptCount);
    expect((await submitCode(code)).status).toBe(expectedStatus);
  });

  it('is compared with only five of 30 concurrent attempts', async () => {
    await submitWrongCodes(await requestCode(), 30);
    const counters = await server.runSql`
      select count from rate_counters
      where name like 'wrong codes%' and subject_hash = encode(sha256(${email}), 'hex')`;
    expect(counters).toEqual([{ count: 5 }]);
  });

  it('is replaced by the next code', async () => {
    const firstCode = await requestCode();
    await requestCode();
    expect((await submitCode(firstCode)).body.code).toBe('invalid_code');
  });

  it('does not work for another address', async () => {
    const code = await requestCode();
    email = generateEmail();
    expect((await submitCode(code)).body.code).toBe('invalid_code');
  });

  it('may be pasted with spaces', async () => {
    const code = await requestCode();
    expect((await submitCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status).toBe(200);
  });
});

describe('an address', () => {
  it('gets 204 whether or not it has an account', async () => {
    const { user } = await server.signIn();
    expect((await server.guest.post('/auth/code', { email: user.email })).status).toBe(204);
    expect((await server.guest.post('/auth/code', { email })).status).toBe(204);
  });

  it('gets an account in the requested locale at its first sign-in', async () => {
    const { body } = await submitCode(await requestCode({ locale: 'de-AT' }));
    expect(body).toMatchObject({ isNewUser: true, user: { email, locale: 'de-AT' } });
  });

  it('reaches the same account in any letter case and with spaces', async () => {
    const { user } = await server.signIn(email);
    const code = await requestCode({ email: ` ${email.toUpperCase()} ` });
    const { body } = await server.guest.post('/auth/session', {
      email: email.replace('@', ' @ '),
      code,
    });
    expect(body).toMatchObject({ isNewUser: false, user });
  });

  it.each(['cook', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'such as %j is refused',
    async (invalidEmail) => {
      expect((await server.guest.post('/auth/code', { email: invalidEmail })).status).toBe(400);
    },
  );

  it('gets five codes an hour, also from concurrent requests', async () => {
    const statuses = await sendConcurrently(7, () => server.guest.post('/auth/code', { email }));
    expect(statuses).toEqual([204, 204, 204, 204, 204, 429, 429]);
    expect(server.inbox.mails.filter((mail) => mail.to === email)).toHaveLength(5);
  });

  it('gets codes again after an hour', async () => {
    await sendConcurrently(6, () => server.guest.post('/auth/code', { email }));
    await server.runSql`update rate_counters set reset_at = reset_at - interval '1 hour'`;
    expect((await server.guest.post('/auth/code', { email })).status).toBe(204);
  });

  it.each([
    ['23 hours', 429],
    ['24 hours', 200],
  ])(
    'with 20 wrong attempts gets, %s later, a %i for the right code',
    async (delay, expectedStatus) => {
      for (let codeCount = 0; codeCount < 4; codeCount++) {
        await submitWrongCodes(await requestCode(), 5);
      }
      await server.runSql`update rate_counters set reset_at = reset_at - ${delay}::interval`;
      expect((await submitCode(await requestCode())).status).toBe(expectedStatus);
    },
  );
});

describe('the mail', () => {
  it.each([
    ...LANGUAGES.map((language) => [language, language]),
    ['pt-BR', 'pt'],
    ['sv', 'en'],
    [undefined, 'en'],
  ])('for the locale %s is in %s', async (locale, language) => {
    const code = await requestCode({ locale });
    const { subject, html } = server.inbox.mails.at(-1);
    expect(subject).toBe(SIGN_IN_MAIL_TEXTS[language].subject);
    expect(html).toContain(SIGN_IN_MAIL_TEXTS[language].instruction);
    expect(html).toContain(`lang="${language}"`);
    expect(html).toContain(`>${code}<`);
  });
});
