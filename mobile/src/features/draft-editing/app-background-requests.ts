import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useStore } from 'zustand';

import { showErrorToast, showToast } from '@/shared/kit';

import { type BackgroundRequest, BackgroundRequests, isDraftPending } from './background-requests';

export const backgroundRequests = new BackgroundRequests({
  generateId: randomUUID,
  onDraftPending: () => showToast(t('chat.stillWriting'), 'sparkles-outline'),
  onDraftlessReply: (text) => showToast(text, 'chatbubble-outline'),
  onError: showErrorToast,
});

/** The requests for a new recipe that the cook has left, newest first. */
export function usePendingDrafts(): BackgroundRequest[] {
  return useStore(backgroundRequests.store).entries.filter(isDraftPending);
}
