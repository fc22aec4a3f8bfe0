import { vi } from 'vitest';

export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 50_000, interval: 25 });
}

/** Waits until `queryCount` statements wait for a lock in the database of `server`. */
export function waitForBlockedQueries(server, queryCount) {
  return waitUntil(async () => {
    const rows = await server.runSql`
      select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    return rows.length >= queryCount;
  });
}

export function waitForEmptyQueue(server) {
  return waitUntil(async () => {
    const queueEntries = await server.runSql`select 1 from graphile_worker.jobs`;
    return queueEntries.length === 0;
  });
}
