import { LIMITS, pantryItemsSchema, parsePantryItems } from '@tamarindo/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { typedInputStore, useTypedInput } from '@/entities/draft';
import { trackEvent } from '@/entities/usage';
import { openEditorWithRequest } from '@/features/draft-editing';
import { Column, FieldCounter, IconButton, Pill, Row, Text, TextField } from '@/shared/kit';
import { DraftRequestScreen, WishPicker } from '@/widgets/creation';

import { addPantryItems, commitPantryText, setPantryText } from '../model/pantry-input';

export function IngredientsScreen(): ReactNode {
  const { t } = useTranslation();
  const { text: linkText } = useLocalSearchParams<{ text?: string }>();
  const [items, setItems] = useTypedInput('pantryItems');
  const [text] = useTypedInput('pantryText');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const allItems = parsePantryItems([...items, text]);
  const isValid = pantryItemsSchema.safeParse(allItems).success;

  useEffect(() => {
    if (linkText) addPantryItems(linkText);
  }, [linkText]);

  function getError(): string | null {
    if (allItems.length === 0) return isSubmitted ? t('pantry.emptyList') : null;
    if (allItems.length > LIMITS.pantryItemCount) {
      return t('pantry.tooMany', { limit: LIMITS.pantryItemCount });
    }
    return isValid ? null : t('pantry.itemTooLong', { limit: LIMITS.nameLength });
  }

  function submitItems(): void {
    setIsSubmitted(true);
    commitPantryText();
    if (!isValid) return;
    const { pantryItems, wishes } = typedInputStore.getState();
    trackEvent('ingredients_submitted');
    openEditorWithRequest({ route: 'ingredients', ingredients: pantryItems, wishes });
  }

  return (
    <DraftRequestScreen
      title={t('create.actions.ingredients.title')}
      submitLabel={t('create.submit')}
      onSubmit={submitItems}
    >
      <Column gap="md">
        <Text role="heading" variant="title">
          {t('pantry.heading')}
        </Text>
        <TextField
          hideLabel
          // A single-line field would turn the line breaks of a pasted list into spaces.
          multiline
          label={t('pantry.heading')}
          placeholder={t(items.length === 0 ? 'pantry.placeholder' : 'pantry.add')}
          value={text}
          error={getError()}
          autoCapitalize="none"
          onChangeText={setPantryText}
          trailing={
            <IconButton
              icon="add"
              color="accent"
              background="tint"
              label={t('pantry.add')}
              disabled={text.trim() === ''}
              onPress={commitPantryText}
            />
          }
          footer={<FieldCounter count={allItems.length} limit={LIMITS.pantryItemCount} />}
        />
        {items.length > 0 && (
          <Row gap="sm" wrap>
            {items.map((item) => (
              <Pill
                key={item}
                tone="tinted"
                trailingIcon="close"
                label={item}
                aria-label={t('pantry.remove', { name: item })}
                onPress={() => setItems(items.filter((other) => other !== item))}
              />
            ))}
          </Row>
        )}
        <Text variant="caption" color="muted">
          {t('pantry.hint')}
        </Text>
      </Column>
      <WishPicker />
    </DraftRequestScreen>
  );
}
