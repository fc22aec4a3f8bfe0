import {
  type ChatMessage,
  getRecipeContent,
  hasSameContent,
  LIMITS,
  type Recipe,
  type RecipeContent,
} from '@tamarindo/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DraftHistory } from '@/entities/draft';
import type { RecipeRepository } from '@/entities/recipe';
import { createThrottle } from '@/shared/async/throttle';

import { createEditingCopy } from './drafts';

const AUTOSAVE_INTERVAL_MS = 3000;
const MAX_UNDO_VERSIONS = 30;

export interface DraftDependencies {
  repository: RecipeRepository;
  history: DraftHistory;
  generateId(): string;
  onStorageError(error: unknown): void;
}

interface DraftState {
  draft: Recipe;
  /** The versions that undo returns to, oldest first. */
  undoVersions: RecipeContent[];
  /** The version that changed lines are marked against. */
  previousVersion: RecipeContent | null;
  /** Whether `draft` has changes that are not in the repository yet. */
  isDirty: boolean;
}

/** A draft on screen, with its undo history and autosave. It is first stored when it first changes. */
export class OpenDraft {
  readonly store: StoreApi<DraftState>;
  /** Stops following the repository. */
  readonly close: () => void;
  private readonly scheduleAutosave = createThrottle(() => void this.flush(), AUTOSAVE_INTERVAL_MS);
  private isFinished = false;

  constructor(
    private readonly dependencies: DraftDependencies,
    draft: Recipe,
    undoVersions: RecipeContent[] = [],
  ) {
    this.store = createStore<DraftState>(() => ({
      draft,
      undoVersions,
      previousVersion: undoVersions.at(-1) ?? null,
      isDirty: false,
    }));
    this.close = dependencies.repository.store.subscribe(({ entries }, previousState) => {
      const storedRecipe = entries.get(this.draft.id)?.recipe;
      const isChanged = storedRecipe !== previousState.entries.get(this.draft.id)?.recipe;
      if (storedRecipe && isChanged) this.adoptStoredRecipe(storedRecipe);
    });
  }

  get draft(): Recipe {
    return this.store.getState().draft;
  }

  /** The id of the recipe being edited: the saved original's, or else the draft's own. */
  get recipeId(): string {
    return this.draft.originalId ?? this.draft.id;
  }

  /** Whether the saved original was changed after this draft was made from it. */
  get isOutdated(): boolean {
    const { originalId, originalVersion } = this.draft;
    const original = this.dependencies.repository.findRecipe(originalId);
    return (
      original !== null && originalVersion !== null && original.draftVersion !== originalVersion
    );
  }

  /** Makes `content` the next version, which undo can take back. */
  edit(content: RecipeContent): void {
    if (hasSameContent(content, this.draft)) return;
    this.pushUndoVersion();
    this.amend({ ...content, draftVersion: this.draft.draftVersion + 1 });
  }

  /** Changes fields without making a version. */
  amend(fields: Partial<Recipe>): void {
    if (this.isFinished) return;
    this.store.setState({ draft: { ...this.draft, ...fields }, isDirty: true });
    this.scheduleAutosave();
  }

  appendMessages(messages: ChatMessage[]): void {
    this.amend({ messages: [...this.draft.messages, ...messages].slice(-LIMITS.messageCount) });
  }

  /** Restores the previous version. `note` joins the thread, whose last reply may no longer hold. */
  undo(note: string): void {
    const { undoVersions } = this.store.getState();
    const content = undoVersions.at(-1);
    if (!content) return;
    this.store.setState({ undoVersions: undoVersions.slice(0, -1), previousVersion: null });
    const draftVersion = this.draft.draftVersion + 1;
    const lastMessage = this.draft.messages.at(-1);
    this.amend({ ...content, draftVersion });
    if (lastMessage && lastMessage.text !== note) {
      const id = this.dependencies.generateId();
      this.appendMessages([
        { id, role: 'assistant', text: note, draftVersion, createdAt: new Date().toISOString() },
      ]);
    }
  }

  /** Stores the draft now, if it has changed. */
  async flush(): Promise<void> {
    const { repository, history, onStorageError } = this.dependencies;
    const { draft, undoVersions, isDirty } = this.store.getState();
    if (!isDirty) return;
    this.store.setState({ isDirty: false });
    try {
      await Promise.all([
        repository.saveRecipe(draft),
        history.writeVersions(draft.id, undoVersions),
      ]);
    } catch (error) {
      this.store.setState({ isDirty: !this.isFinished });
      onStorageError(error);
    }
  }

  /** Moves the draft to the cookbook, over its original if it has one. Returns the recipe's id. */
  save(): string {
    const { repository, onStorageError } = this.dependencies;
    const { draft } = this;
    const original = repository.findRecipe(draft.originalId);
    const recipe: Recipe = {
      ...draft,
      id: (original ?? draft).id,
      status: 'saved',
      originalId: null,
      originalVersion: null,
    };
    if (this.finish()) {
      repository.saveRecipe(recipe, original ? draft.id : undefined).catch(onStorageError);
    }
    return recipe.id;
  }

  discard(): void {
    const { repository, onStorageError } = this.dependencies;
    if (this.finish()) repository.deleteRecipe(this.draft.id).catch(onStorageError);
  }

  /** Ends all writing, so that nothing late brings the draft back. False when already ended. */
  private finish(): boolean {
    if (this.isFinished) return false;
    this.isFinished = true;
    this.close();
    this.store.setState({ isDirty: false });
    return true;
  }

  private pushUndoVersion(): void {
    const previousVersion = getRecipeContent(this.draft);
    const undoVersions = [...this.store.getState().undoVersions, previousVersion];
    this.store.setState({ previousVersion, undoVersions: undoVersions.slice(-MAX_UNDO_VERSIONS) });
  }

  private adoptStoredRecipe(storedRecipe: Recipe): void {
    if (!this.store.getState().isDirty) {
      if (!hasSameContent(storedRecipe, this.draft)) this.pushUndoVersion();
      this.store.setState({ draft: storedRecipe });
    }
    // Another phone saved this draft, and a saved recipe changes only on Save.
    if (storedRecipe.status === 'saved') {
      this.store.setState({ draft: createEditingCopy(this.draft, this.dependencies.generateId()) });
    }
  }
}
