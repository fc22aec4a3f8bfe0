import { waitUntil } from '../../imports/support/import-api.ts';

export function waitForEmptyQueue(server) {
  return waitUntil(async () => {
    const queueEntries = await server.runSql`select 1 from graphile_worker.jobs`;
    return queueEntries.length === 0;
  });
}
