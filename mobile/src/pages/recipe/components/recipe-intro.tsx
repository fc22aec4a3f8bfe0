import type { Recipe } from '@tamarindo/core';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openEditor } from '@/features/draft-editing';
import { Column, Pill, Row, showErrorToast, Text } from '@/shared/kit';

export function RecipeIntro({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const { id, title, description, creatorHandle, sourceUrl } = recipe;
  return (
    <Column gap="xs">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {creatorHandle ? (
        <Text variant="caption" color="muted" bold>
          {t('recipe.credit', { handle: creatorHandle })}
        </Text>
      ) : null}
      {description ? <Text color="muted">{description}</Text> : null}
      <Row gap="sm" wrap>
        <Pill
          tone="tinted"
          icon="sparkles-outline"
          label={t('recipe.edit')}
          onPress={() => openEditor(id)}
        />
        {sourceUrl !== null && (
          <Pill
            tone="muted"
            icon="play-circle-outline"
            label={t('recipe.openSource')}
            onPress={() => openURL(sourceUrl).catch(showErrorToast)}
          />
        )}
      </Row>
    </Column>
  );
}
