import { afterAll, afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createApiClient } from '../../../test/support/api-client.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { refundRequest } from '../../src/quota/quota.ts';
import { waitForBlockedQueries } from '../support/waits.ts';

const DAILY_LIMIT = 5;
const BERLIN = { 'x-timezone': 'Europe/Berlin' };
const TOKYO = { 'x-timezone': 'Asia/Tokyo' };
/** The end of a day of 23 hours. */
const BERLIN_MIDNIGHT = '2026-03-29T22:00:00.000Z';
/** Without a worker, every import stays queued and so stays counted. */
const SERVER_OPTIONS = {
  environment: { ROLE: 'api' },
  limits: { aiRequestsPerUserPerDay: DAILY_LIMIT },
};

const server = await startTestServer(SERVER_OPTIONS);
let client;

afterAll(() => server.close());
beforeEach(async () => {
  vi.setSystemTime('2026-03-29T00:30:00+01:00');
  await server.runSql`delete from rate_counters`;
  client = await server.signIn();
});
afterEach(() => vi.useRealTimers());

function sendAiRequest(sender = client, headers = BERLIN) {
  return sender.post(
    '/imports',
    { url: `https://www.instagram.com/reel/${crypto.randomUUID()}/` },
    headers,
  );
}

/** Sends `requestCount` concurrent requests from each of `senders`, and counts those that are accepted. */
async function countAcceptedRequests(senders, requestCount) {
  const requests = senders.flatMap((sender) =>
    Array.from({ length: requestCount }, () => sendAiRequest(sender)),
  );
  return (await Promise.all(requests)).filter(({ status }) => status === 200).length;
}

async function exhaustQuota() {
  expect(await countAcceptedRequests([client], DAILY_LIMIT)).toBe(DAILY_LIMIT);
}

async function getQuota(headers = BERLIN) {
  return (await client.get('/quota', headers)).body;
}

async function startPeer(environment = {}) {
  const peer = await server.startPeer({
    ...SERVER_OPTIONS,
    environment: { ROLE: 'api', ...environment },
  });
  onTestFinished(() => peer.close());
  return peer;
}

describe("a user's daily count", () => {
  it('refuses requests until local midnight, and names that time', async () => {
    await exhaustQuota();
    vi.setSystemTime(Date.parse(BERLIN_MIDNIGHT) - 1);
    expect(await sendAiRequest()).toMatchObject({
      status: 429,
      body: { code: 'daily_limit', resetAt: BERLIN_MIDNIGHT },
    });
  });

  it('starts again at local midnight', async () => {
    await exhaustQuota();
    vi.setSystemTime(BERLIN_MIDNIGHT);
    await sendAiRequest();
    expect(await getQuota()).toMatchObject({
      remaining: DAILY_LIMIT - 1,
      resetAt: '2026-03-30T22:00:00.000Z',
    });
  });

  it('is not reset by the midnight of a zone that the user changes to', async () => {
    await exhaustQuota();
    vi.setSystemTime('2026-03-30T00:30:00+09:00');
    expect((await sendAiRequest(client, TOKYO)).body).toMatchObject({
      code: 'daily_limit',
      resetAt: BERLIN_MIDNIGHT,
    });
  });

  it('follows the new zone from the next day on', async () => {
    await sendAiRequest();
    vi.setSystemTime(BERLIN_MIDNIGHT);
    expect((await getQuota(TOKYO)).resetAt).toBe('2026-03-30T15:00:00.000Z');
  });

  it('does not take its reset time from GET /quota', async () => {
    await getQuota(TOKYO);
    expect((await getQuota(BERLIN)).resetAt).toBe(BERLIN_MIDNIGHT);
  });

  it.each(['', 'Mars/Olympus', 'local'])('uses UTC for the zone %j', async (timeZone) => {
    expect((await getQuota({ 'x-timezone': timeZone })).resetAt).toBe('2026-03-29T00:00:00.000Z');
  });

  it('holds for concurrent requests to two servers', async () => {
    const peerClient = createApiClient((await startPeer()).url, client.token);
    expect(await countAcceptedRequests([client, peerClient], 8)).toBe(DAILY_LIMIT);
  });
});

describe('a refund', () => {
  function refundUnpaidRequest(database) {
    const refund = { userId: client.user.id, resetAt: BERLIN_MIDNIGHT, wasPaidCallMade: false };
    return refundRequest({ ...server.context, database }, refund);
  }

  it('is not overwritten by a concurrent request', async () => {
    await sendAiRequest();
    let pendingRequest;
    await server.context.database.transaction(async (transaction) => {
      await refundUnpaidRequest(transaction);
      pendingRequest = sendAiRequest();
      await waitForBlockedQueries(server, 1);
    });
    await pendingRequest;
    expect((await getQuota()).remaining).toBe(DAILY_LIMIT - 1);
  });

  it("of yesterday's request does not add to today's count", async () => {
    await sendAiRequest();
    vi.setSystemTime(BERLIN_MIDNIGHT);
    await sendAiRequest();
    await refundUnpaidRequest(server.context.database);
    expect((await getQuota()).remaining).toBe(DAILY_LIMIT - 1);
  });
});

describe('AI_DAILY_CAP', () => {
  async function signInWithCap(cap) {
    return (await startPeer({ AI_DAILY_CAP: String(cap) })).signIn();
  }

  it('holds for concurrent users of two servers', async () => {
    expect(await countAcceptedRequests([await signInWithCap(3), await signInWithCap(3)], 4)).toBe(
      3,
    );
  });

  it('refuses a request at no cost to the user', async () => {
    client = await signInWithCap(0);
    expect((await sendAiRequest()).body).toMatchObject({
      code: 'service_limit',
      resetAt: expect.any(String),
    });
    expect((await getQuota()).remaining).toBe(DAILY_LIMIT);
  });

  it('does not count a request that made no paid call', async () => {
    client = await signInWithCap(1);
    const { body: job } = await sendAiRequest();
    await client.delete(`/imports/${job.id}`);
    expect((await sendAiRequest()).status).toBe(200);
  });
});
