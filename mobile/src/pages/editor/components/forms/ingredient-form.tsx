import { formatQuantity, type Ingredient, LIMITS, parseIngredientLine } from '@tamarindo/core';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { removeIngredient, upsertIngredient } from '@/features/draft-editing';
import { Button, FormModal, Row, TextField } from '@/shared/kit';

import { type HandEditProps, useTextForm } from '../../hooks/use-text-form';
import {
  createOptionalTextField,
  createQuantityField,
  createRequiredTextField,
  formatUnitName,
  parseUnitName,
} from '../../model/field-schemas';

export function IngredientForm({
  content,
  ingredient,
  onCancel,
  onSubmit,
}: HandEditProps & { ingredient?: Ingredient }): ReactNode {
  const { t, i18n } = useTranslation();
  const { name = '', quantity = null, unit = null, note } = ingredient ?? {};
  const initialTexts = {
    name,
    quantity: quantity === null ? '' : formatQuantity(quantity, unit, i18n.language),
    unit: formatUnitName(unit, Math.ceil(quantity ?? 1), t),
    note: note ?? '',
  };
  const form = useTextForm(
    z.object({
      name: createRequiredTextField(LIMITS.nameLength, t),
      // Untouched text keeps the stored value: 0.33 shows as ⅓, and must not become 0.333….
      quantity: z.union(
        [z.literal(initialTexts.quantity).transform(() => quantity), createQuantityField(t)],
        { error: ({ errors }) => errors[1]?.[0]?.message },
      ),
      unit: createOptionalTextField(LIMITS.unitLength, t).transform((text) =>
        text === initialTexts.unit ? unit : parseUnitName(text, t),
      ),
      note: createOptionalTextField(LIMITS.noteLength, t),
    }),
    initialTexts,
  );

  function submitIngredient(): void {
    form.submit((values) => {
      // People type a whole line, such as "2 cups flour", into the first field.
      const line =
        values.quantity === null && values.name !== name ? parseIngredientLine(values.name) : null;
      onSubmit(
        upsertIngredient(content, { ...values, ...line, id: ingredient?.id ?? randomUUID() }),
      );
    });
  }

  return (
    <FormModal
      isChanged={form.isChanged}
      title={t(ingredient ? 'forms.editIngredient' : 'editor.add.ingredients')}
      onCancel={onCancel}
      onSubmit={submitIngredient}
    >
      <TextField
        label={t('forms.name')}
        autoFocus={!ingredient}
        autoCapitalize="none"
        {...form.getFieldProps('name')}
      />
      <Row gap="md" align="flex-start">
        {/* The decimal pad has no "/" for fractions. */}
        <TextField
          fill
          label={t('forms.amount')}
          keyboardType="numbers-and-punctuation"
          {...form.getFieldProps('quantity')}
        />
        <TextField
          fill
          label={t('forms.unit')}
          autoCapitalize="none"
          autoCorrect={false}
          {...form.getFieldProps('unit')}
        />
      </Row>
      <TextField label={t('forms.note')} autoCapitalize="none" {...form.getFieldProps('note')} />
      {ingredient && (
        <Button
          compact
          tone="danger"
          icon="trash-outline"
          label={t('forms.removeIngredient')}
          onPress={() => onSubmit(removeIngredient(content, ingredient.id))}
        />
      )}
    </FormModal>
  );
}
