import type { Recipe } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateCookingProgress, useCookingProgress } from '@/entities/cooking';
import { formatIngredientLine, groupConsecutive, ServingsStepper } from '@/entities/recipe';
import { Column, type Disclosure, ListRow, Row, Sheet, Text, toggleItem } from '@/shared/kit';

interface IngredientChecklistProps {
  recipe: Recipe;
  servings: number;
  disclosure: Disclosure;
}

export function IngredientChecklist({
  recipe,
  servings,
  disclosure,
}: IngredientChecklistProps): ReactNode {
  const { t } = useTranslation();
  const { checkedIngredientIds } = useCookingProgress(recipe.id);
  return (
    <Sheet title={t('recipe.ingredients')} disclosure={disclosure}>
      <Row>
        <ServingsStepper
          servings={servings}
          onChange={(value) => updateCookingProgress(recipe.id, { servings: value })}
        />
      </Row>
      {groupConsecutive(recipe.ingredients, ({ group }) => group).map(
        ({ name, items }, groupIndex) => (
          <Column key={groupIndex}>
            {name && (
              <Text variant="label" color="muted" bold>
                {name}
              </Text>
            )}
            {items.map((ingredient) => {
              const isChecked = checkedIngredientIds.includes(ingredient.id);
              return (
                <ListRow
                  key={ingredient.id}
                  role="checkbox"
                  aria-checked={isChecked}
                  icon={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isChecked ? 'success' : 'text'}
                  label={formatIngredientLine(ingredient, servings / recipe.servings, t)}
                  trailing={null}
                  onPress={() =>
                    updateCookingProgress(recipe.id, {
                      checkedIngredientIds: toggleItem(checkedIngredientIds, ingredient.id),
                    })
                  }
                />
              );
            })}
          </Column>
        ),
      )}
    </Sheet>
  );
}
