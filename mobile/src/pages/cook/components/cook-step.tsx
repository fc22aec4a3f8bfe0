import type { Recipe, Step } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Picture } from '@/entities/picture';
import { StepAmounts } from '@/entities/recipe';
import { startStepTimer } from '@/entities/timer';
import { RADIUS } from '@/shared/design';
import { formatDuration } from '@/shared/i18n';
import { Button, Row, Text, useAnnouncement, useDisclosure } from '@/shared/kit';
import { StepTimerPill, useTimerForStep } from '@/widgets/timers';

import { DurationPicker } from './duration-picker';

function StepTimerControl({ recipe, step }: { recipe: Recipe; step: Step }): ReactNode {
  const { t } = useTranslation();
  const timer = useTimerForStep(recipe, step);
  const picker = useDisclosure();
  const { durationSec } = step;
  const startTimer = (seconds: number): void => startStepTimer(recipe, step, seconds);

  return (
    <>
      {timer && timer.state !== 'done' ? (
        <Row>
          <StepTimerPill recipe={recipe} step={step} />
        </Row>
      ) : (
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
  return (
    <>
      {step.imageUrl !== null && <Picture imageUrl={step.imageUrl} style={styles.picture} />}
      <Text variant="cookStep">{step.text}</Text>
      <StepAmounts large step={step} ingredients={recipe.ingredients} factor={factor} />
      <StepTimerControl recipe={recipe} step={step} />
    </>
  );
}

const styles = StyleSheet.create({
  // Takes the room that the text leaves, so that the timer button stays in view.
  picture: { flexGrow: 1, height: 110, maxHeight: 280, borderRadius: RADIUS.sheet },
});
