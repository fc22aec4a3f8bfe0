import type { Recipe, Step } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecipeCover, StepAmounts } from '@/entities/recipe';
import { startStepTimer, useTimers } from '@/entities/timer';
import { RADIUS, useDeviceSize, useIsShortScreen } from '@/shared/design';
import { formatDuration } from '@/shared/i18n';
import { Button, Text, useAnnouncement, useDisclosure } from '@/shared/kit';
import { useTimerForStep } from '@/widgets/timers';

import { DurationPicker } from './duration-picker';

function StepTimerControl({ recipe, step }: { recipe: Recipe; step: Step }): ReactNode {
  const { t } = useTranslation();
  const timer = useTimerForStep(recipe, step);
  const picker = useDisclosure();
  const { durationSec } = step;
  const startTimer = (seconds: number): void => startStepTimer(recipe, step, seconds);

  return (
    <>
      {!timer && (
        <Button
          tone={durationSec ? 'tinted' : 'secondary'}
          icon="timer-outline"
          haptic="medium"
          label={
            durationSec
              ? t('timers.start', { duration: formatDuration(durationSec, t) })
              : t('timers.set')
          }
          onPress={durationSec ? () => startTimer(durationSec) : picker.open}
        />
      )}
      <DurationPicker disclosure={picker} onPick={startTimer} />
    </>
  );
}

export function CookStep({
  recipe,
  step,
  factor,
}: {
  recipe: Recipe;
  step: Step;
  factor: number;
}): ReactNode {
  useAnnouncement(step.text);
  const timerCount = useTimers().length;
  const isShort = useIsShortScreen();
  const isTablet = useDeviceSize() === 'tablet';
  // Where there is room, a step without a frame shows the recipe's illustration.
  const hasRoom = !isShort && (isTablet || timerCount < 2);
  const picture = (hasRoom || step.imageUrl !== null) && (
    <RecipeCover
      recipe={{ imageUrl: step.imageUrl, cover: recipe.cover }}
      style={[styles.picture, isTablet && styles.tabletPicture]}
    />
  );
  // Above a timer card, a short screen has room for the instruction or the picture, not both.
  const isPictureLast = isShort && timerCount > 0;
  return (
    <>
      {!isPictureLast && picture}
      <Text variant="cookStep">{step.text}</Text>
      <StepAmounts large step={step} ingredients={recipe.ingredients} factor={factor} />
      <StepTimerControl recipe={recipe} step={step} />
      {isPictureLast && picture}
    </>
  );
}

const styles = StyleSheet.create({
  // Takes the room that the text leaves, so that the timer button stays in view.
  picture: { flexGrow: 1, height: 110, maxHeight: 280, borderRadius: RADIUS.sheet },
  tabletPicture: { maxHeight: 440 },
});
