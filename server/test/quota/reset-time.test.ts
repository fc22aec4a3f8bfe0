import { expect, it } from 'vitest';

import { calculateResetTime } from '../../src/quota/reset-time.ts';

it.each([
  ['a half-hour offset', 'Asia/Kolkata', '2027-01-08T23:59+05:30', '2027-01-09T00:00+05:30'],
  ['a request at midnight', 'Asia/Tokyo', '2027-01-08T00:00+09:00', '2027-01-09T00:00+09:00'],
  ['a 23-hour day', 'Europe/Berlin', '2026-03-29T00:30+01:00', '2026-03-30T00:00+02:00'],
  ['a 25-hour day', 'America/New_York', '2025-11-02T00:30-04:00', '2025-11-03T00:00-05:00'],
  ['a skipped midnight', 'America/Santiago', '2024-09-07T12:00-04:00', '2024-09-08T01:00-03:00'],
  ['a day from 01:00', 'America/Santiago', '2024-09-08T12:00-03:00', '2024-09-09T00:00-03:00'],
  ['a repeated midnight', 'America/Havana', '2024-11-02T12:00-04:00', '2024-11-03T00:00-04:00'],
  ['a skipped last hour', 'America/Nuuk', '2024-03-29T23:30-02:00', '2024-03-30T00:00-02:00'],
])('resets when the next local day starts, given %s in %s', (_name, timeZone, now, expected) => {
  expect(calculateResetTime(new Date(now), timeZone)).toEqual(new Date(expected));
});

it('keeps 12 hours between two resets when the time zone changes', () => {
  const previousResetAt = new Date('2027-01-08T00:00Z');
  const resetAt = calculateResetTime(
    new Date('2027-01-08T00:05Z'),
    'Atlantic/Azores',
    previousResetAt,
  );
  expect(resetAt).toEqual(new Date('2027-01-08T12:00Z'));
});
