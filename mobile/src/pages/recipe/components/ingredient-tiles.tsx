import type { Ingredient } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatAmount, groupConsecutive } from '@/entities/recipe';
import { SPACE } from '@/shared/design';
import { joinFacts } from '@/shared/i18n';
import { Card, Column, Row, Text } from '@/shared/kit';

function IngredientTile({
  ingredient,
  factor,
}: {
  ingredient: Ingredient;
  factor: number;
}): ReactNode {
  const { t } = useTranslation();
  const { name, note } = ingredient;
  const amount = formatAmount(ingredient, factor, t);

  return (
    <Card accessible role="listitem" radius="field" style={styles.tile}>
      <Text variant="label" bold>
        {name.charAt(0).toUpperCase() + name.slice(1)}
      </Text>
      <Text variant="caption" color="muted">
        {joinFacts(amount, note) || t('recipe.toTaste')}
      </Text>
    </Card>
  );
}

export function IngredientTiles({
  ingredients,
  factor,
}: {
  ingredients: Ingredient[];
  factor: number;
}): ReactNode {
  return groupConsecutive(ingredients, ({ group }) => group).map(({ name, items }, groupIndex) => (
    <Column key={groupIndex} gap="sm">
      {name && (
        <Text variant="label" color="muted" bold>
          {name}
        </Text>
      )}
      <Row role="list" gap="sm" lineGap="sm" align="stretch" wrap>
        {items.map((ingredient) => (
          <IngredientTile key={ingredient.id} ingredient={ingredient} factor={factor} />
        ))}
      </Row>
    </Column>
  ));
}

const styles = StyleSheet.create({ tile: { maxWidth: '100%', paddingVertical: SPACE.sm } });
