import { waitUntil } from '../../imports/support/import-api.ts';

/** Waits until `queryCount` statements wait for a lock in the database of `server`. */
export function waitForBlockedQueries(server, queryCount) {
  return waitUntil(async () => {
    const rows = await server.runSql`
      select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    return rows.length >= queryCount;
  });
}
