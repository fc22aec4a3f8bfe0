import type { Ingredient, RowChange } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '@/entities/recipe';
import { Text } from '@/shared/kit';

import { getChangeTextProps } from './preview-row';

interface IngredientCellsProps {
  ingredient: Pick<Ingredient, 'name' | 'quantity' | 'unit'> & { note?: string | null };
  change?: RowChange | null;
}

export function IngredientCells({ ingredient, change = null }: IngredientCellsProps): ReactNode {
  const { t } = useTranslation();
  const { color, style } = getChangeTextProps(change);
  return (
    <>
      <Text color={color} bold style={[style, { minWidth: 66, maxWidth: '45%', flexShrink: 0 }]}>
        {formatAmount(ingredient, 1, t)}
      </Text>
      <Text color={color} fill style={style}>
        {ingredient.name}
        {ingredient.note ? (
          <Text variant="caption" color="muted">{` · ${ingredient.note}`}</Text>
        ) : null}
      </Text>
    </>
  );
}
