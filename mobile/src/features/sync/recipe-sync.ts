import { hasSameContent, type Recipe } from '@tamarindo/core';

import type { RecipeApi, RecipeRepository } from '@/entities/recipe';
import { hasErrorCode } from '@/shared/api/app-error';

interface SyncDependencies {
  repository: RecipeRepository;
  api: RecipeApi;
  generateId(): string;
  /** Called when an edit made on this phone lost to a later change, and was kept as a draft. */
  onConflict(draft: Recipe): void;
}

/** Whether `error` would fail every request, as opposed to the server refusing one change. */
export function isConnectionFailure(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'service_unavailable', 'rate_limited', 'unauthorized');
}

function containsEdit(serverRecipe: Recipe | null, sentRecipe: Recipe): boolean {
  return (
    serverRecipe !== null &&
    hasSameContent(serverRecipe, sentRecipe) &&
    sentRecipe.messages.every((sent) => serverRecipe.messages.some(({ id }) => id === sent.id))
  );
}

async function pushChange(
  { repository, api, generateId, onConflict }: SyncDependencies,
  recipeId: string,
): Promise<void> {
  const entry = repository.findEntry(recipeId);
  if (!entry?.pendingChange) return;
  const { recipe, pendingChange } = entry;
  const isSuperseded = (): boolean => repository.findEntry(recipeId) !== entry;

  const serverRecipe = recipe
    ? await api.putRecipe(recipe, pendingChange)
    : await api.deleteRecipe(recipeId, pendingChange);

  if (!isSuperseded() && recipe && !containsEdit(serverRecipe, recipe)) {
    const originalId = serverRecipe?.status === 'saved' ? recipeId : recipe.originalId;
    // Version 0 matches no saved recipe, so Save asks before it replaces the winner.
    const draft: Recipe = {
      ...recipe,
      id: generateId(),
      status: 'draft',
      originalId,
      originalVersion: 0,
    };
    await repository.saveRecipe(draft);
    onConflict(draft);
  }
  // A change that was made during the request stays in the outbox.
  if (!isSuperseded()) await repository.applyServerVersions([[recipeId, serverRecipe]]);
}

async function pullChanges({ repository, api }: SyncDependencies): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const page = await api.fetchChanges(repository.cursorStore.getState().cursor);
    const versions = [
      ...page.recipes.map((recipe): [string, Recipe] => [recipe.id, recipe]),
      ...page.deleted.map(({ id }): [string, null] => [id, null]),
    ];
    // The push of a pending change settles its conflict, and returns the winner.
    await repository.applyServerVersions(
      versions.filter(([id]) => !repository.findEntry(id)?.pendingChange),
    );
    await repository.cursorStore.update({ cursor: page.cursor, hasMore: page.more });
    hasMore = page.more;
  }
}

/**
 * Replays the outbox in order, then pulls. A change that the server refuses stays queued without
 * holding up the rest; its error is thrown at the end. Runs must not overlap.
 */
export async function syncRecipes(dependencies: SyncDependencies): Promise<void> {
  const refusals: unknown[] = [];
  for (const recipeId of dependencies.repository.listOutboxIds()) {
    try {
      await pushChange(dependencies, recipeId);
    } catch (error) {
      if (isConnectionFailure(error)) throw error;
      refusals.push(error);
    }
  }
  await pullChanges(dependencies);
  if (refusals.length > 0) throw refusals[0];
}
