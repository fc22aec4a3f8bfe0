import { DIFFICULTIES, LIMITS } from '@tamarindo/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ServingsStepper } from '@/entities/recipe';
import { changeServings } from '@/features/draft-editing';
import { useNeedsFewerColumns } from '@/shared/design';
import { Column, FormModal, PillGroup, Row, TextField, TogglePill } from '@/shared/kit';

import { type HandEditProps, useTextForm } from '../../hooks/use-text-form';
import { createMinutesField, createRequiredTextField } from '../../model/field-schemas';

export function DetailsForm({ content, onCancel, onSubmit }: HandEditProps): ReactNode {
  const { t } = useTranslation();
  const isStacked = useNeedsFewerColumns();
  const TimeFields = isStacked ? Column : Row;
  const [servings, setServings] = useState(content.servings);
  const [difficulty, setDifficulty] = useState(content.difficulty);
  // Someone typing in their own recipe is usually stating the servings, not changing them.
  const [scalesAmounts, setScalesAmounts] = useState(content.origin !== 'manual');
  const form = useTextForm(
    z.object({
      title: createRequiredTextField(LIMITS.titleLength, t),
      prepMin: createMinutesField(t).transform(Math.round),
      cookMin: createMinutesField(t).transform(Math.round),
    }),
    { title: content.title, prepMin: String(content.prepMin), cookMin: String(content.cookMin) },
  );

  function submitDetails(): void {
    form.submit((values) =>
      onSubmit({ ...changeServings(content, servings, scalesAmounts), ...values, difficulty }),
    );
  }

  return (
    <FormModal
      isChanged={form.isChanged}
      title={t('forms.editDetails')}
      onCancel={onCancel}
      onSubmit={submitDetails}
    >
      <TextField
        label={t('forms.title')}
        selectTextOnFocus={content.title === t('editor.untitled')}
        {...form.getFieldProps('title')}
      />
      <TimeFields gap="md" align="stretch">
        <TextField
          fill={!isStacked}
          label={t('forms.prepMinutes')}
          inputMode="numeric"
          {...form.getFieldProps('prepMin')}
        />
        <TextField
          fill={!isStacked}
          label={t('forms.cookMinutes')}
          inputMode="numeric"
          {...form.getFieldProps('cookMin')}
        />
      </TimeFields>
      <PillGroup label={t('recipe.facts.servings')}>
        <ServingsStepper servings={servings} onChange={setServings} />
        <TogglePill
          label={t('forms.scaleAmounts')}
          isChecked={scalesAmounts}
          onToggle={() => setScalesAmounts(!scalesAmounts)}
        />
      </PillGroup>
      <PillGroup label={t('recipe.facts.difficulty')}>
        {DIFFICULTIES.map((level) => (
          <TogglePill
            key={level}
            label={t(`recipe.difficulties.${level}`)}
            isChecked={level === difficulty}
            onToggle={() => setDifficulty(level)}
          />
        ))}
      </PillGroup>
    </FormModal>
  );
}
