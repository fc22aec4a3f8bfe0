import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATEs: connection, resources, shutdown, read-only after a failover, idle transaction ended. */
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57P|25006|25P03)/;
const FOREIGN_KEY_VIOLATION_STATE = '23503';

/** Whether a query failed because of the database's state, so that a later retry can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  // Any other cause comes from the socket or a timeout: PostgreSQL did not answer.
  if (!(error.cause instanceof pg.DatabaseError)) return true;
  return UNAVAILABLE_STATE_PATTERN.test(error.cause.code ?? '');
}

/** Whether an insert failed because the row's owner was deleted during the request. */
export function isOwnerMissing(error: Error): boolean {
  if (!(error.cause instanceof pg.DatabaseError)) return false;
  const { code, constraint = '' } = error.cause;
  return code === FOREIGN_KEY_VIOLATION_STATE && constraint.endsWith('_owner_id_users_id_fk');
}
