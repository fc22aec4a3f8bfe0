import type { Ingredient, RowChange } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatAmount } from '@/entities/recipe';
import { Row, Text } from '@/shared/kit';

import { getChangeTextProps } from './preview-row';

interface IngredientCellsProps {
  ingredient: Pick<Ingredient, 'name' | 'quantity' | 'unit'> & { note?: string | null };
  change?: RowChange | null;
}

export function IngredientCells({ ingredient, change = null }: IngredientCellsProps): ReactNode {
  const { t } = useTranslation();
  const { color, style } = getChangeTextProps(change);
  return (
    <Row gap="sm" wrap fill>
      <Text color={color} bold style={[style, styles.amount]}>
        {formatAmount(ingredient, 1, t)}
      </Text>
      <Text color={color} style={[style, styles.name]}>
        {ingredient.name}
        {ingredient.note ? (
          <Text variant="caption" color="muted">{` · ${ingredient.note}`}</Text>
        ) : null}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: { minWidth: 66 },
  // With less room than this, the name moves under the amount.
  name: { flexGrow: 1, flexBasis: 100 },
});
