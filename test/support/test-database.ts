import { randomBytes } from 'node:crypto';

import {
  buildDatabaseUrl,
  createDatabaseIfMissing,
  dropDatabase,
} from '../../dev/server/local-database.ts';

/** Creates a throw-away database on the server at `DATABASE_URL`, or on the local one. */
export async function createTestDatabase() {
  const name = `tamarindo_test_${randomBytes(6).toString('hex')}`;
  const url = buildDatabaseUrl(process.env.DATABASE_URL, name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
