import type { Recipe } from '@tamarindo/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createPersistedStore, type KeyValueStorage, type StorageClient } from '@/shared/storage';

import { isEntryEmpty, type PendingChange, type RecipeEntry } from '../model/recipe-entry';
import { type EntriesById, readEntries, removeEntries, writeEntries } from './entry-storage';

interface RepositoryState {
  entries: EntriesById;
  /** The sequence number of the latest change made on this phone. */
  lastSequence: number;
}

/**
 * The phone's copy of one account's recipes, and the outbox of its changes. Each write shows in
 * `store` at once, and its promise resolves when it is on disk.
 */
export class RecipeRepository implements StorageClient {
  readonly store = createStore<RepositoryState>(() => ({ entries: new Map(), lastSequence: 0 }));
  readonly cursorStore = createPersistedStore(
    'sync',
    z.object({ cursor: z.string(), hasMore: z.boolean() }),
    { cursor: '', hasMore: true },
  );
  private storage: KeyValueStorage | null = null;

  constructor(private readonly getServerTime: () => number) {}

  async open(storage: KeyValueStorage): Promise<void> {
    const [{ entries, damagedIds }] = await Promise.all([
      readEntries(storage),
      this.cursorStore.open(storage),
    ]);
    if (damagedIds.length > 0) {
      // Pulling from the start brings back the server's copy of each damaged entry.
      await this.cursorStore.update(this.cursorStore.getInitialState());
      await removeEntries(storage, damagedIds);
    }
    const lastSequence = [...entries.values()].reduce(
      (max, entry) => Math.max(max, entry.pendingChange?.sequence ?? 0),
      0,
    );
    this.storage = storage;
    this.store.setState({ entries, lastSequence });
  }

  close(): void {
    this.storage = null;
    this.cursorStore.close();
    this.store.setState(this.store.getInitialState());
  }

  findEntry(recipeId: string): RecipeEntry | undefined {
    return this.store.getState().entries.get(recipeId);
  }

  findRecipe(recipeId: string | null): Recipe | null {
    return (recipeId && this.findEntry(recipeId)?.recipe) || null;
  }

  /** Returns the drafts that edit the saved recipe `originalId`. */
  listDraftsOf(originalId: string): Recipe[] {
    const entries = [...this.store.getState().entries.values()];
    return entries.flatMap(({ recipe }) => (recipe?.originalId === originalId ? [recipe] : []));
  }

  /** Returns the ids of the entries that the server does not have yet, oldest change first. */
  listOutboxIds(): string[] {
    return [...this.store.getState().entries]
      .flatMap(([id, { pendingChange }]) => (pendingChange ? [{ id, ...pendingChange }] : []))
      .sort((left, right) => left.sequence - right.sequence)
      .map(({ id }) => id);
  }

  /** Stores `recipe` with a new `updatedAt`, and deletes the draft `replacesDraftId` with it. */
  saveRecipe(recipe: Recipe, replacesDraftId?: string): Promise<void> {
    const pendingChange = {
      ...this.createChange(recipe.id),
      replacesDraftId,
      draftOnly: recipe.status === 'draft',
    };
    const entries: [string, RecipeEntry][] = [
      [recipe.id, { recipe: { ...recipe, updatedAt: pendingChange.changedAt }, pendingChange }],
    ];
    if (replacesDraftId) entries.push(this.createDeletion(replacesDraftId));
    return this.setEntries(entries);
  }

  /** Deletes a recipe and the drafts that edit it. */
  deleteRecipe(recipeId: string): Promise<void> {
    const ids = [recipeId, ...this.listDraftsOf(recipeId).map((draft) => draft.id)];
    return this.setEntries(
      ids.filter((id) => this.findRecipe(id)).map((id) => this.createDeletion(id)),
    );
  }

  /** Takes the server's versions, where null means deleted, and clears their outbox records. */
  applyServerVersions(versions: [string, Recipe | null][]): Promise<void> {
    return this.setEntries(versions.map(([id, recipe]) => [id, { recipe, pendingChange: null }]));
  }

  /** A change is always stamped later than the version that it changes, whatever the clock says. */
  private createChange(recipeId: string): PendingChange {
    const entry = this.findEntry(recipeId);
    const previousStamp = entry?.recipe?.updatedAt ?? entry?.pendingChange?.changedAt;
    const changedAtMs = Math.max(
      this.getServerTime(),
      previousStamp ? Date.parse(previousStamp) + 1 : 0,
    );
    const sequence = this.store.getState().lastSequence + 1;
    this.store.setState({ lastSequence: sequence });
    return { sequence, changedAt: new Date(changedAtMs).toISOString() };
  }

  private createDeletion(recipeId: string): [string, RecipeEntry] {
    const draftOnly = this.findRecipe(recipeId)?.status !== 'saved';
    return [
      recipeId,
      { recipe: null, pendingChange: { ...this.createChange(recipeId), draftOnly } },
    ];
  }

  private async setEntries(changedEntries: [string, RecipeEntry][]): Promise<void> {
    if (!this.storage || changedEntries.length === 0) return;
    const entries = new Map(this.store.getState().entries);
    for (const [id, entry] of changedEntries) {
      if (isEntryEmpty(entry)) entries.delete(id);
      else entries.set(id, entry);
    }
    // The write is queued first, because a subscriber may react with a write of its own.
    const write = writeEntries(this.storage, changedEntries);
    this.store.setState({ entries });
    await write;
  }
}
