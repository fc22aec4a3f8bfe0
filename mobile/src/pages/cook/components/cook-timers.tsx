import type { Step } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sortByUrgency, useTimers } from '@/entities/timer';
import { useIsShortScreen } from '@/shared/design';
import { Pill } from '@/shared/kit';
import { AlertBanner, openTimersSheet, TimerCard } from '@/widgets/timers';

/** The timer of `currentStep` and the most urgent others, fixed below the step. */
export function CookTimers({
  recipeId,
  currentStep,
}: {
  recipeId: string;
  currentStep: Step | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const timers = useTimers();
  const maxCardCount = useIsShortScreen() ? 1 : 2;
  if (timers.length === 0) return null;

  const stepTimers = timers.filter(
    (timer) => timer.recipeId === recipeId && timer.stepId === currentStep?.id,
  );
  const visibleTimers = [...new Set([...stepTimers, ...sortByUrgency(timers)])].slice(
    0,
    maxCardCount,
  );
  return (
    <>
      <AlertBanner />
      {/* In the order that they were started, so that a pause moves no button under the finger. */}
      {timers
        .filter((timer) => visibleTimers.includes(timer))
        .map((timer) => (
          <TimerCard key={timer.id} timer={timer} compact={!stepTimers.includes(timer)} />
        ))}
      {timers.length > maxCardCount && (
        <Pill
          tone="muted"
          icon="timer-outline"
          label={t('timers.showAll', { total: timers.length })}
          onPress={openTimersSheet}
        />
      )}
    </>
  );
}
