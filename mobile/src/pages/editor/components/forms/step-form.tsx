import { formatNumber, LIMITS, type Step } from '@tamarindo/core';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { removeStep, upsertStep } from '@/features/draft-editing';
import { Button, FormModal, PillGroup, TextField, toggleItem, TogglePill } from '@/shared/kit';

import { type HandEditProps, useTextForm } from '../../hooks/use-text-form';
import { createMinutesField, createRequiredTextField } from '../../model/field-schemas';

export function StepForm({
  content,
  step,
  onCancel,
  onSubmit,
}: HandEditProps & { step?: Step }): ReactNode {
  const { t, i18n } = useTranslation();
  const previousUses = step?.ingredients ?? [];
  const [ingredientIds, setIngredientIds] = useState(previousUses.map((use) => use.ingredientId));
  const form = useTextForm(
    z.object({
      text: createRequiredTextField(LIMITS.stepTextLength, t),
      minutes: createMinutesField(t),
    }),
    {
      text: step?.text ?? '',
      // Two decimals of a minute round back to the same second.
      minutes: step?.durationSec
        ? formatNumber(Number((step.durationSec / 60).toFixed(2)), i18n.language)
        : '',
    },
  );

  function submitStep(): void {
    const ingredients = ingredientIds.map(
      (ingredientId) =>
        previousUses.find((use) => use.ingredientId === ingredientId) ?? { ingredientId, share: 1 },
    );
    form.submit(({ text, minutes }) => {
      const durationSec = Math.round(minutes * 60) || null;
      onSubmit(
        upsertStep(content, { id: step?.id ?? randomUUID(), text, durationSec, ingredients }),
      );
    });
  }

  return (
    <FormModal
      isChanged={form.isChanged}
      title={t(step ? 'forms.editStep' : 'editor.add.steps')}
      onCancel={onCancel}
      onSubmit={submitStep}
    >
      <TextField
        multiline
        label={t('forms.instruction')}
        autoFocus={!step}
        style={{ minHeight: 120, textAlignVertical: 'top' }}
        {...form.getFieldProps('text')}
      />
      <TextField
        label={t('forms.timerMinutes')}
        inputMode="decimal"
        {...form.getFieldProps('minutes')}
      />
      {content.ingredients.length > 0 && (
        <PillGroup label={t('forms.stepIngredients')}>
          {content.ingredients.map(({ id, name }) => (
            <TogglePill
              key={id}
              label={name}
              isChecked={ingredientIds.includes(id)}
              onToggle={() => setIngredientIds(toggleItem(ingredientIds, id))}
            />
          ))}
        </PillGroup>
      )}
      {step && (
        <Button
          compact
          tone="danger"
          icon="trash-outline"
          label={t('forms.removeStep')}
          onPress={() => onSubmit(removeStep(content, step.id))}
        />
      )}
    </FormModal>
  );
}
