import type { Step } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { sortByUrgency, useTimers } from '@/entities/timer';
import { useFontScale, useIsShortScreen } from '@/shared/design';
import { Pill } from '@/shared/kit';
import { AlertBanner, CountdownPill, openTimersSheet, TimerCard } from '@/widgets/timers';

/** The screen height that a step and a timer card need together at the default text size. */
const MIN_HEIGHT_FOR_CARD = 400;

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
  const hasRoomForCard = useWindowDimensions().height >= MIN_HEIGHT_FOR_CARD * useFontScale();

  const stepTimers = timers.filter(
    (timer) => timer.recipeId === recipeId && timer.stepId === currentStep?.id,
  );
  const visibleTimers = [...new Set([...stepTimers, ...sortByUrgency(timers)])].slice(
    0,
    maxCardCount,
  );
  const [firstTimer] = visibleTimers;
  if (!firstTimer) return null;

  if (!hasRoomForCard) {
    return (
      <>
        <AlertBanner />
        <CountdownPill timer={firstTimer} otherCount={timers.length - 1} />
      </>
    );
  }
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
