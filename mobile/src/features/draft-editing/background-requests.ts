import { createStore } from 'zustand/vanilla';

import type { EditorSession } from './editor-session';

export interface BackgroundRequest {
  /** Identifies the session in the Editor's route while it has no draft. */
  id: string;
  session: EditorSession;
}

interface BackgroundDependencies {
  generateId(): string;
  /** Called when the cook leaves before the draft exists. */
  onDraftPending(): void;
  /** Called with a reply that has no draft to hold it, such as a refusal. */
  onDraftlessReply(text: string): void;
  onError(error: unknown): void;
}

export function isDraftPending({ session }: BackgroundRequest): boolean {
  return session.store.getState().openDraft === null;
}

function listRouteIds({ id, session }: BackgroundRequest): string[] {
  const { openDraft } = session.store.getState();
  return openDraft ? [openDraft.recipeId, openDraft.draft.id] : [id];
}

/** The sessions that were left with a request running, or with a failed one and no draft. */
export class BackgroundRequests {
  readonly store = createStore<{ entries: BackgroundRequest[] }>(() => ({ entries: [] }));

  constructor(private readonly dependencies: BackgroundDependencies) {}

  private get entries(): BackgroundRequest[] {
    return this.store.getState().entries;
  }

  leaveSession(session: EditorSession): Promise<void> {
    const { request, openDraft } = session.store.getState();
    const hasFailed = request?.status === 'failed';
    if (!request || (hasFailed && openDraft)) return session.leave();

    const entry = { id: this.dependencies.generateId(), session };
    this.store.setState({ entries: [entry, ...this.entries] });
    if (hasFailed) return session.leave();
    if (!openDraft) this.dependencies.onDraftPending();
    return this.waitForResult(entry);
  }

  /** Returns the session of a recipe, a draft or an entry with `routeId` to the screen. */
  resumeSession(routeId: string): EditorSession | null {
    const entry = this.entries.find((candidate) => listRouteIds(candidate).includes(routeId));
    if (!entry) return null;
    this.removeEntry(entry);
    entry.session.resume();
    return entry.session;
  }

  async retryRequest(entry: BackgroundRequest): Promise<void> {
    const { request } = entry.session.store.getState();
    if (request?.status !== 'failed') return;
    void entry.session.send(request.input);
    await this.waitForResult(entry);
  }

  cancelRequest(entry: BackgroundRequest): void {
    this.removeEntry(entry);
    entry.session.cancelRequest();
  }

  cancelAllRequests(): void {
    this.entries.forEach((entry) => this.cancelRequest(entry));
  }

  private removeEntry(entry: BackgroundRequest): void {
    this.store.setState({ entries: this.entries.filter((other) => other !== entry) });
  }

  private async waitForResult(entry: BackgroundRequest): Promise<void> {
    await entry.session.leave();
    // The session was resumed or cancelled meanwhile.
    if (!this.entries.includes(entry)) return;

    const { request, draftlessMessages } = entry.session.store.getState();
    if (request?.status === 'failed') {
      this.dependencies.onError(request.error);
      if (!isDraftPending(entry)) this.removeEntry(entry);
      return;
    }
    this.removeEntry(entry);
    const reply = draftlessMessages.at(-1);
    if (reply) this.dependencies.onDraftlessReply(reply.text);
  }
}
