import { type RecipeContent, recipeContentSchema } from '@tamarindo/core';
import { z } from 'zod';

import {
  createScopedStorage,
  decodeStoredValue,
  encodeStoredValue,
  type KeyValueStorage,
  type StorageClient,
} from '@/shared/storage';

const versionsSchema = z.array(recipeContentSchema);

/** The earlier versions of each draft, oldest first, for undo. They stay on this phone. */
export class DraftHistory implements StorageClient {
  private storage: KeyValueStorage | null = null;

  async open(userStorage: KeyValueStorage): Promise<void> {
    this.storage = createScopedStorage(userStorage, 'draft-history/');
  }

  close(): void {
    this.storage = null;
  }

  async readVersions(draftId: string): Promise<RecipeContent[]> {
    const text = await this.storage?.getItem(draftId).catch(() => null);
    return decodeStoredValue(text ?? null, versionsSchema) ?? [];
  }

  async writeVersions(draftId: string, versions: RecipeContent[]): Promise<void> {
    await this.storage?.multiSet([[draftId, encodeStoredValue(versions)]]);
  }

  /** Removes the history of drafts that were saved or deleted, here or on another phone. */
  async removeOrphans(isDraft: (recipeId: string) => boolean): Promise<void> {
    const draftIds = (await this.storage?.getAllKeys()) ?? [];
    await this.storage?.multiRemove(draftIds.filter((draftId) => !isDraft(draftId)));
  }
}

export const draftHistory = new DraftHistory();
