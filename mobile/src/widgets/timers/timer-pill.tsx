import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sortByUrgency, useTimers } from '@/entities/timer';
import { IconButton } from '@/shared/kit';

import { CountdownPill } from './countdown-pill';
import { openTimersSheet } from './timers-sheet';

/** Shows the timer that needs attention first, and nothing when there is none. */
export function TimerPill(): ReactNode {
  const [timer, ...otherTimers] = sortByUrgency(useTimers());
  return timer && <CountdownPill timer={timer} otherCount={otherTimers.length} />;
}

/** Like `TimerPill`, with a plain button in its place when there is no timer. */
export function TimersButton(): ReactNode {
  const { t } = useTranslation();
  if (useTimers().length > 0) return <TimerPill />;
  return (
    <IconButton
      icon="timer-outline"
      background="raised"
      label={t('timers.title')}
      onPress={openTimersSheet}
    />
  );
}
