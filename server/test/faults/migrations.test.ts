import { expect, it, onTestFinished } from 'vitest';

import { createTestDatabase } from '../../../test/support/test-database.ts';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import { createPool } from '../../src/database/database.ts';
import { applyMigrations } from '../../src/database/migrations.ts';
import { createLogger } from '../../src/logger.ts';

it('applies each migration once when three servers migrate an empty database together', async () => {
  const logger = createLogger('silent');
  const database = await createTestDatabase();
  const pool = createPool(database.url, logger);
  onTestFinished(() => pool.end().then(database.drop));

  await Promise.all([1, 2, 3].map(() => applyMigrations(database.url, logger)));

  const { rows } = await pool.query('select hash from drizzle.__drizzle_migrations');
  expect(rows).toHaveLength(journal.entries.length);
});
