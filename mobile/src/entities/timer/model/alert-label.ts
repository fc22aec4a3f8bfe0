import type { TFunction } from 'i18next';

import type { TimerAlertLabel } from '@/modules/timer-alerts/timer-alerts';
import { joinFacts } from '@/shared/i18n';
import { buildAppLink } from '@/shared/links/app-link';

import type { Timer } from './timer';

/** Formats as "Step 2 · Wilt the kale". */
export function formatTimerTitle(timer: Timer, t: TFunction): string {
  return joinFacts(t('timers.step', { number: timer.stepNumber }), timer.label);
}

export function buildAlertLabel(timer: Timer, t: TFunction): TimerAlertLabel {
  return {
    title: t('timers.finished', { title: timer.recipeTitle }),
    body: formatTimerTitle(timer, t),
    url: buildAppLink({ screen: 'cook', recipeId: timer.recipeId, stepId: timer.stepId }),
  };
}
