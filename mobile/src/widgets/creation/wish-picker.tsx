import { DIETS } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTypedInput } from '@/entities/draft';
import { ServingsStepper } from '@/entities/recipe';
import { formatDuration } from '@/shared/i18n';
import { Column, PillGroup, Row, Text, toggleItem, TogglePill } from '@/shared/kit';

const FIRST_SERVINGS = 2;
const TIME_LIMITS_MIN = [15, 30, 60];

export function WishPicker(): ReactNode {
  const { t } = useTranslation();
  const [wishes, setWishes] = useTypedInput('wishes');
  const { diets, maxTotalMin, servings } = wishes;
  return (
    <Column gap="md">
      <PillGroup label={t('wishes.diet')}>
        {DIETS.map((diet) => (
          <TogglePill
            key={diet}
            label={t(`wishes.diets.${diet}`)}
            isChecked={diets.includes(diet)}
            onToggle={() => setWishes({ ...wishes, diets: toggleItem(diets, diet) })}
          />
        ))}
      </PillGroup>
      <PillGroup label={t('wishes.readyIn')}>
        {TIME_LIMITS_MIN.map((minutes) => (
          <TogglePill
            key={minutes}
            label={formatDuration(minutes * 60, t)}
            isChecked={minutes === maxTotalMin}
            onToggle={() =>
              setWishes({ ...wishes, maxTotalMin: minutes === maxTotalMin ? null : minutes })
            }
          />
        ))}
      </PillGroup>
      <Row justify="space-between" wrap>
        <Text variant="label" bold>
          {t('recipe.facts.servings')}
        </Text>
        {/* Stepping down to 0 leaves the number to the assistant. */}
        <ServingsStepper
          servings={servings ?? 0}
          minServings={0}
          valueText={servings ? String(servings) : t('wishes.anyServings')}
          onChange={(value) =>
            setWishes({ ...wishes, servings: servings === null ? FIRST_SERVINGS : value || null })
          }
        />
      </Row>
    </Column>
  );
}
