import { DateTime } from 'luxon';

/** Without a minimum, naming the zone nearest to midnight would reset the count every hour. */
const MIN_RESET_INTERVAL_MS = 12 * 60 * 60 * 1000;

/** Returns the next midnight in `timeZone`, but no sooner than 12 hours after `previousResetAt`. */
export function calculateResetTime(now: Date, timeZone: string, previousResetAt?: Date): Date {
  // A clock change can skip or repeat midnight on either day, so both days are truncated.
  const today = DateTime.fromJSDate(now, { zone: timeZone }).startOf('day');
  const midnight = today.plus({ days: 1 }).startOf('day');
  const earliestResetMs = previousResetAt ? previousResetAt.getTime() + MIN_RESET_INTERVAL_MS : 0;
  return new Date(Math.max(midnight.toMillis(), earliestResetMs));
}
