import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Timer, useRemainingSeconds } from '@/entities/timer';
import { formatClock } from '@/shared/i18n';
import { Pill } from '@/shared/kit';

import { openTimersSheet } from './timers-sheet';

const STATE_STYLES = {
  running: { tone: 'solid', icon: 'timer-outline' },
  paused: { tone: 'tinted', icon: 'pause' },
  done: { tone: 'success', icon: 'alarm' },
} as const;

/** Shows a timer's time left, and opens the Timers sheet. */
export function CountdownPill({
  timer,
  otherCount = 0,
}: {
  timer: Timer;
  otherCount?: number;
}): ReactNode {
  const { t } = useTranslation();
  const remainingSec = useRemainingSeconds(timer);
  const status = timer.state === 'done' ? t('timers.done') : formatClock(remainingSec);
  return (
    <Pill
      {...STATE_STYLES[timer.state]}
      tabularDigits
      label={otherCount > 0 ? `${status} +${otherCount}` : status}
      aria-label={t('timers.pillLabel', { status })}
      onPress={openTimersSheet}
    />
  );
}
