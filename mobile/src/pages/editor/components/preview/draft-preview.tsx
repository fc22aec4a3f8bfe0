import { diffIngredients, diffSteps, LIMITS, type RecipeContent } from '@tamarindo/core';
import { Fragment, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { formatRecipeFacts } from '@/entities/recipe';
import { type OpenDraft, useNutritionRefresh } from '@/features/draft-editing';
import { joinFacts } from '@/shared/i18n';
import { Button, Icon, Text, Touchable } from '@/shared/kit';

import type { EditTarget } from '../forms/hand-edit-form';
import { IngredientRows } from './ingredient-rows';
import { PreviewFrame, type PreviewLayout, type PreviewSection } from './preview-frame';
import { SaveButton } from './save-button';
import { StepRows } from './step-rows';

interface DraftPreviewProps {
  openDraft: OpenDraft;
  layout: PreviewLayout;
  isWriting: boolean;
  onEdit: (target: EditTarget) => void;
}

/** Opens on the steps only when the latest change touched nothing else. */
function getInitialSection(previous: RecipeContent, current: RecipeContent): PreviewSection {
  const areIngredientsChanged = diffIngredients(previous.ingredients, current.ingredients).some(
    ({ change }) => change,
  );
  const areStepsChanged = diffSteps(previous.steps, current.steps).some(({ change }) => change);
  return areStepsChanged && !areIngredientsChanged ? 'steps' : 'ingredients';
}

export function DraftPreview({
  openDraft,
  layout,
  isWriting,
  onEdit,
}: DraftPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { draft, previousVersion } = useStore(openDraft.store);
  const previous = previousVersion ?? draft;
  const [section, setSection] = useState(() => getInitialSection(previous, draft));

  const scrollRef = useRef<ScrollView>(null);
  useNutritionRefresh(openDraft);

  const rowCounts = { ingredients: draft.ingredients.length, steps: draft.steps.length };
  const rowLimit = section === 'ingredients' ? LIMITS.ingredientCount : LIMITS.stepCount;

  function scrollToRow({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y });
  }

  const heading = (
    <Touchable
      accessibilityHint={t('editor.editHint')}
      onPress={() => onEdit({ section: 'details' })}
    >
      <Text variant="subheading" numberOfLines={layout.size === 'full' ? undefined : 2}>
        {draft.title}{' '}
        {draft.origin === 'manual' && <Icon name="pencil-outline" size={15} color="muted" />}
      </Text>
      <Text variant="caption" color="muted">
        {joinFacts(t('recipe.servings', { count: draft.servings }), formatRecipeFacts(draft, t))}
      </Text>
    </Touchable>
  );

  return (
    <PreviewFrame
      layout={layout}
      recipe={draft}
      heading={heading}
      section={section}
      rowCounts={rowCounts}
      scrollRef={scrollRef}
      onSelectSection={setSection}
      footer={
        <SaveButton
          openDraft={openDraft}
          disabled={isWriting || rowCounts.ingredients + rowCounts.steps === 0}
        />
      }
    >
      {/* A new version lays its rows out again, which scrolls to its first change. */}
      <Fragment key={draft.draftVersion}>
        {section === 'ingredients' ? (
          <IngredientRows
            ingredients={draft.ingredients}
            previousIngredients={previous.ingredients}
            onEdit={(row) => onEdit({ section, row })}
            onFirstChangeLayout={scrollToRow}
          />
        ) : (
          <StepRows
            content={draft}
            previousSteps={previous.steps}
            onEdit={(row) => onEdit({ section, row })}
            onFirstChangeLayout={scrollToRow}
          />
        )}
      </Fragment>
      {rowCounts[section] < rowLimit && (
        <Button
          compact
          tone="plain"
          icon="add"
          label={t(`editor.add.${section}`)}
          onPress={() => onEdit({ section })}
        />
      )}
    </PreviewFrame>
  );
}
