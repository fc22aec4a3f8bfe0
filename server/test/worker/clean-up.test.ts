import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';

import { generateEmail } from '../../../test/support/api-client.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createPicture } from '../../src/imports/encode-picture.ts';
import { storePictures } from '../../src/pictures/pictures.ts';
import { waitForEmptyQueue, waitUntil } from '../support/waits.ts';
import { buildEventBatch } from '../usage/support/event-batch.ts';

const server = await startTestServer();

afterAll(() => server.close());

async function populateTables() {
  const client = await server.signIn();
  await client.post('/events', buildEventBatch());
  await server.guest.post('/auth/code', { email: generateEmail() });
  await storePictures(server.context.database, client.user.id, [createPicture(Buffer.from('x'))]);
}

async function runCleanUp() {
  await server.runSql`select graphile_worker.add_job('clean_up')`;
  await waitForEmptyQueue(server);
}

it('is scheduled by the worker', async () => {
  const schedule = await waitUntil(
    async () => (await server.runSql`select * from graphile_worker._private_known_crontabs`)[0],
  );
  expect(schedule.identifier).toBe('clean_up');
});

it.each([
  { table: 'sign_in_codes', column: 'expires_at', keptAge: '5 minutes', deletedAge: '11 minutes' },
  { table: 'sessions', column: 'last_used_at', keptAge: '179 days', deletedAge: '181 days' },
  { table: 'rate_counters', column: 'reset_at', keptAge: '50 minutes', deletedAge: '61 minutes' },
  { table: 'pictures', column: 'last_used_at', keptAge: '30 days', deletedAge: '32 days' },
  { table: 'usage_events', column: 'received_at', keptAge: '89 days', deletedAge: '91 days' },
])(
  'keeps $table for $keptAge, but not for $deletedAge',
  async ({ table, column, keptAge, deletedAge }) => {
    async function countRowsAfter(age) {
      const [tableName, columnName] = [sql.identifier(table), sql.identifier(column)];
      await populateTables();
      await server.runSql`update ${tableName} set ${columnName} = ${columnName} - ${age}::interval`;
      await runCleanUp();
      return (await server.runSql`select 1 from ${tableName}`).length;
    }

    expect(await countRowsAfter(keptAge)).toBeGreaterThan(0);
    expect(await countRowsAfter(deletedAge)).toBe(0);
  },
);
