import { getRecipeContent, type Ingredient, type RecipeContent, type Step } from '@tamarindo/core';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { OpenDraft } from '@/features/draft-editing';

import { DetailsForm } from './details-form';
import { IngredientForm } from './ingredient-form';
import { StepForm } from './step-form';

/** What a form edits. Without a `row`, it adds one. */
export type EditTarget =
  | { section: 'details' }
  | { section: 'ingredients'; row?: Ingredient }
  | { section: 'steps'; row?: Step };

interface HandEditFormProps {
  target: EditTarget;
  openDraft: OpenDraft;
  onClose: () => void;
}

export function HandEditForm({ target, openDraft, onClose }: HandEditFormProps): ReactNode {
  const content = getRecipeContent(useStore(openDraft.store, (state) => state.draft));
  // A native modal would stay above the screen that an incoming link opens.
  if (!useIsFocused()) return null;

  function applyEdit(editedContent: RecipeContent): void {
    openDraft.edit(editedContent);
    onClose();
  }

  const props = { content, onCancel: onClose, onSubmit: applyEdit };
  switch (target.section) {
    case 'details':
      return <DetailsForm {...props} />;
    case 'ingredients':
      return <IngredientForm {...props} ingredient={target.row} />;
    case 'steps':
      return <StepForm {...props} step={target.row} />;
  }
}
