import { LIMITS, type Recipe, type Step } from '@tamarindo/core';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useStore } from 'zustand';

import { trackEvent } from '@/entities/usage';
import { getDeviceServices } from '@/modules/device-services';
import { showErrorToast, showToast } from '@/shared/kit';

import { refreshAlertStatus } from '../hooks/use-alert-status';
import { buildAlertLabel } from '../model/alert-label';
import type { Timer } from '../model/timer';
import { TimerController } from './timer-controller';

export const timerController = new TimerController({
  getAlerts: () => getDeviceServices().timerAlerts,
  buildLabel: (timer) => buildAlertLabel(timer, t),
  getTime: () => Date.now(),
});

export function useTimers(): Timer[] {
  return useStore(timerController.store, (state) => state.timers);
}

function showLimitToast(): void {
  showToast(t('timers.limitReached', { limit: LIMITS.activeTimerCount }), 'timer-outline');
}

async function requestPermissionIfUndetermined(): Promise<void> {
  const { timerAlerts } = getDeviceServices();
  if ((await timerAlerts.getPermission()) === 'undetermined') {
    await timerAlerts.requestPermission();
    await timerController.rescheduleAlerts();
  }
}

export function requestAlertPermission(): void {
  requestPermissionIfUndetermined().catch(showErrorToast).finally(refreshAlertStatus);
}

/** The timer runs at once; it does not wait for the answer to the permission request. */
export function startStepTimer(recipe: Recipe, step: Step, durationSec: number): void {
  timerController
    .start({
      id: randomUUID(),
      recipeId: recipe.id,
      recipeTitle: recipe.title,
      stepId: step.id,
      stepNumber: recipe.steps.indexOf(step) + 1,
      label: step.label,
      durationSec,
    })
    .then((isStarted) => (isStarted ? trackEvent('timer_started') : showLimitToast()))
    .catch(showErrorToast);
  requestAlertPermission();
}

export function addMinuteToTimer(timerId: string): void {
  timerController
    .extend(timerId, 60)
    .then((isExtended) => {
      if (!isExtended) showLimitToast();
    })
    .catch(showErrorToast);
}
