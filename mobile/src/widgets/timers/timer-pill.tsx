import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sortByUrgency, useTimers } from '@/entities/timer';
import { useIsNarrowScreen } from '@/shared/design';
import { IconButton } from '@/shared/kit';

import { CountdownPill } from './countdown-pill';
import { openTimersSheet } from './timers-sheet';

/** Shows the timer that needs attention first, if any. A narrow header gets only its icon. */
export function TimerPill(): ReactNode {
  const { t } = useTranslation();
  const [timer, ...otherTimers] = sortByUrgency(useTimers());
  const isNarrow = useIsNarrowScreen();
  if (!timer) return null;
  if (!isNarrow) return <CountdownPill timer={timer} otherCount={otherTimers.length} />;
  return (
    <IconButton
      icon={timer.state === 'done' ? 'alarm' : 'timer-outline'}
      color="onAccent"
      background="accent"
      label={t('timers.title')}
      onPress={openTimersSheet}
    />
  );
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
