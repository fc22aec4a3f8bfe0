import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { findLatestCode, generateEmail } from '../../../test/support/api-client.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createLogger } from '../../src/logger.ts';

const CLOSED_PORT = 1;

const server = await startTestServer({ environment: { ROLE: 'api' } });
const refusingServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, callback) => callback(new Error(`<${address}> is unknown`)),
});
await once(refusingServer.listen(0, '127.0.0.1'), 'listening');

afterAll(() => Promise.all([server.close(), refusingServer.close()]));

describe.each([
  ['is down', CLOSED_PORT],
  ['refuses the recipient', refusingServer.server.address().port],
])('when the SMTP server %s', async (_name, smtpPort) => {
  const write = vi.fn();
  const failingPeer = await server.startPeer({
    environment: { ROLE: 'api', SMTP_URL: `smtp://127.0.0.1:${smtpPort}` },
    logger: createLogger('error', { write }),
  });
  const requestCode = (email) => failingPeer.guest.post('/auth/code', { email });

  afterAll(() => failingPeer.close());

  it('a code request answers 503', async () => {
    expect(await requestCode(generateEmail())).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });
  });

  it('the previous code stays valid', async () => {
    const email = generateEmail();
    await server.guest.post('/auth/code', { email });
    await requestCode(email);
    const code = findLatestCode(server.inbox, email);
    expect((await server.guest.post('/auth/session', { email, code })).status).toBe(200);
  });

  it("failed requests do not use up the address's codes", async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));
    expect((await server.guest.post('/auth/code', { email })).status).toBe(204);
  });

  it('the log holds the failure without the address', async () => {
    await requestCode(generateEmail());
    expect(write.mock.calls.join('')).toContain('SMTP failed');
    expect(write.mock.calls.join('')).not.toContain('@example.com');
  });
});
