import { diffIngredients, type Ingredient, type RowDiff } from '@tamarindo/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';

import { groupConsecutive } from '@/entities/recipe';
import { SPACE } from '@/shared/design';
import { Text } from '@/shared/kit';

import { EvidenceButton } from './evidence-button';
import { IngredientCells } from './ingredient-cells';
import { ChangeTag, PreviewRow } from './preview-row';
import { RowTag } from './row-tag';

interface IngredientRowsProps {
  ingredients: Ingredient[];
  previousIngredients: Ingredient[];
  onEdit: (ingredient: Ingredient) => void;
  onFirstChangeLayout: (event: LayoutChangeEvent) => void;
}

function IngredientTag({ row, change }: RowDiff<Ingredient>): ReactNode {
  const { t } = useTranslation();
  if (change) return <ChangeTag change={change} />;
  if (row.evidence) return <EvidenceButton ingredient={row} evidence={row.evidence} />;
  return (
    row.toBuy && (
      <RowTag icon="cart-outline" color="accent" background="tint" label={t('editor.toBuy')} />
    )
  );
}

export function IngredientRows({
  ingredients,
  previousIngredients,
  onEdit,
  onFirstChangeLayout,
}: IngredientRowsProps): ReactNode {
  const diffs = diffIngredients(previousIngredients, ingredients);
  const firstChange = diffs.find(({ change }) => change !== null);
  return groupConsecutive(diffs, ({ row }) => row.group).map(({ name, items }, groupIndex) => (
    <Fragment key={groupIndex}>
      {name && (
        <Text
          variant="caption"
          color="muted"
          bold
          style={{ paddingHorizontal: SPACE.sm, paddingTop: SPACE.sm }}
        >
          {name}
        </Text>
      )}
      {items.map((diff) => (
        <PreviewRow
          key={diff.row.id}
          change={diff.change}
          trailing={<IngredientTag {...diff} />}
          onEdit={() => onEdit(diff.row)}
          onLayout={diff === firstChange ? onFirstChangeLayout : undefined}
        >
          <IngredientCells ingredient={diff.row} change={diff.change} />
        </PreviewRow>
      ))}
    </Fragment>
  ));
}
