import type { Recipe } from '@tamarindo/core';
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';

import { searchRecipes, useRecipes } from '@/entities/recipe';

import { groupByTab, type Tab, TABS } from '../model/tabs';
import { type CookbookStatus, useCookbookStatus } from './use-cookbook-status';

export interface CookbookView extends CookbookStatus {
  tab: Tab;
  query: string;
  /** The recipes of the tab that match the query. */
  recipes: Recipe[];
  /** Matches for each tab. Pending cards count as drafts, except in a search. */
  counts: Record<Tab, number>;
  isSearching: boolean;
  setTab: (tab: Tab) => void;
  setQuery: (query: string) => void;
}

export function useCookbookView(): CookbookView {
  const params = useLocalSearchParams<{ tab?: string; search?: string }>();
  const [tab, setTab] = useState(TABS.find((name) => name === params.tab) ?? 'saved');
  const [query, setQuery] = useState(params.search ?? '');
  const deferredQuery = useDeferredValue(query.trim());

  const allRecipes = useRecipes();
  const status = useCookbookStatus();
  const matches = useMemo(
    () => groupByTab(searchRecipes(allRecipes, deferredQuery)),
    [allRecipes, deferredQuery],
  );
  const isSearching = deferredQuery !== '';

  return {
    ...status,
    tab,
    query,
    recipes: matches[tab],
    counts: {
      saved: matches.saved.length,
      created: matches.created.length,
      drafts: matches.drafts.length + (isSearching ? 0 : status.pendingCount),
    },
    isSearching,
    setTab,
    setQuery,
  };
}
