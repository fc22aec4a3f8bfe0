import { type AssistantResponse, getRecipeContent, type Recipe } from '@tamarindo/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AskAssistant, AssistantInput } from '@/entities/draft';
import { AppError } from '@/shared/api/app-error';

import { hasUnsavedChanges } from './drafts';
import { type AssistantRequest, type EditorState, getInputText } from './editor-state';
import { type DraftDependencies, OpenDraft } from './open-draft';

const SLOW_REQUEST_MS = 60_000;

interface EditorDependencies extends DraftDependencies {
  askAssistant: AskAssistant;
}

/** One visit to the Editor: at most one open draft, and at most one request about it. */
export class EditorSession {
  readonly store: StoreApi<EditorState>;
  private requestController: AbortController | null = null;
  private runningRequest: Promise<void> = Promise.resolve();
  private isOnScreen = true;

  constructor(
    private readonly dependencies: EditorDependencies,
    openDraft: OpenDraft | null,
  ) {
    this.store = createStore<EditorState>(() => ({
      openDraft,
      request: null,
      nextDraft: null,
      draftlessMessages: [],
    }));
  }

  private get openDraft(): OpenDraft | null {
    return this.store.getState().openDraft;
  }

  /** Sends `input` with the visible draft, replacing any earlier request. Never rejects. */
  send(input: AssistantInput): Promise<void> {
    this.cancelRequest();
    this.requestController = new AbortController();
    this.runningRequest = this.runRequest(input, this.requestController.signal);
    return this.runningRequest;
  }

  cancelRequest(): void {
    this.requestController?.abort();
    this.store.setState({ request: null });
  }

  /** Answers "Keep draft / Discard", and opens the new recipe either way. */
  openNextDraft(choice: 'keep' | 'discard'): void {
    const { nextDraft } = this.store.getState();
    if (!nextDraft) return;
    if (choice === 'discard') this.openDraft?.discard();
    void this.openDraft?.flush();
    this.openDraft?.close();
    this.store.setState({
      openDraft: new OpenDraft(this.dependencies, nextDraft),
      nextDraft: null,
      draftlessMessages: [],
    });
  }

  /** Autosaves. A running request is paid for, so its result still goes to Drafts. */
  async leave(): Promise<void> {
    this.isOnScreen = false;
    await this.openDraft?.flush();
    await this.runningRequest;
    const { openDraft } = this;
    if (this.isOnScreen || !openDraft) return;
    // An unchanged copy of a saved recipe would be a duplicate in Drafts.
    if (hasUnsavedChanges(this.dependencies.repository, openDraft.draft)) openDraft.close();
    else openDraft.discard();
  }

  /** Shows a session again that was left while its request was running. */
  resume(): void {
    this.isOnScreen = true;
  }

  private listStoredIds(draft: Recipe | null): (string | null)[] {
    const ids = draft ? [draft.id, draft.originalId] : [];
    return ids.filter((id) => this.dependencies.repository.findRecipe(id));
  }

  private async runRequest(input: AssistantInput, signal: AbortSignal): Promise<void> {
    const updateRequest = (changes: Partial<AssistantRequest>): void => {
      const { request } = this.store.getState();
      if (request && !signal.aborted) this.store.setState({ request: { ...request, ...changes } });
    };
    const sentDraft = this.openDraft?.draft ?? null;
    const storedIdsAtSend = this.listStoredIds(sentDraft);
    const slowTimeout = setTimeout(() => updateRequest({ status: 'slow' }), SLOW_REQUEST_MS);
    this.store.setState({ request: { input, status: 'running', partial: null } });

    try {
      const response = await this.dependencies.askAssistant({
        input,
        signal,
        draft: sentDraft,
        onPartial: (partial) => updateRequest({ partial }),
      });
      if (signal.aborted) return;
      const wasDeleted = this.listStoredIds(sentDraft).length < storedIdsAtSend.length;
      // A reply must not bring back what the cook deleted after leaving.
      if (wasDeleted && !this.isOnScreen) this.openDraft?.discard();
      this.applyResponse(response, input, sentDraft);
      this.store.setState({ request: null });
    } catch (error) {
      updateRequest({ status: 'failed', partial: null, error });
    } finally {
      clearTimeout(slowTimeout);
    }
  }

  private applyResponse(
    { kind, draft, reply }: AssistantResponse,
    input: AssistantInput,
    sentDraft: Recipe | null,
  ): void {
    if (!draft) this.appendDraftlessMessages(getInputText(input), reply);
    else if (kind === 'new' || !sentDraft) this.receiveNewDraft(draft);
    else this.receiveReply(draft, sentDraft, kind === 'edit');
  }

  private appendDraftlessMessages(question: string, answer: string): void {
    const { generateId } = this.dependencies;
    this.store.setState(({ draftlessMessages }) => ({
      draftlessMessages: [
        ...draftlessMessages,
        { id: generateId(), role: 'user', text: question },
        { id: generateId(), role: 'assistant', text: answer },
      ],
    }));
  }

  /** Stored before the cook chooses, so that closing the app meanwhile keeps both drafts. */
  private receiveNewDraft(nextDraft: Recipe): void {
    const { repository, onStorageError } = this.dependencies;
    repository.saveRecipe(nextDraft).catch(onStorageError);
    void this.openDraft?.flush();
    this.store.setState({ nextDraft });
    if (!this.openDraft || !hasUnsavedChanges(repository, this.openDraft.draft)) {
      this.openNextDraft('discard');
    }
  }

  private receiveReply(repliedDraft: Recipe, sentDraft: Recipe, isEdit: boolean): void {
    const { openDraft } = this;
    if (!openDraft) return;
    if (isEdit && openDraft.draft.draftVersion !== sentDraft.draftVersion) {
      throw new AppError('draft_changed');
    }

    const sentMessageIds = new Set(sentDraft.messages.map(({ id }) => id));
    const newMessages = repliedDraft.messages.filter(({ id }) => !sentMessageIds.has(id));
    if (isEdit) openDraft.edit(getRecipeContent(repliedDraft));
    openDraft.appendMessages(newMessages);
    void openDraft.flush();
  }
}
