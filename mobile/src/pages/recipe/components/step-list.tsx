import type { Recipe } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StepAmounts, StepLayout } from '@/entities/recipe';
import { useTimers } from '@/entities/timer';
import { SPACE } from '@/shared/design';
import { Column, Row, Text } from '@/shared/kit';
import { AlertBanner, StepTimerPill } from '@/widgets/timers';

export function StepList({ recipe, factor }: { recipe: Recipe; factor: number }): ReactNode {
  const { t } = useTranslation();
  const latestTimer = useTimers().findLast(
    ({ recipeId, state }) => recipeId === recipe.id && state !== 'done',
  );
  return (
    <Column gap="xl" style={styles.section}>
      <Text role="heading" variant="heading">
        {t('recipe.steps')}
      </Text>
      {recipe.steps.map((step, index) => (
        <Column key={step.id} gap="sm">
          <StepLayout stepNumber={index + 1} imageUrl={step.imageUrl}>
            <Text>{step.text}</Text>
            <StepAmounts step={step} ingredients={recipe.ingredients} factor={factor} />
            <Row>
              <StepTimerPill recipe={recipe} step={step} />
            </Row>
          </StepLayout>
          {latestTimer?.stepId === step.id && <AlertBanner />}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACE.sm },
});
