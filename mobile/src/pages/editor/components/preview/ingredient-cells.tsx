import type { Ingredient, RowChange } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatAmount } from '@/entities/recipe';
import { useIsNarrowScreen } from '@/shared/design';
import { Column, Row, Text } from '@/shared/kit';

import { getChangeTextProps } from './preview-row';

interface IngredientCellsProps {
  ingredient: Pick<Ingredient, 'name' | 'quantity' | 'unit'> & { note?: string | null };
  change?: RowChange | null;
}

export function IngredientCells({ ingredient, change = null }: IngredientCellsProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const Container = isNarrow ? Column : Row;
  const { color, style } = getChangeTextProps(change);
  return (
    <Container gap={isNarrow ? undefined : 'sm'} fill>
      <Text color={color} bold style={[style, styles.amount]}>
        {formatAmount({ quantity: ingredient.quantity, unit: ingredient.unit }, 1, t)}
      </Text>
      <Text color={color} style={[style, styles.name]}>
        {ingredient.name}
        {ingredient.note ? (
          <Text variant="caption" color="muted">{` · ${ingredient.note}`}</Text>
        ) : null}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  amount: { minWidth: 66, maxWidth: '55%', flexShrink: 0 },
  name: { flexGrow: 1 },
});
