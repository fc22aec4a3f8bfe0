import type { Recipe, Step } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { startStepTimer, type Timer, useTimers } from '@/entities/timer';
import { formatDuration } from '@/shared/i18n';
import { Pill } from '@/shared/kit';

import { CountdownPill } from './countdown-pill';

export function useTimerForStep(recipe: Recipe, step: Step): Timer | undefined {
  return useTimers().find(({ recipeId, stepId }) => recipeId === recipe.id && stepId === step.id);
}

/** Starts the step's timer, and then shows its countdown. */
export function StepTimerPill({ recipe, step }: { recipe: Recipe; step: Step }): ReactNode {
  const { t } = useTranslation();
  const timer = useTimerForStep(recipe, step);
  const { durationSec } = step;
  if (timer) return <CountdownPill timer={timer} />;
  if (durationSec === null) return null;

  const duration = formatDuration(durationSec, t);
  return (
    <Pill
      tone="tinted"
      icon="timer-outline"
      haptic="medium"
      label={duration}
      aria-label={t('timers.start', { duration })}
      onPress={() => startStepTimer(recipe, step, durationSec)}
    />
  );
}
