import type { Recipe } from '@tamarindo/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { recipeRepository } from '../store/app-recipe-repository';
import type { EntriesById } from '../store/entry-storage';

function listNewestFirst(entries: EntriesById): Recipe[] {
  return [...entries.values()]
    .flatMap(({ recipe }) => recipe ?? [])
    .sort((left, right) => (left.updatedAt < right.updatedAt ? 1 : -1));
}

export function getRecipes(): Recipe[] {
  return listNewestFirst(recipeRepository.store.getState().entries);
}

export function useRecipes(): Recipe[] {
  const entries = useStore(recipeRepository.store, (state) => state.entries);
  return useMemo(() => listNewestFirst(entries), [entries]);
}

export function useRecipe(recipeId: string | null): Recipe | null {
  return useStore(recipeRepository.store, () => recipeRepository.findRecipe(recipeId));
}

/** False until the phone has pulled all of the account's recipes once. */
export function useIsPullComplete(): boolean {
  return useStore(recipeRepository.cursorStore, ({ hasMore }) => !hasMore);
}
