import type { Step } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sortByUrgency, useTimers } from '@/entities/timer';
import { useIsShortScreen } from '@/shared/design';
import { Pill } from '@/shared/kit';
import { AlertBanner, openTimersSheet, TimerCard } from '@/widgets/timers';

/** The most urgent timers. That of `currentStep` is left out, as the step shows it itself. */
export function CookTimers({
  recipeId,
  currentStep,
}: {
  recipeId: string;
  currentStep: Step | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const allTimers = useTimers();
  const maxCardCount = useIsShortScreen() ? 1 : 2;
  if (allTimers.length === 0) return null;

  const timers = allTimers.filter(
    (timer) => timer.recipeId !== recipeId || timer.stepId !== currentStep?.id,
  );
  const urgentTimers = sortByUrgency(timers).slice(0, maxCardCount);
  return (
    <>
      <AlertBanner />
      {/* In the order that they were started, so that a pause moves no button under the finger. */}
      {timers
        .filter((timer) => urgentTimers.includes(timer))
        .map((timer) => (
          <TimerCard key={timer.id} timer={timer} compact />
        ))}
      {timers.length > maxCardCount && (
        <Pill
          tone="muted"
          icon="timer-outline"
          label={t('timers.showAll', { total: allTimers.length })}
          onPress={openTimersSheet}
        />
      )}
    </>
  );
}
