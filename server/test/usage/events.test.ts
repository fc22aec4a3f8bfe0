import { afterAll, beforeEach, expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/test-server.ts';
import { buildEventBatch } from './support/event-batch.ts';

const server = await startTestServer({ environment: { ROLE: 'api' } });
let client;

afterAll(() => server.close());
beforeEach(async () => {
  client = await server.signIn();
});

function listStoredEvents() {
  return server.runSql`select * from usage_events where owner_id = ${client.user.id} order by id`;
}

it('stores each event with the platform and the app version', async () => {
  await client.post('/events', buildEventBatch([{ name: 'app_opened' }, { name: 'recipe_saved' }]));
  expect(await listStoredEvents()).toMatchObject([
    { name: 'app_opened', platform: 'ios', app_version: '1.0.0' },
    { name: 'recipe_saved', platform: 'ios', app_version: '1.0.0' },
  ]);
});

it("stores a crash without the error's message", async () => {
  const crash = { errorName: 'TypeError', stack: 'at render' };
  await client.post(
    '/events',
    buildEventBatch([{ name: 'app_crashed', crash: { ...crash, message: 'rice' } }]),
  );
  const [storedEvent] = await listStoredEvents();
  expect(storedEvent.crash).toEqual(crash);
});

it('refuses an event name that is not in the list', async () => {
  expect((await client.post('/events', buildEventBatch([{ name: 'Steamed rice' }]))).status).toBe(
    400,
  );
});

it('accepts an empty batch', async () => {
  expect((await client.post('/events', buildEventBatch([]))).status).toBe(204);
});

it('accepts and drops events while the usage switch is off', async () => {
  await client.patch('/me', { sharesUsage: false });
  expect((await client.post('/events', buildEventBatch())).status).toBe(204);
  expect(await listStoredEvents()).toEqual([]);
});

it('stores events again once the usage switch is back on', async () => {
  await client.patch('/me', { sharesUsage: false });
  await client.patch('/me', { sharesUsage: true });
  await client.post('/events', buildEventBatch());
  expect(await listStoredEvents()).toHaveLength(1);
});
