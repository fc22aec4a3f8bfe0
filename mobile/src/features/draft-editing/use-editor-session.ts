import type { Recipe } from '@tamarindo/core';
import { focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { accountStore } from '@/entities/account';
import { askAssistant, draftHistory } from '@/entities/draft';
import { recipeRepository } from '@/entities/recipe';
import { getSettings } from '@/entities/settings';
import { showErrorToast } from '@/shared/kit';

import { backgroundRequests } from './app-background-requests';
import { createBlankDraft, resolveDraft } from './drafts';
import { EditorSession } from './editor-session';
import { OpenDraft } from './open-draft';
import { takeQueuedInput } from './open-editor';

interface EditorParams {
  id?: string;
  start?: 'blank';
}

const dependencies = {
  repository: recipeRepository,
  history: draftHistory,
  generateId: randomUUID,
  onStorageError: showErrorToast,
  askAssistant,
};

function leaveSession(session: EditorSession): Promise<void> {
  // The Editor also closes when the account is signed out, and its request must not outlive that.
  if (!accountStore.getState().user) session.cancelRequest();
  return backgroundRequests.leaveSession(session);
}

function getInitialDraft({ id, start }: EditorParams): Recipe | null {
  if (id) return resolveDraft(recipeRepository, id, randomUUID);
  const { user } = accountStore.getState();
  if (start !== 'blank' || !user) return null;
  return createBlankDraft({
    id: randomUUID(),
    ownerId: user.id,
    title: t('editor.untitled'),
    language: getSettings().language,
  });
}

async function startSession(params: EditorParams): Promise<EditorSession> {
  const resumedSession = params.id && backgroundRequests.resumeSession(params.id);
  if (resumedSession) return resumedSession;

  const input = takeQueuedInput();
  const draft = getInitialDraft(params);
  const openDraft =
    draft && new OpenDraft(dependencies, draft, await draftHistory.readVersions(draft.id));
  const session = new EditorSession(dependencies, openDraft);
  if (input) void session.send(input);
  return session;
}

/** Starts a session for the route's first `params`. It is null while the undo history loads. */
export function useEditorSession(params: EditorParams): EditorSession | null {
  const [initialParams] = useState(params);
  const [session, setSession] = useState<EditorSession | null>(null);

  useEffect(() => {
    const sessionStart = startSession(initialParams);
    void sessionStart.then(setSession);
    return () => void sessionStart.then(leaveSession);
  }, [initialParams]);

  // The app may be killed at any time once it is in the background.
  useEffect(
    () => focusManager.subscribe(() => void session?.store.getState().openDraft?.flush()),
    [session],
  );

  return session;
}
