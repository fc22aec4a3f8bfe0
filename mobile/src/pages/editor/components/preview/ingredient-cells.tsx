import type { Ingredient, RowChange } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatAmount } from '@/entities/recipe';
import { useIsNarrowScreen } from '@/shared/design';
import { Row, Text } from '@/shared/kit';

import { getChangeTextProps } from './preview-row';

interface IngredientCellsProps {
  ingredient: Pick<Ingredient, 'name' | 'quantity' | 'unit'> & { note?: string | null };
  change?: RowChange | null;
}

export function IngredientCells({ ingredient, change = null }: IngredientCellsProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { color, style } = getChangeTextProps(change);
  const amount = formatAmount({ quantity: ingredient.quantity, unit: ingredient.unit }, 1, t);
  const note = ingredient.note ? (
    <Text variant="caption" color="muted">{` · ${ingredient.note}`}</Text>
  ) : null;

  // An amount column would leave a narrow screen no room for the name.
  if (isNarrow) {
    return (
      <Text color={color} fill style={style}>
        {amount !== '' && <Text color={color} bold>{`${amount} `}</Text>}
        {ingredient.name}
        {note}
      </Text>
    );
  }
  return (
    <Row gap="sm" fill>
      <Text color={color} bold style={[style, styles.amount]}>
        {amount}
      </Text>
      <Text color={color} style={[style, styles.name]}>
        {ingredient.name}
        {note}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: { minWidth: 66, maxWidth: '55%', flexShrink: 0 },
  name: { flexGrow: 1 },
});
