import type { Ingredient, Step } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/shared/design';
import { Card, Row, Text } from '@/shared/kit';

import { formatAmount } from '../model/format-recipe';

/** Marks where a language puts the amount, which is set in bold. Stored text never contains it. */
const AMOUNT_MARKER = '\0';

interface StepAmountsProps {
  step: Step;
  ingredients: Ingredient[];
  /** Chosen servings divided by the recipe's own. */
  factor?: number;
  large?: boolean;
}

/** The ingredients that a step uses, each with the step's share of its amount. */
export function StepAmounts({ step, ingredients, factor = 1, large }: StepAmountsProps): ReactNode {
  const { t } = useTranslation();
  if (step.ingredients.length === 0) return null;
  const gap = large ? 'sm' : 'xs';
  const variant = large ? 'callout' : 'footnote';

  return (
    <Row wrap gap={gap} lineGap={gap}>
      {step.ingredients.map(({ ingredientId, share }) => {
        const ingredient = ingredients.find(({ id }) => id === ingredientId);
        if (!ingredient) return null;
        const amount = formatAmount(ingredient, factor * share, t);
        const { name } = ingredient;
        const line = amount ? t('recipe.ingredientLine', { amount: AMOUNT_MARKER, name }) : name;
        const [textBefore, textAfter] = line.split(AMOUNT_MARKER);
        return (
          <Card key={ingredientId} radius="sheet" style={large ? styles.largeChip : styles.chip}>
            <Text variant={variant}>
              {textBefore}
              <Text variant={variant} bold>
                {amount}
              </Text>
              {textAfter}
              {large && ingredient.note ? (
                <Text variant={variant} color="muted">{` · ${ingredient.note}`}</Text>
              ) : null}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  largeChip: { maxWidth: '100%', paddingVertical: SPACE.sm },
});
