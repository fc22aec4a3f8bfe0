import i18next, { type TFunction } from 'i18next';
import { DateTime, Duration } from 'luxon';

/** Returns one text for each unit, as in ["1 h", "5 min"]. */
export function formatDurationParts(totalSec: number, t: TFunction): string[] {
  const { hours, minutes, seconds } = Duration.fromObject({ seconds: totalSec }).shiftTo(
    'hours',
    'minutes',
    'seconds',
  );
  const parts = [
    hours > 0 && t('time.hours', { value: hours }),
    (minutes > 0 || totalSec === 0) && t('time.minutes', { value: minutes }),
    seconds > 0 && t('time.seconds', { value: seconds }),
  ];
  return parts.filter((part) => part !== false);
}

/** Formats as "45 s", "8 min", "1 min 30 s" or "1 h 5 min". */
export function formatDuration(totalSec: number, t: TFunction): string {
  return formatDurationParts(totalSec, t).join(t('time.separator'));
}

/** Formats as "0:04", "12:40" or "1:30:00". */
export function formatClock(totalSec: number): string {
  const duration = Duration.fromObject({ seconds: Math.floor(totalSec) }, { locale: 'en' });
  return duration.toFormat(duration.as('hours') >= 1 ? 'h:mm:ss' : 'm:ss');
}

/** Says when a limit resets, which is always within a day. */
export function formatResetTime(resetAt: string, t: TFunction): string {
  const resetTime = DateTime.fromISO(resetAt, { locale: i18next.language });
  const time = resetTime.toLocaleString(DateTime.TIME_SIMPLE);
  return t(resetTime.hasSame(DateTime.now(), 'day') ? 'time.resetsToday' : 'time.resetsTomorrow', {
    time,
  });
}
