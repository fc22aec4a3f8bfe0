import type { Recipe } from '@tamarindo/core';

export const TABS = ['saved', 'created', 'drafts'] as const;
export type Tab = (typeof TABS)[number];

export function groupByTab(recipes: Recipe[]): Record<Tab, Recipe[]> {
  const saved = recipes.filter(({ status }) => status === 'saved');
  return {
    saved,
    created: saved.filter(({ origin }) => origin !== 'imported'),
    drafts: recipes.filter(({ status }) => status === 'draft'),
  };
}
