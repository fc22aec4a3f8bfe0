import { randomUUID } from 'node:crypto';

import { getRecipeContent } from '@tamarindo/core';

import { DraftHistory } from '@/entities/draft/store/draft-history';
import { RecipeRepository } from '@/entities/recipe/store/recipe-repository';
import { resolveDraft } from '@/features/draft-editing/drafts';
import { EditorSession } from '@/features/draft-editing/editor-session';
import { OpenDraft } from '@/features/draft-editing/open-draft';

import { buildRecipe } from '../../../test/support/recipe-builder';
import { createMemoryStorage } from '../support/memory-storage';

/** The real session, repository and history on memory storage, with an assistant that a test answers. */
class EditorHarness {
  storage = createMemoryStorage();
  requests = [];

  get state() {
    return this.session.store.getState();
  }

  get draft() {
    return this.state.openDraft.draft;
  }

  /** Reads everything from storage again, as a new process would. */
  async restartApp() {
    jest.clearAllTimers();
    this.repository = new RecipeRepository(Date.now);
    this.history = new DraftHistory();
    await Promise.all([this.repository.open(this.storage), this.history.open(this.storage)]);
  }

  /** A null `recipeId` opens the Editor without a draft. */
  async openEditor(recipeId) {
    const dependencies = {
      repository: this.repository,
      history: this.history,
      generateId: randomUUID,
      onStorageError: (error) => {
        throw error;
      },
      askAssistant: (request) =>
        new Promise((resolve, reject) => this.requests.push({ ...request, resolve, reject })),
    };
    const draft = recipeId && resolveDraft(this.repository, recipeId, randomUUID);
    this.session = new EditorSession(
      dependencies,
      draft && new OpenDraft(dependencies, draft, await this.history.readVersions(draft.id)),
    );
  }

  renameByHand(title) {
    this.state.openDraft.edit({ ...getRecipeContent(this.draft), title });
  }

  /** Sends a message, and returns the ways to end its request. Each resolves once the app has reacted. */
  sendMessage() {
    const completion = this.session.send({ route: 'chat', message: 'Change it' });
    const { draft, resolve, reject } = this.requests.at(-1);
    const reply = {
      id: randomUUID(),
      role: 'assistant',
      text: 'Done',
      draftVersion: 1,
      createdAt: draft.createdAt,
    };
    const respond = (kind, fields) => {
      resolve({
        kind,
        reply: reply.text,
        draft: { ...draft, messages: [...draft.messages, reply], ...fields },
      });
      return completion;
    };
    return {
      replyWithEdit: (title) => respond('edit', { title }),
      replyWithAnswer: () => respond('answer', {}),
      replyWithNewRecipe: (title) => respond('new', buildRecipe({ title, status: 'draft' })),
      fail() {
        reject(new Error('The request failed'));
        return completion;
      },
    };
  }

  listStoredRecipes() {
    return [...this.repository.store.getState().entries.values()].flatMap(
      ({ recipe }) => recipe ?? [],
    );
  }

  listStoredTitles() {
    return this.listStoredRecipes()
      .map(({ status, title }) => `${status} ${title}`)
      .sort();
  }
}

export async function openEmptyEditor() {
  const editor = new EditorHarness();
  await editor.restartApp();
  await editor.openEditor(null);
  return editor;
}

export async function openEditorOn(recipe) {
  const editor = new EditorHarness();
  await editor.restartApp();
  await editor.repository.saveRecipe(recipe);
  await editor.openEditor(recipe.id);
  return editor;
}
