import type { Recipe } from '@tamarindo/core';
import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  resetCookingProgress,
  updateCookingProgress,
  useCookingProgress,
} from '@/entities/cooking';
import {
  Button,
  ButtonRow,
  Column,
  EmptyState,
  navigateBack,
  Screen,
  ScreenBody,
  ScreenFooter,
  SwipePager,
  useDisclosure,
} from '@/shared/kit';

import { CookHeader } from './cook-header';
import { CookStep } from './cook-step';
import { CookTimers } from './cook-timers';
import { IngredientChecklist } from './ingredient-checklist';

export function CookMode({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const progress = useCookingProgress(recipe.id);
  const navigation = useNavigation();
  const checklist = useDisclosure();
  const [isFinished, setIsFinished] = useState(false);
  const { steps, cover } = recipe;

  // The page after the last step is the finish screen.
  const pageIndex = isFinished
    ? steps.length
    : Math.max(
        steps.findIndex(({ id }) => id === progress.stepId),
        0,
      );
  const step = steps[pageIndex];
  const servings = progress.servings ?? recipe.servings;

  function showPage(index: number): void {
    const nextStep = steps[index];
    setIsFinished(!nextStep);
    if (nextStep) updateCookingProgress(recipe.id, { stepId: nextStep.id });
  }

  // Leaving from the finish screen, by any means, ends this cooking session.
  useEffect(() => {
    if (!isFinished) return;
    return navigation.addListener('beforeRemove', () => resetCookingProgress(recipe.id));
  }, [isFinished, navigation, recipe.id]);

  return (
    <Screen>
      <CookHeader
        stepIndex={pageIndex}
        stepCount={steps.length}
        onSelectStep={showPage}
        onShowIngredients={checklist.open}
        onClose={navigateBack}
      />
      <SwipePager pageIndex={pageIndex} pageCount={steps.length + 1} onPageChange={showPage}>
        <ScreenBody key={pageIndex} contentContainerStyle={{ paddingTop: 0 }}>
          {step ? (
            <CookStep recipe={recipe} step={step} factor={servings / recipe.servings} />
          ) : (
            <Column fill justify="center">
              <EmptyState
                scene={{ main: cover.dish, accents: ['party', 'sparkles'], colorIndex: 1 }}
                title={t('cooking.finishedTitle')}
                message={t('cooking.finishedMessage', { title: recipe.title })}
              />
            </Column>
          )}
        </ScreenBody>
      </SwipePager>
      <ScreenFooter>
        <CookTimers recipeId={recipe.id} currentStep={step} />
        <ButtonRow>
          <Button
            fill
            tone="secondary"
            label={t('cooking.previous')}
            disabled={pageIndex === 0}
            onPress={() => showPage(pageIndex - 1)}
          />
          {step ? (
            <Button
              fill
              label={t(pageIndex === steps.length - 1 ? 'cooking.finish' : 'common.next')}
              onPress={() => showPage(pageIndex + 1)}
            />
          ) : (
            <Button fill haptic="success" label={t('common.done')} onPress={navigateBack} />
          )}
        </ButtonRow>
      </ScreenFooter>
      <IngredientChecklist recipe={recipe} servings={servings} disclosure={checklist} />
    </Screen>
  );
}
